import {between} from '../../geometry/planar';
import type {Bottleneck, Opening, ZoneEvacuation} from '../results';
import {decimal} from '../rounding';
import {isInTime, tidyTime} from './formula';
import type {Clearance} from './queues';
import type {Site} from './site';

/** A bottleneck, with the numbers of its zones and openings. */
export type Pinch = {
  bottleneck: Bottleneck;
  zones: number[];
  openings: number[];
};

function openingOf({plan, shapes, network}: Site, opening: number): Opening {
  const {toPosition} = shapes.frame;
  const widthM = network.widthsM[opening]!;
  const exit = plan.exits[opening];
  if (exit)
    return {kind: 'exit', exitId: exit.id, at: exit.point.coordinates, widthM};
  const {a, b} = network.map.layout.gaps[opening - plan.exits.length]!;
  const at = toPosition(between(a, b, 0.5));
  return {kind: 'gap', line: [toPosition(a), toPosition(b)], at, widthM};
}

/** An exit that fills its gap is the name that a planner knows that gap by. */
function nameFor(
  {network: {places, widthsM, capacities}}: Site,
  opening: number,
): number {
  if (opening < places.length) return opening;
  const exit = places.findIndex(
    ({gaps}, i) =>
      gaps[0]?.index === opening - places.length &&
      capacities[i]! > 0 &&
      widthsM[i] === widthsM[opening],
  );
  return exit < 0 ? opening : exit;
}

export function pinchOf(
  site: Site,
  zones: number[],
  full: number[],
  people: number,
  minutes: number,
): Pinch {
  const {standard, widthsM} = site.network;
  const openings = Array.from(
    new Set(full.map(opening => nameFor(site, opening))),
  ).sort((a, b) => a - b);
  const widthM = decimal(openings.reduce((sum, i) => sum + widthsM[i]!, 0));
  const queueMin = Math.min(
    minutes,
    people / (widthM * standard.flowRatePpmPerM),
  );
  const bottleneck = {
    openings: openings.map(opening => openingOf(site, opening)),
    zoneIds: zones.map(zone => site.plan.zones[zone]!.id),
    widthM,
    people: Math.round(people),
    clearMin: tidyTime(minutes),
    queueMin,
    ratio: queueMin / standard.targetClearMin,
    passes: isInTime(site.network, minutes),
  };
  return {bottleneck, zones, openings};
}

/** The queues that fail, or that set the time of some zone in them. */
export function pinchesOf(
  site: Site,
  {queues, router}: Clearance,
  figures: Pick<ZoneEvacuation, 'tTogetherMin'>[],
): Pinch[] {
  return queues.flatMap(({minutes, departures, ...queue}) => {
    const zones = departures.map(({crowd}) => crowd.zone).sort((a, b) => a - b);
    const setsTime = zones.some(
      zone => figures[zone]!.tTogetherMin! <= minutes * (1 + 1e-6),
    );
    if (!setsTime && isInTime(site.network, minutes)) return [];
    const full = new Set(queue.full);
    let people = 0;
    for (const departure of departures) {
      for (const {route, share} of departure.mix) {
        if (route.openings.some(opening => full.has(opening)))
          people += departure.people * share;
      }
    }
    const {passes, places} = router.network;
    const openings = queue.full.flatMap(
      opening =>
        passes.get(opening)?.map(({index}) => places.length + index) ?? opening,
    );
    return openings.length > 0
      ? pinchOf(site, zones, openings, people, minutes)
      : [];
  });
}
