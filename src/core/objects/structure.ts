import type {Structure} from '../plan/records';

/** Every structure is an obstacle to people on foot, and takes their ground. */
export type StructureTraits = {narrowsEms: boolean; needsEmsReach: boolean};

const TRAITS: Record<Structure['kind'], StructureTraits> = {
  stall: {narrowsEms: true, needsEmsReach: true},
  building: {narrowsEms: true, needsEmsReach: false},
  water: {narrowsEms: true, needsEmsReach: false},
  'no-public': {narrowsEms: false, needsEmsReach: false},
};

export function structureTraits({
  kind,
}: Pick<Structure, 'kind'>): StructureTraits {
  return TRAITS[kind];
}
