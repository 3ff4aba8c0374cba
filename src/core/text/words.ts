import {defineMessages} from '@formatjs/intl';

import {byList, kindOf} from '../objects/registry';

export {corridorKindWords} from '../objects/corridor';
export {exitStateWords} from '../objects/exit';
export {riskWords, zoneTypeWords} from '../objects/zone';

/** For a plan's verdict, and for a zone's evacuation. */
export const verdictWords = defineMessages({
  pass: {id: 'verdict.pass', defaultMessage: 'Pass'},
  fail: {id: 'verdict.fail', defaultMessage: 'Fail'},
  empty: {id: 'verdict.empty', defaultMessage: 'Empty'},
  'no-exit': {id: 'verdict.noExit', defaultMessage: 'No exit'},
  'cut-off': {id: 'verdict.cutOff', defaultMessage: 'Cut off'},
  stale: {id: 'verdict.stale', defaultMessage: 'Checking…'},
  failed: {id: 'verdict.notChecked', defaultMessage: 'Not checked'},
});

/** Why there is no pass or fail to show. */
export const statusWords = defineMessages({
  empty: {
    id: 'status.empty',
    defaultMessage:
      'Nobody is on the site yet. Tap a zone and enter its population.',
  },
  noExit: {id: 'evacuation.noExitYet', defaultMessage: 'No exit yet'},
  stale: {
    id: 'status.stale',
    defaultMessage: 'Updating. Faded figures are old.',
  },
  failed: {
    id: 'status.failed',
    defaultMessage:
      'This plan could not be analysed, so treat it as not passing. Undo or change the last edit to try again.',
  },
});

/** What sets a permitted occupancy. */
export const limitWords = defineMessages({
  ground: {id: 'limit.ground', defaultMessage: 'Limited by ground'},
  seats: {id: 'limit.seats', defaultMessage: 'Limited by seats'},
  crew: {
    id: 'limit.crew',
    description: 'A stage is permitted only the people entered for it',
    defaultMessage: 'Limited to its crew',
  },
  'no-way-out': {
    id: 'limit.noWayOut',
    description: 'No exit, cut off from its exits, or too far from them',
    defaultMessage: 'Not all of it has an exit within reach',
  },
  exits: {id: 'limit.exits', defaultMessage: 'Limited by exits'},
  'too-few-exits': {
    id: 'limit.tooFewExits',
    description: 'More people would need more separate exits',
    defaultMessage: 'Limited by the number of exits',
  },
  'one-way-out': {
    id: 'limit.oneWayOut',
    description: 'Closing one exit or opening would trap these people',
    defaultMessage: 'Limited by having one way out',
  },
  'narrow-way-out': {
    id: 'limit.narrowWayOut',
    description: 'Every way out is somewhere under the least exit width',
    defaultMessage: 'Limited by a narrow way out',
  },
  'exit-width': {
    id: 'limit.exitWidth',
    description: 'The standard allows so many people to each metre of exit',
    defaultMessage: 'Limited by exit width',
  },
  'exit-lost': {
    id: 'limit.exitLost',
    description: 'The site must still clear in time with its worst exit closed',
    defaultMessage: 'Limited by the loss of an exit',
  },
});

export const objectWords = byList(list => kindOf(list).words.one);
export const objectListWords = byList(list => kindOf(list).words.many);

/** The names of figures and fields, the same on screen and on paper. */
export const terms = defineMessages({
  name: {id: 'term.name', defaultMessage: 'Name'},
  type: {id: 'term.type', defaultMessage: 'Type'},
  width: {id: 'term.width', defaultMessage: 'Width'},
  length: {id: 'term.length', defaultMessage: 'Length'},
  population: {id: 'term.population', defaultMessage: 'Population'},
  exclusion: {id: 'term.exclusion', defaultMessage: 'Exclusion'},
  grossArea: {id: 'term.grossArea', defaultMessage: 'Gross area'},
  usableArea: {id: 'term.usableArea', defaultMessage: 'Usable area'},
  density: {id: 'term.density', defaultMessage: 'Density'},
  areaPerPerson: {id: 'term.areaPerPerson', defaultMessage: 'Area per person'},
  safeCapacity: {id: 'term.safeCapacity', defaultMessage: 'Safe capacity'},
  maxCapacity: {id: 'term.maxCapacity', defaultMessage: 'Maximum capacity'},
  permitted: {id: 'term.permitted', defaultMessage: 'Permitted occupancy'},
  risk: {id: 'term.risk', defaultMessage: 'Risk'},
  verdict: {id: 'term.verdict', defaultMessage: 'Verdict'},
  evacuation: {id: 'term.evacuation', defaultMessage: 'Evacuation'},
  tClear: {id: 'term.tClear', defaultMessage: 'T_clear'},
  together: {id: 'term.together', defaultMessage: 'Everyone leaving'},
  nearestExit: {
    id: 'term.nearestExit',
    description:
      'The site’s time when nobody directs the crowd, and all use their nearest exit',
    defaultMessage: 'Nearest-exit time',
  },
  startDelay: {
    id: 'term.startDelay',
    description: 'The time from the alarm until people start to move',
    defaultMessage: 'Start delay',
  },
  neededWidth: {
    id: 'term.neededWidth',
    description: 'The width at which an exit passes its people by the target',
    defaultMessage: 'Width needed',
  },
  working: {
    id: 'zone.working',
    description: 'The steps of a calculation',
    defaultMessage: 'Working',
  },
  queue: {id: 'term.queue', defaultMessage: 'Queue'},
  walk: {id: 'term.walk', defaultMessage: 'Walk'},
  travel: {id: 'term.travel', defaultMessage: 'Travel distance'},
  farthest: {id: 'term.farthest', defaultMessage: 'Farthest distance'},
  emsReach: {id: 'term.emsReach', defaultMessage: 'EMS reach'},
  worstExitLost: {id: 'term.worstExitLost', defaultMessage: 'Worst exit lost'},
  bottlenecks: {id: 'term.bottlenecks', defaultMessage: 'Bottlenecks'},
  findings: {id: 'term.findings', defaultMessage: 'Findings'},
  standard: {id: 'term.standard', defaultMessage: 'Standard'},
  flowRate: {id: 'term.flowRate', defaultMessage: 'Flow rate'},
  walkSpeed: {id: 'term.walkSpeed', defaultMessage: 'Walking speed'},
  target: {id: 'term.target', defaultMessage: 'Target time'},
  maxTravel: {id: 'term.maxTravel', defaultMessage: 'Maximum travel distance'},
  expectedFlow: {id: 'term.expectedFlow', defaultMessage: 'Expected flow'},
  ratio: {id: 'term.ratio', defaultMessage: 'Ratio'},
  minWidth: {id: 'term.minWidth', defaultMessage: 'Minimum width'},
  clearWidth: {id: 'term.clearWidth', defaultMessage: 'Clear width'},
  scenario: {id: 'term.scenario', defaultMessage: 'Scenario'},
  multiplier: {id: 'term.multiplier', defaultMessage: 'Population multiplier'},
  airDerate: {id: 'term.airDerate', defaultMessage: 'Air derate'},
  closedExits: {id: 'term.closedExits', defaultMessage: 'Closed exits'},
});

/** What must be said wherever a figure is printed. */
export const cautions = defineMessages({
  maxCapacity: {
    id: 'caution.maxCapacity',
    description:
      'Under maximum capacity: the crowd at which the risk is critical',
    defaultMessage: 'Not a figure to plan for',
  },
});

export const actionWords = defineMessages({
  cancel: {id: 'action.cancel', defaultMessage: 'Cancel'},
  close: {id: 'action.close', defaultMessage: 'Close'},
  save: {id: 'action.save', defaultMessage: 'Save'},
  rename: {id: 'action.rename', defaultMessage: 'Rename'},
  duplicate: {id: 'action.duplicate', defaultMessage: 'Duplicate'},
  delete: {id: 'action.delete', defaultMessage: 'Delete'},
  showOnMap: {id: 'action.showOnMap', defaultMessage: 'Show on the map'},
  undo: {id: 'action.undo', defaultMessage: 'Undo'},
});
