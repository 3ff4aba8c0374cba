import {byList} from '../objects/registry';
import {newId} from './keys';
import type {Plan, Scenario, Standard} from './records';

export {newBarrier} from '../objects/barrier';
export {newCongestionPoint} from '../objects/congestionPoint';
export {newCorridor} from '../objects/corridor';
export {newExit} from '../objects/exit';
export {newStructure} from '../objects/structure';
export {newZone} from '../objects/zone';
export {newId};

export function newPlan(
  name: string,
  standard: Standard,
  baselineName: string,
): Plan {
  const id = newId();
  const now = new Date().toISOString();
  const baseline: Scenario = {
    id: newId(),
    projectId: id,
    name: baselineName,
    popMultiplier: 1,
    airDeratePct: 0,
    disabledExitIds: [],
    isBaseline: true,
  };
  return {
    project: {
      id,
      name,
      createdAt: now,
      updatedAt: now,
      centre: {lat: 51.5073, lng: -0.1657},
      zoom: 18,
      standardId: standard.id,
      activeScenarioId: baseline.id,
    },
    standard,
    ...byList(() => []),
    scenarios: [baseline],
  };
}
