import {defineMessages} from '@formatjs/intl';

import {distinct} from '../../lists';
import {isVehicleGate} from '../../objects/exit';
import {scenarioOf, updateRecord} from '../../plan/edits';
import {setLinks} from '../../plan/exitLinks';
import type {Exit, Plan} from '../../plan/records';
import type {Steps} from '../../steps';
import {scenarioName} from '../../text/scenarioName';
import type {Attempt, Fix, Trial} from '../check';
import {exitName, exitNames, zoneNames} from '../words';

const m = defineMessages({
  link: {id: 'fix.link', defaultMessage: 'Link {exit} to {zone}'},
  open: {id: 'fix.openExit', defaultMessage: 'Open {exit}'},
  openFor: {id: 'fix.open', defaultMessage: 'Open {exit} for {zone}'},
  changes: {
    id: 'fix.changesScenario',
    defaultMessage: 'Changes the scenario “{scenario}”, which has it closed.',
  },
});

const unlinked = ({zoneIds: linked}: Exit, zoneIds: string[]): string[] =>
  zoneIds.filter(id => !linked.includes(id));

function link(plan: Plan, exits: Exit[], zoneIds: string[]): Fix {
  const exitIds = exits.map(({id}) => id);
  const gaining = distinct(exits.flatMap(exit => unlinked(exit, zoneIds)));
  return {
    kind: 'link',
    apply: current => setLinks(current, exitIds, zoneIds, true),
    label: format =>
      format.intl.formatMessage(m.link, {
        exit: exitNames({format, plan}, exitIds),
        zone: zoneNames({format, plan}, gaining),
      }),
  };
}

/** Tries every open exit at once, then keeps to those that people take, or else can reach. */
function* linkOpenExits(
  trial: Trial,
  exits: Exit[],
  zoneIds: string[],
): Steps<Fix | null> {
  if (exits.length === 0) return null;
  const all = link(trial.plan, exits, zoneIds);
  const after = yield* trial.after(all);
  if (!after || after.left) return null;
  const {routes, zones} = after.figures;
  const isOwn = (id: string): boolean => zoneIds.includes(id);
  for (const ids of [
    routes.flatMap(({zoneId, exitId}) => (isOwn(zoneId) ? exitId : [])),
    zones.flatMap(({id, exitIds}) => (isOwn(id) ? exitIds : [])),
  ]) {
    const some = exits.filter(({id}) => ids.includes(id));
    if (some.length === exits.length) return all;
    const fix = link(trial.plan, some, zoneIds);
    if (some.length > 0 && (yield* trial.clears(fix))) return fix;
  }
  return null;
}

export function openExit(
  {plan, figures}: Trial,
  exit: Exit,
  zoneIds: string[],
): Fix {
  const scenario = scenarioOf(plan, figures.scenarioId);
  const isInScenario = scenario.disabledExitIds.includes(exit.id);
  // An exit that already serves some of them is opened as it is.
  const isLinked =
    zoneIds.length === 0 || unlinked(exit, zoneIds).length < zoneIds.length;
  return {
    kind: 'open',
    at: exit.point.coordinates,
    apply(current) {
      let next = updateRecord(current, 'exits', exit.id, {enabled: true});
      if (!isLinked) next = setLinks(next, [exit.id], zoneIds, true);
      if (!isInScenario) return next;
      return updateRecord(next, 'scenarios', scenario.id, {
        disabledExitIds: scenario.disabledExitIds.filter(id => id !== exit.id),
      });
    },
    label: format =>
      format.intl.formatMessage(isLinked ? m.open : m.openFor, {
        exit: exitName({format, plan}, exit.id),
        zone: zoneNames({format, plan}, zoneIds),
      }),
    note: isInScenario
      ? ({intl}) =>
          intl.formatMessage(m.changes, {
            scenario: scenarioName(intl, plan.scenarios, scenario),
          })
      : undefined,
  };
}

/** Gives these zones exits that the plan already has: by a link, or by opening one. */
export function otherExits(trial: Trial, zoneIds: string[]): Attempt[] {
  const {plan, figures} = trial;
  const inState = (wanted: string): Exit[] =>
    plan.exits.filter(
      (exit, i) => figures.exits[i]!.state === wanted && !isVehicleGate(exit),
    );
  return [
    linkOpenExits(
      trial,
      inState('open').filter(exit => unlinked(exit, zoneIds).length > 0),
      zoneIds,
    ),
    ...inState('closed').map(exit => openExit(trial, exit, zoneIds)),
  ];
}
