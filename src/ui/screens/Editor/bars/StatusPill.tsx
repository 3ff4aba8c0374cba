import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import {isVehicleGate} from '../../../../core/objects/exit';
import {Badge, verdictWord} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {useProject} from '../../../contexts/ProjectContext';
import {useAnalysis, type Figures} from '../../../hooks/useAnalysis';
import {useFormatter} from '../../../hooks/useFormatter';
import {useProgress} from '../../../hooks/useProgress';
import {useVerdict} from '../../../hooks/useVerdict';
import {colours, shadow, sizes, space} from '../../../theme';

const m = defineMessages({
  permitted: {
    id: 'status.permitted',
    defaultMessage: '{people, number} of {permitted, number} permitted',
  },
  people: {
    id: 'status.headcount',
    defaultMessage: '{people, plural, one {# person} other {# people}}',
  },
  ground: {
    id: 'status.ground',
    defaultMessage:
      'Ground for {ground, plural, one {# person} other {# people}}',
  },
  nothing: {id: 'status.noZones', defaultMessage: 'No zones yet'},
  clears: {id: 'status.clears', defaultMessage: 'Clears in {time}'},
  stuck: {id: 'status.stuck', defaultMessage: 'Cannot clear'},
  noExit: {id: 'status.noExitYet', defaultMessage: 'No exit yet'},
  placeExit: {id: 'status.placeExit', defaultMessage: 'Place one next'},
  label: {
    id: 'status.summary',
    defaultMessage: '{summary}. Show findings',
  },
});

const MOST_FONT_SCALE = 1.3;

/**
 * People are set against what is permitted: the ground may hold far more than can get out.
 * Where nobody is permitted, the line below says why.
 */
function headline({capacity, analysis, status}: Figures): keyof typeof m {
  if (capacity.zones.length === 0) return 'nothing';
  if (status !== 'failed' && analysis?.site.permitted) return 'permitted';
  return capacity.site.population === 0 ? 'ground' : 'people';
}

function ProgressLine({
  progress,
}: Pick<Figures, 'progress'>): ReactElement | null {
  const share = useProgress(progress)?.share;
  if (!share) return null;
  return (
    <View style={styles.track} testID="editor.progress">
      <View style={[styles.done, {width: `${100 * share}%`}]} />
    </View>
  );
}

/** The site at a glance. A long run shows its time, then its verdict, as each is known. */
export function StatusPill(): ReactElement {
  const format = useFormatter();
  const {intl} = format;
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const name = useProject(({plan}) => plan.project.name);
  const targetMin = useProject(({plan}) => plan.standard.targetClearMin);
  const hasExit = useProject(({plan}) => !plan.exits.every(isVehicleGate));
  const figures = useAnalysis();
  const {capacity, analysis, status} = figures;
  const {verdict, conditions, site} = useVerdict(figures);

  const kind = headline(figures);
  const people = formatMessage(m[kind], {
    people: capacity.site.population,
    permitted: analysis?.site.permitted,
    ground: capacity.site.safeCapacity,
  });
  // The plan fails, but its author has not yet come to the exits.
  const isUnfinished = !hasExit && site?.evacuation === 'fail';
  const word = isUnfinished
    ? formatMessage(m.noExit)
    : verdictWord(intl, verdict, conditions);
  let time = '';
  if (isUnfinished) time = formatMessage(m.placeExit);
  else if (site?.evacuation === 'empty') time = name;
  else if (site?.tClearMin === null) time = formatMessage(m.stuck);
  else if (site) {
    time = formatMessage(m.clears, {
      time: format.minutes(site.tClearMin, targetMin),
    });
  }
  const summary = [word, people, time];
  // The pill keeps its height, so that the map's controls never move.
  if (verdict === 'pass' && conditions > 0)
    time = format.minutes(site?.tClearMin, targetMin);

  return (
    <Pressable
      role="button"
      testID="editor.status"
      aria-label={formatMessage(m.label, {
        summary: summary.filter(Boolean).join('. '),
      })}
      onPress={() => navigation.navigate('Findings')}
      style={({pressed}) => [styles.pill, pressed && styles.pressed]}>
      <Text
        variant="label"
        colour={
          kind === 'permitted' && status !== 'current'
            ? colours.hairline
            : colours.ground
        }
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        style={styles.people}>
        {people}
      </Text>
      <View style={[styles.verdict, time !== name && styles.wraps]}>
        <Badge
          small
          verdict={isUnfinished ? 'failed' : verdict}
          label={word}
          testID="editor.verdict"
        />
        <Text
          variant="note"
          colour={colours.paleBlue}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          numberOfLines={time === name ? 1 : undefined}
          style={styles.time}>
          {time}
        </Text>
      </View>
      {status === 'stale' && <ProgressLine progress={figures.progress} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: sizes.touch / 2,
    backgroundColor: colours.text,
    ...shadow,
  },
  pressed: {backgroundColor: colours.darkBlue},
  people: {textAlign: 'center'},
  verdict: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.xs + 2,
  },
  // Large text puts the time on a line of its own. A name is cut short instead.
  wraps: {flexWrap: 'wrap'},
  time: {flexShrink: 1},
  track: {
    position: 'absolute',
    bottom: 0,
    left: sizes.touch / 2,
    right: sizes.touch / 2,
    backgroundColor: colours.quiet,
  },
  // Anything pale would look like a notch of the map.
  done: {height: 3, backgroundColor: colours.blue},
});
