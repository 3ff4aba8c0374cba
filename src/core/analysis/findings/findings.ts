import {between} from '../../geometry/planar';
import type {Steps} from '../../steps';
import type {Pinch} from '../evacuation/bottlenecks';
import {groundLimit, type Site} from '../evacuation/site';
import type {Analysis, Finding, Fix, ZoneFigures} from '../results';
import {ceilDecimal, floorDecimal} from '../rounding';
import {gapWidthIn} from '../walking/layout';
import {admitFewer} from './admitFewer';
import {centreOf, queueFindings, walkFindings} from './evacuationFindings';

type Figures = Pick<Analysis, 'zones' | 'congestionPoints' | 'corridors'>;

function crowdingFindings(site: Site, zones: ZoneFigures[]): Finding[] {
  return zones
    .map((figures, zone) => ({figures, zone}))
    .filter(
      ({figures}) =>
        figures.population > figures.safeCapacity ||
        figures.risk === 'critical',
    )
    .sort((a, b) => (b.figures.fullness ?? 1e9) - (a.figures.fullness ?? 1e9))
    .map(({figures: {id}, zone}) => {
      const limit = groundLimit(site, zone);
      return {
        kind: 'over-capacity',
        id: `over-capacity ${id}`,
        zoneId: id,
        at: site.shapes.frame.toPosition(centreOf(site, zone)),
        fixes: [admitFewer(site, new Map([[zone, limit]])).fix],
      };
    });
}

function congestionFindings(
  {plan, shapes, network}: Site,
  {congestionPoints}: Figures,
): Finding[] {
  return plan.congestionPoints.flatMap(({id, point, expectedFlowPpm}, i) => {
    const {flagged, capacityPpm} = congestionPoints[i]!;
    if (!flagged) return [];
    const at = point.coordinates;
    const widthM = ceilDecimal(
      expectedFlowPpm / plan.standard.flowRatePpmPerM,
      1,
    );
    const gapM = gapWidthIn(network.map.layout, shapes.frame.toPoint(at));
    const fixes: Fix[] = [
      {
        kind: 'reduce-flow',
        pointId: id,
        expectedFlowPpm: floorDecimal(capacityPpm),
      },
    ];
    if (widthM <= (gapM ?? Infinity)) {
      fixes.unshift({
        kind: 'widen',
        target: {list: 'congestionPoints', id},
        widthM,
      });
    }
    return {kind: 'congestion', id: `congestion ${id}`, pointId: id, at, fixes};
  });
}

function corridorFindings(
  {plan, shapes}: Site,
  {corridors}: Figures,
): Finding[] {
  return plan.corridors.flatMap(({id: corridorId, minWidthM}, i) => {
    const {crossings, tooNarrow, obstructed, narrowestAt} = corridors[i]!;
    const findings = crossings.map(({barrierId, at}): Finding => ({
      kind: 'corridor-crossed',
      id: `corridor-crossed ${corridorId} ${barrierId}`,
      corridorId,
      barrierId,
      at,
      fixes: [],
    }));
    if (obstructed && crossings.length === 0) {
      const id = `corridor-obstructed ${corridorId}`;
      findings.push({
        kind: 'corridor-obstructed',
        id,
        corridorId,
        at: narrowestAt!,
        fixes: [],
      });
    }
    if (tooNarrow) {
      const {line} = shapes.corridors[i]!;
      const half = Math.floor(line.length / 2);
      findings.push({
        kind: 'corridor-narrow',
        id: `corridor-narrow ${corridorId}`,
        corridorId,
        at: shapes.frame.toPosition(between(line[half - 1]!, line[half]!, 0.5)),
        fixes: [
          {
            kind: 'widen',
            target: {list: 'corridors', id: corridorId},
            widthM: minWidthM,
          },
        ],
      });
    }
    return findings;
  });
}

/** Everything that fails the plan, worst first. */
export function* findingsOf(
  site: Site,
  figures: Figures,
  pinches: Pinch[],
): Steps<Finding[]> {
  const walks = yield* walkFindings(site, figures.zones);
  const isStranded = ({kind}: Finding): boolean =>
    kind === 'no-exit' || kind === 'cut-off';
  const crowding = crowdingFindings(site, figures.zones);
  const critical = new Set(
    figures.zones.flatMap(({id, risk}) => (risk === 'critical' ? id : [])),
  );
  const isCritical = (finding: Finding): boolean =>
    'zoneId' in finding && critical.has(finding.zoneId);
  return [
    ...walks.filter(isStranded),
    ...crowding.filter(isCritical),
    ...(yield* queueFindings(site, figures.zones, pinches)),
    ...walks.filter(finding => !isStranded(finding)),
    ...crowding.filter(finding => !isCritical(finding)),
    ...congestionFindings(site, figures),
    ...corridorFindings(site, figures),
  ];
}
