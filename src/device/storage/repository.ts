import type {Plan, Standard} from '../../core/plan/records';
import type {ProjectSummary, ZoneGround} from '../../core/plan/summary';

export type ExportRecord = {
  id: string;
  projectId: string;
  format: string;
  createdAt: string;
  scenarioId: string;
};

/** Each write is whole or not at all, and is on disk once it resolves. */
export interface ProjectRepository {
  /** A damaged project is listed too, without its standard or ground. */
  listProjects(): Promise<ProjectSummary[]>;
  /** Rejects if the project is missing or damaged. */
  loadPlan(projectId: string): Promise<Plan>;
  savePlan(plan: Plan, ground: ZoneGround[] | null): Promise<void>;
  /** Removes the project's records and export records with it. */
  deleteProject(projectId: string): Promise<void>;
  /** The shared standards that the user has added or edited, oldest first. */
  listStandards(): Promise<Standard[]>;
  saveStandard(standard: Standard): Promise<void>;
  deleteStandard(standardId: string): Promise<void>;
  /** Newest first. */
  listExports(projectId: string): Promise<ExportRecord[]>;
  addExport(record: ExportRecord): Promise<void>;
}

/** Storage that must be left alone, and why. */
export class StorageUnavailable extends Error {
  readonly reason: 'newer-version' | 'other-tab' | 'insecure-address';

  constructor(reason: StorageUnavailable['reason']) {
    super(`Storage is unavailable: ${reason}`);
    this.reason = reason;
  }
}
