import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {objectsAt} from '../../../core/editing/hitTest';
import {scenarioOf} from '../../../core/plan/edits';
import type {ObjectRef} from '../../../core/plan/records';
import {objectName} from '../../../core/text/objectName';
import {FindingsButton} from '../../components/FindingsButton';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {PANEL_INSET} from '../../components/Panel';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsWide} from '../../hooks/useIsWide';
import {useScenarioName} from '../../hooks/useScenarioName';
import {LayerButton} from '../../map/controls/LayerButton';
import {PlanMap} from '../../map/PlanMap';
import type {MapTouch, PlanMapHandle} from '../../map/types';
import {ObjectSheet} from '../../sheets/ObjectSheet';
import {colours, radius, shadow, space} from '../../theme';
import {GroundMarks} from './GroundMarks';
import {heatMarks, routeMarks} from './heatMarks';
import {Legend} from './Legend';
import {ZonePanel} from './ZonePanel';

const m = defineMessages({
  fit: {id: 'heatMap.fit', defaultMessage: 'Show the whole site'},
  scenario: {id: 'heatMap.scenario', defaultMessage: 'Scenario: {name}'},
  empty: {
    id: 'heatMap.empty',
    defaultMessage: 'Draw a zone in the map editor to see its risk here.',
  },
  checking: {
    id: 'heatMap.checking',
    defaultMessage: 'Checking routes, queues and corridors…',
  },
  old: {
    id: 'heatMap.old',
    defaultMessage:
      'Checking… The routes, ratios and corridor marks shown are old.',
  },
  failed: {
    id: 'heatMap.failed',
    defaultMessage: 'Routes, queues and corridors could not be checked.',
  },
});

const TAP_REACH_PX = 14;
const LEGEND_WIDTH = 340;

export function HeatMapScreen(): ReactElement {
  const nameOf = useScenarioName();
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const {capacity, analysis: lastAnalysis, status} = useAnalysis();
  const analysis = status === 'failed' ? null : lastAnalysis;
  const isWide = useIsWide();
  const safe = useSafeAreaInsets();
  const map = useRef<PlanMapHandle>(null);
  const [picked, setPicked] = useState<ObjectRef | null>(null);
  const [legendHeight, setLegendHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const zoneId = picked?.list === 'zones' ? picked.id : null;
  const zoneCapacity = capacity.zones.find(({id}) => id === zoneId);
  const zone = analysis?.zones.find(({id}) => id === zoneId);
  const marks = useMemo(
    () => [
      ...(zone ? routeMarks(zone, format) : []),
      ...(analysis ? heatMarks(plan, analysis, format) : []),
    ],
    [plan, analysis, zone, format],
  );

  useEffect(() => {
    if (zone?.farthestPoint)
      map.current?.reveal([...zone.route, zone.farthestPoint]);
  }, [zone, panelHeight]);

  function pick({position, viewport}: MapTouch): void {
    const hits = objectsAt(
      plan,
      position,
      TAP_REACH_PX * viewport.metresPerPixel,
    );
    setPicked(hits.find(hit => hit.list !== 'barriers') ?? null);
  }

  const scenario = scenarioOf(plan);
  const sheet = {onHeight: setPanelHeight, onClose: () => setPicked(null)};
  const right = isWide && picked ? PANEL_INSET : safe.right;
  return (
    <View style={styles.screen}>
      {/* Mounted once the legend is measured, so that the site is fitted above it. */}
      {legendHeight > 0 && (
        <PlanMap
          ref={map}
          heat
          plan={plan}
          capacity={capacity}
          analysis={analysis}
          marks={marks}
          initialCamera="fit"
          selection={picked}
          insets={{
            top: 0,
            left: safe.left + (isWide ? LEGEND_WIDTH + space.m : 0),
            right,
            bottom: isWide ? safe.bottom : Math.max(legendHeight, panelHeight),
          }}
          onTap={pick}
          underLabels={
            analysis && <GroundMarks analysis={analysis} zone={zone} />
          }
        />
      )}
      <View style={[styles.buttons, {right: right + space.m}]}>
        <LayerButton />
        <IconButton
          floating
          icon="fit-screen"
          label={formatMessage(m.fit)}
          onPress={() => map.current?.fit()}
        />
      </View>
      <View
        style={[
          styles.card,
          isWide
            ? styles.corner
            : [styles.foot, {paddingBottom: space.m + safe.bottom}],
        ]}
        onLayout={event =>
          setLegendHeight(before => event.nativeEvent.layout.height || before)
        }>
        {plan.zones.length === 0 && <Notice message={formatMessage(m.empty)} />}
        {!scenario.isBaseline && (
          <Notice
            message={formatMessage(m.scenario, {name: nameOf(scenario)})}
          />
        )}
        {status !== 'current' && (
          <Notice
            tone="warning"
            testID="heatMap.status"
            message={formatMessage(
              status === 'failed' ? m.failed : analysis ? m.old : m.checking,
            )}
          />
        )}
        <Legend analysis={analysis} />
        {analysis?.site.verdict === 'fail' && (
          <FindingsButton count={analysis.findings.length} />
        )}
      </View>
      {picked && zoneCapacity && (
        <ZonePanel
          name={objectName(format.intl, plan, picked)}
          capacity={zoneCapacity}
          figures={zone}
          status={status}
          {...sheet}
        />
      )}
      {picked && !zoneId && (
        <ObjectSheet target={picked} preview={null} {...sheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  buttons: {position: 'absolute', top: space.m, gap: space.s},
  card: {
    position: 'absolute',
    gap: space.s,
    paddingHorizontal: space.page,
    paddingVertical: space.l,
    backgroundColor: colours.ground,
    ...shadow,
  },
  foot: {
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  corner: {
    top: space.m,
    left: space.m,
    width: LEGEND_WIDTH,
    borderRadius: radius.sheet,
  },
});
