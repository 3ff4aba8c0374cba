import {defineMessages} from '@formatjs/intl';

export const riskWords = defineMessages({
  low: {id: 'risk.low', defaultMessage: 'Low'},
  moderate: {id: 'risk.moderate', defaultMessage: 'Moderate'},
  high: {id: 'risk.high', defaultMessage: 'High'},
  critical: {id: 'risk.critical', defaultMessage: 'Critical'},
});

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

export const zoneTypeWords = defineMessages({
  ga: {id: 'zoneType.ga', defaultMessage: 'General admission'},
  vip: {id: 'zoneType.vip', defaultMessage: 'VIP'},
  queue: {id: 'zoneType.queue', defaultMessage: 'Queue'},
  stage: {id: 'zoneType.stage', defaultMessage: 'Stage'},
  other: {id: 'zoneType.other', defaultMessage: 'Other'},
});

export const corridorKindWords = defineMessages({
  ems: {id: 'corridorKind.ems', defaultMessage: 'EMS'},
  egress: {id: 'corridorKind.egress', defaultMessage: 'Egress'},
});

export const exitStateWords = defineMessages({
  open: {id: 'exitState.open', defaultMessage: 'Open'},
  closed: {id: 'exitState.closed', defaultMessage: 'Closed'},
  'fenced-in': {id: 'exitState.fencedIn', defaultMessage: 'Fenced in'},
});

/** What sets a permitted occupancy. */
export const limitWords = defineMessages({
  ground: {id: 'limit.ground', defaultMessage: 'Limited by ground'},
  exits: {id: 'limit.exits', defaultMessage: 'Limited by exits'},
});

export const objectWords = defineMessages({
  zones: {id: 'object.zone', defaultMessage: 'Zone'},
  barriers: {id: 'object.barrier', defaultMessage: 'Barrier'},
  exits: {id: 'object.exit', defaultMessage: 'Exit'},
  congestionPoints: {id: 'object.point', defaultMessage: 'Congestion point'},
  corridors: {id: 'object.corridor', defaultMessage: 'Corridor'},
});

export const objectListWords = defineMessages({
  zones: {id: 'objects.zones', defaultMessage: 'Zones'},
  barriers: {id: 'objects.barriers', defaultMessage: 'Barriers'},
  exits: {id: 'objects.exits', defaultMessage: 'Exits'},
  congestionPoints: {id: 'objects.points', defaultMessage: 'Congestion points'},
  corridors: {id: 'objects.corridors', defaultMessage: 'Corridors'},
});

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
