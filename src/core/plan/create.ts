import {nanoid} from 'nanoid';

import type {
  Barrier,
  CongestionPoint,
  Corridor,
  Exit,
  Plan,
  Position,
  Scenario,
  Standard,
  Zone,
  ZoneShape,
} from './records';

export const newId = (): string => nanoid();

const keysIn = (plan: Plan): {id: string; projectId: string} => ({
  id: newId(),
  projectId: plan.project.id,
});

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
    zones: [],
    structures: [],
    barriers: [],
    exits: [],
    congestionPoints: [],
    corridors: [],
    scenarios: [baseline],
  };
}

export function newZone(plan: Plan, name: string, shape: ZoneShape): Zone {
  return {
    ...keysIn(plan),
    name,
    type: 'ga',
    ...shape,
    exclusionM2: 0,
    population: 0,
  };
}

export function newBarrier(plan: Plan, coordinates: Position[]): Barrier {
  return {
    ...keysIn(plan),
    geometry: {type: 'LineString', coordinates},
    heightM: 2,
    thicknessM: 0.5,
    blocksFlow: true,
  };
}

export function newExit(plan: Plan, at: Position, zoneIds: string[]): Exit {
  return {
    ...keysIn(plan),
    point: {type: 'Point', coordinates: at},
    widthM: 2,
    zoneIds,
    enabled: true,
  };
}

export function newCongestionPoint(
  plan: Plan,
  at: Position,
  widthM: number = 2,
): CongestionPoint {
  return {
    ...keysIn(plan),
    point: {type: 'Point', coordinates: at},
    widthM,
    expectedFlowPpm: 0,
  };
}

export const CORRIDOR_DEFAULTS = {
  ems: {widthM: 4, minWidthM: 3.5},
  egress: {widthM: 2, minWidthM: 1.2},
} as const;

export function newCorridor(
  plan: Plan,
  coordinates: Position[],
  kind: Corridor['kind'] = 'ems',
): Corridor {
  return {
    ...keysIn(plan),
    kind,
    geometry: {type: 'LineString', coordinates},
    ...CORRIDOR_DEFAULTS[kind],
  };
}
