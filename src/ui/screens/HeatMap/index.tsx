import {useEffect, useRef, useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {objectsAt} from '../../../core/editing/hitTest';
import type {ObjectRef} from '../../../core/plan/records';
import {objectName} from '../../../core/text/objectName';
import {IconButton} from '../../components/IconButton';
import {PANEL_INSET} from '../../components/Panel';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {useFormatter} from '../../hooks/useFormatter';
import {useIsWide} from '../../hooks/useIsWide';
import {LayerButton} from '../../map/controls/LayerButton';
import {footerRoom} from '../../map/MapFooter';
import {PlanMap} from '../../map/PlanMap';
import type {MapTouch, PlanMapHandle} from '../../map/types';
import {ObjectSheet} from '../../sheets/ObjectSheet';
import {colours, radius, shadow, sizes, space} from '../../theme';
import {GroundMarks} from './GroundMarks';
import {Legend} from './Legend';
import {Routes} from './Routes';
import {useHeatMap} from './useHeatMap';
import {ZonePanel} from './ZonePanel';

const m = defineMessages({
  fit: {id: 'heatMap.fit', defaultMessage: 'Show the whole site'},
  reach: {
    id: 'heatMap.reach',
    description: 'Shades the ground by its walk to an EMS corridor',
    defaultMessage: 'Walk to an EMS corridor',
  },
});

const TAP_REACH_PX = 14;
const LEGEND_WIDTH = 340;
const BUTTONS_HEIGHT = space.m + sizes.touch;

export function HeatMapScreen(): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const plan = useProject(state => state.plan);
  const {capacity} = useAnalysis();
  const isWide = useIsWide();
  const safe = useSafeAreaInsets();
  const map = useRef<PlanMapHandle>(null);
  const wasTouched = useRef(false);
  const [picked, setPicked] = useState<ObjectRef | null>(null);
  const [legendHeight, setLegendHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const zoneId = picked?.list === 'zones' ? picked.id : undefined;
  const zoneCapacity = capacity.zones.find(({id}) => id === zoneId);
  const heat = useHeatMap(zoneId);
  const {analysis, status, zone, leaving} = heat;

  function fit(): void {
    map.current?.fit(undefined, {bottom: footerRoom()});
  }

  // The legend grows when the analysis arrives. A map that was moved stays put.
  useEffect(() => {
    if (!wasTouched.current) fit();
  }, [legendHeight]);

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
          marks={heat.marks}
          failures={heat.failures}
          shading={heat.reach?.shapes}
          initialCamera="fit"
          selection={picked}
          insets={{
            top: BUTTONS_HEIGHT,
            left: safe.left + (isWide ? LEGEND_WIDTH + space.m : 0),
            right,
            bottom: isWide ? safe.bottom : Math.max(legendHeight, panelHeight),
          }}
          onTap={pick}
          claimDrag={() => {
            wasTouched.current = true;
            return null;
          }}
          underLabels={
            analysis && (
              <>
                {leaving && status === 'current' && (
                  <Routes
                    leaving={leaving}
                    origin={analysis.origin}
                    zoneId={zoneId}
                  />
                )}
                <GroundMarks
                  analysis={analysis}
                  queues={leaving?.bottlenecks}
                  zone={zone}
                />
              </>
            )
          }
        />
      )}
      <View style={[styles.buttons, {right: right + space.m}]}>
        {heat.hasReach && (
          <IconButton
            floating
            icon="medical-services"
            label={formatMessage(m.reach)}
            selected={heat.showsReach}
            onPress={() => heat.setShowsReach(!heat.showsReach)}
          />
        )}
        <LayerButton />
        <IconButton
          floating
          icon="fit-screen"
          label={formatMessage(m.fit)}
          onPress={fit}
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
        <Legend heat={heat} />
      </View>
      {picked && zoneCapacity && (
        <ZonePanel
          name={objectName(format.intl, plan, picked)}
          capacity={zoneCapacity}
          analysis={analysis}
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
  buttons: {
    position: 'absolute',
    top: space.m,
    flexDirection: 'row',
    gap: space.s,
  },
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
