import type {Point} from '../../geometry/frame';
import {centreOfMass} from '../../geometry/planar';
import type {Steps} from '../../steps';
import {pinchOf, type Pinch} from '../evacuation/bottlenecks';
import {isInTime, isPastLimit} from '../evacuation/formula';
import type {Crowd} from '../evacuation/network';
import type {Site} from '../evacuation/site';
import type {Finding, FindingCause, ZoneFigures} from '../results';
import {isLarge} from './attempt';
import {exitFixes} from './exitFixes';
import {thinning} from './thinning';
import {widening} from './widening';

/** Each fix costs several analyses. The rest get theirs as these are cleared. */
const queuesWithFixes = (site: Site): number => (isLarge(site) ? 2 : 8);

export const centreOf = ({shapes}: Site, zone: number): Point =>
  centreOfMass(shapes.zones[zone]!.rings);

/** Stranded people first, then long walks. */
export function* walkFindings(
  site: Site,
  zones: ZoneFigures[],
): Steps<Finding[]> {
  const {network, shapes} = site;
  const findings: Finding[] = [];
  for (let zone = 0; zone < zones.length; zone++) {
    const {id: zoneId, population, evacuation, cutOffM2} = zones[zone]!;
    if (population === 0 || evacuation === 'pass') continue;
    const report = function* (
      cause: FindingCause,
      at: Point,
      isEnough: (way: Crowd['way']) => boolean,
    ): Steps<void> {
      const fixes = yield* exitFixes(site, zone, at, isEnough);
      const id = `${cause.kind} ${zoneId}`;
      findings.push({...cause, id, at: shapes.frame.toPosition(at), fixes});
    };
    const {way, cutOff} = site.walks[zone]!;
    if (evacuation === 'no-exit') {
      yield* report(
        {kind: 'no-exit', zoneId},
        centreOf(site, zone),
        () => true,
      );
    } else if (!way) {
      const at =
        cutOff.rings.length > 0
          ? centreOfMass(cutOff.rings)
          : centreOf(site, zone);
      yield* report(
        {kind: 'cut-off', zoneId, areaM2: cutOffM2},
        at,
        () => true,
      );
    } else {
      const {at, lengthM: farthestM} = way.farthest;
      const clearMin = farthestM * network.minPerM;
      if (!isInTime(network, clearMin)) {
        yield* report(
          {kind: 'long-walk', zoneId, farthestM, clearMin},
          at,
          ({farthest}) => isInTime(network, farthest.lengthM * network.minPerM),
        );
      }
      if (isPastLimit(network, farthestM)) {
        const limitM = network.standard.maxTravelM!;
        yield* report(
          {kind: 'travel-limit', zoneId, farthestM, limitM},
          at,
          ({farthest}) => !isPastLimit(network, farthest.lengthM),
        );
      }
    }
  }
  return findings;
}

export function* queueFindings(
  site: Site,
  zones: ZoneFigures[],
  pinches: Pinch[],
): Steps<Finding[]> {
  const {network} = site;
  const failing = pinches.filter(({bottleneck}) => !bottleneck.passes);
  const named = new Set(failing.flatMap(pinch => pinch.zones));
  // A zone in several parts can fail the formula although its queues end in time.
  zones.forEach(({population, tClearMin}, zone) => {
    if (
      population === 0 ||
      named.has(zone) ||
      isInTime(network, tClearMin ?? 0)
    )
      return;
    const exits = site.walks[zone]!.places.map(place =>
      network.exitOf.get(place)!,
    );
    failing.push(pinchOf(site, [zone], exits, population, tClearMin!));
  });
  const findings: Finding[] = [];
  for (const pinch of failing) {
    const {bottleneck} = pinch;
    findings.push({
      kind: 'slow-queue',
      id: `slow-queue ${bottleneck.zoneIds[0]}`,
      at: bottleneck.openings[0]!.at,
      bottleneck,
      fixes:
        findings.length < queuesWithFixes(site)
          ? [
              ...(yield* widening(site, pinch)),
              ...(yield* thinning(site, pinch)),
            ]
          : [],
    });
  }
  return findings;
}
