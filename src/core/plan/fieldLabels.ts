import {defineMessages} from '@formatjs/intl';

/** What a refusal calls each field that has a rule. */
export const FIELD_LABELS = defineMessages({
  projectName: {id: 'rule.label.projectName', defaultMessage: 'Project name'},
  name: {id: 'rule.label.name', defaultMessage: 'Name'},
  optionalName: {id: 'rule.label.optionalName', defaultMessage: 'Name'},
  population: {id: 'rule.label.population', defaultMessage: 'Population'},
  popMultiplier: {id: 'rule.label.popMultiplier', defaultMessage: 'Multiplier'},
  airDeratePct: {id: 'rule.label.airDeratePct', defaultMessage: 'Air derate'},
  widthM: {id: 'rule.label.widthM', defaultMessage: 'Width'},
  lengthM: {id: 'rule.label.lengthM', defaultMessage: 'Length'},
  radiusM: {id: 'rule.label.radiusM', defaultMessage: 'Radius'},
  minWidthM: {id: 'rule.label.minWidthM', defaultMessage: 'Minimum width'},
  thicknessM: {id: 'rule.label.thicknessM', defaultMessage: 'Thickness'},
  heightM: {id: 'rule.label.heightM', defaultMessage: 'Height'},
  exclusionM2: {id: 'rule.label.exclusionM2', defaultMessage: 'Exclusion'},
  expectedFlowPpm: {
    id: 'rule.label.expectedFlowPpm',
    defaultMessage: 'Expected flow',
  },
  safeDensity: {id: 'rule.label.safeDensity', defaultMessage: 'Safe density'},
  maxDensity: {id: 'rule.label.maxDensity', defaultMessage: 'Maximum density'},
  flowRatePpmPerM: {
    id: 'rule.label.flowRatePpmPerM',
    defaultMessage: 'Flow rate',
  },
  walkSpeedMps: {
    id: 'rule.label.walkSpeedMps',
    defaultMessage: 'Walking speed',
  },
  targetClearMin: {
    id: 'rule.label.targetClearMin',
    defaultMessage: 'Target time',
  },
  maxTravelM: {
    id: 'rule.label.maxTravelM',
    defaultMessage: 'Maximum travel distance',
  },
  startDelayMin: {
    id: 'rule.label.startDelayMin',
    defaultMessage: 'Start delay',
  },
  exitCount: {id: 'rule.label.exitCount', defaultMessage: 'Number of exits'},
  peoplePerExitM: {
    id: 'rule.label.peoplePerExitM',
    defaultMessage: 'People to a metre',
  },
  seats: {id: 'rule.label.seats', defaultMessage: 'Seats'},
  lanes: {id: 'rule.label.lanes', defaultMessage: 'Lanes'},
  laneRatePpm: {id: 'rule.label.laneRatePpm', defaultMessage: 'Rate of a lane'},
  peakMin: {id: 'rule.label.peakMin', defaultMessage: 'Peak'},
  notes: {id: 'rule.label.notes', defaultMessage: 'Notes'},
  riskThreshold: {
    id: 'rule.label.riskThreshold',
    defaultMessage: 'Risk threshold',
  },
  latitude: {id: 'rule.label.latitude', defaultMessage: 'Latitude'},
  longitude: {id: 'rule.label.longitude', defaultMessage: 'Longitude'},
  zoom: {id: 'rule.label.zoom', defaultMessage: 'Zoom'},
});
