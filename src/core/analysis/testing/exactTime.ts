import {finish} from '../../steps';
import {createCapacityAnalyser} from '../capacity';
import {crowdsOf, populationsOf, siteWith} from '../evacuation/site';
import {createSiteShapes} from '../siteShapes';
import {OUTSIDE, roomsBeside} from '../walking/layout';
import {createSurveyor} from '../walking/survey';

export function siteOf(plan) {
  const setting = {
    plan,
    scenario: plan.scenarios[0],
    shapes: createSiteShapes()(plan),
    surveyor: createSurveyor(),
    criticalAbove: 5,
    capacities: createCapacityAnalyser().site(plan).zones,
  };
  return finish(
    siteWith(
      setting,
      plan.exits.map(({enabled}) => enabled),
    ),
  );
}

/**
 * Whether everybody can be out in this time, by a linear programme with every
 * room and gap written out: a flow for each zone and exit, before and after it.
 */
export function clearsIn(highs, site, minutes) {
  const {capacities, exitOf, places, minPerM, map} = site.network;
  const rows = new Map();
  const term = (row, sign, name) =>
    (rows.get(row) ?? rows.set(row, []).get(row)).push(`${sign} ${name}`);
  const supplies = new Map();
  const loads = capacities.map(() => []);
  let count = 0;
  const variable = () => `x${count++}`;

  for (const {people, way} of crowdsOf(site, populationsOf(site))) {
    for (const {enclave, share, walks} of way.parts) {
      const stands = enclave.stands.map(({rooms, areaM2}) => {
        const row = variable();
        supplies.set(row, (people * share * areaM2) / enclave.areaM2);
        return {row, rooms};
      });
      for (const walk of walks) {
        walk.measure?.();
        const walkMin = walk.lengthM * minPerM;
        if (walkMin >= minutes) continue;
        const [before, after, atExit, through] = [0, 0, 0, 0].map(variable);
        const link = (from, to, opening) => {
          const name = variable();
          term(from, '-', name);
          if (to) term(to, '+', name);
          if (opening !== undefined) loads[opening].push({name, walkMin});
          return name;
        };
        for (const {row, rooms} of stands) {
          for (const room of rooms) link(row, `${before}r${room}`);
        }
        for (const gap of map.layout.gaps) {
          const [a, b] = roomsBeside(gap);
          for (const leg of a === b ? [] : [before, after]) {
            link(`${leg}r${a}`, `${leg}r${b}`, places.length + gap.index);
            link(`${leg}r${b}`, `${leg}r${a}`, places.length + gap.index);
          }
        }
        const name = link(atExit, through, exitOf.get(walk.place));
        const [gap] = walk.place.gaps;
        if (gap && capacities[places.length + gap.index] > 0) {
          loads[places.length + gap.index].push({name, walkMin});
        }
        for (const room of walk.place.rooms) {
          link(`${before}r${room}`, atExit);
          link(through, `${after}r${room}`);
        }
        link(`${after}r${OUTSIDE}`, null);
      }
    }
  }
  if ([...supplies.keys()].some(row => !rows.has(row))) return false;
  const lines = [...rows].map(
    ([row, terms]) => `${terms.join(' ')} = ${-(supplies.get(row) ?? 0)}`,
  );
  loads.forEach((load, opening) => {
    for (const from of new Set(load.map(({walkMin}) => walkMin))) {
      const late = load.filter(({walkMin}) => walkMin >= from);
      lines.push(
        `${late.map(({name}) => name).join(' + ')} <= ${capacities[opening] * (minutes - from)}`,
      );
    }
  });
  const programme = [
    'Minimize',
    'obj: 0 unused',
    'Subject To',
    ...lines.map((line, i) => `c${i}: ${line}`),
    'End',
  ];
  return highs.solve(programme.join('\n')).Status === 'Optimal';
}
