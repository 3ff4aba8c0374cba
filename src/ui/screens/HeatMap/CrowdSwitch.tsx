import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';

import type {SiteFigures} from '../../../core/analysis/results';
import {Text} from '../../components/Text';
import {useProject} from '../../contexts/ProjectContext';
import {useFormatter} from '../../hooks/useFormatter';
import {colours, radius, sizes, space} from '../../theme';
import type {Crowd} from './crowd';

const m = defineMessages({
  label: {id: 'heatMap.crowd', defaultMessage: 'How people choose their exit'},
  directed: {
    id: 'heatMap.directed',
    description:
      'Stewards send people to the exits that clear the site soonest',
    defaultMessage: 'Directed',
  },
  nearest: {
    id: 'heatMap.nearest',
    description: 'Nobody directs the crowd, so all use their nearest exit',
    defaultMessage: 'Nearest exit',
  },
  late: {id: 'heatMap.lateTime', defaultMessage: '{time}, too slow'},
});

type Props = {
  site: SiteFigures;
  value: Crowd;
  onChange: (crowd: Crowd) => void;
};

/** Picks whose routes and queues are drawn, and gives the site's time for each. */
export function CrowdSwitch({site, value, onChange}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const target = useProject(({plan}) => plan.standard.targetClearMin);

  function option(crowd: Crowd, minutes: number | null): ReactElement {
    const isChosen = crowd === value;
    const isLate = (minutes ?? 0) > target;
    const time = format.minutes(minutes, target);
    const ink = isChosen ? colours.ground : colours.text;
    return (
      <Pressable
        role="radio"
        aria-checked={isChosen}
        testID={`heatMap.${crowd}`}
        onPress={() => onChange(crowd)}
        style={({pressed}) => [
          styles.option,
          pressed && styles.pressed,
          isChosen && styles.chosen,
        ]}>
        <Text variant="label" colour={ink} maxFontSizeMultiplier={1.4}>
          {formatMessage(m[crowd])}
        </Text>
        {minutes !== null && (
          <Text
            variant="note"
            colour={isLate && !isChosen ? colours.danger : ink}
            maxFontSizeMultiplier={1.2}>
            {isLate ? formatMessage(m.late, {time}) : time}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(m.label)}
      style={styles.options}>
      {option('directed', site.tClearMin)}
      {option('nearest', site.nearestExitMin)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colours.wash,
  },
  option: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
  pressed: {backgroundColor: colours.paleBlue},
  chosen: {backgroundColor: colours.darkBlue},
});
