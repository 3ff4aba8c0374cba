import {createStore, type StoreApi} from 'zustand';

import {
  copyOfPlan,
  followStandard,
  settleStandard,
} from '../../core/plan/copies';
import {newId} from '../../core/plan/create';
import type {Plan, Standard} from '../../core/plan/records';
import {SHIPPED_STANDARDS} from '../../core/plan/standards';
import {
  summarise,
  type ProjectSummary,
  type ZoneGround,
} from '../../core/plan/summary';
import {parsePlan} from '../../core/plan/validate';
import type {
  ExportRecord,
  ProjectRepository,
} from '../../device/storage/repository';
import type {WriteQueue} from '../../device/storage/writeQueue';

/** A change shows at once, and is written by the queue behind it. */
export type Library = {
  projects: ProjectSummary[];
  /** The shared ones: those that ship, then the user's. */
  standards: Standard[];
  loadPlan(projectId: string): Promise<Plan>;
  /**
   * Lists it only once it is stored, or "Could not save" is up. Changes nothing
   * that is there: what clashes comes in as a copy.
   */
  addProject(plan: Plan): Promise<Plan>;
  savePlan(plan: Plan): void;
  deleteProject(projectId: string): void;
  saveStandard(standard: Standard): void;
  /** Only for a standard that no project uses. */
  deleteStandard(standardId: string): void;
  listExports(projectId: string): Promise<ExportRecord[]>;
  addExport(record: Omit<ExportRecord, 'id' | 'createdAt'>): ExportRecord;
};

function put<Item extends {id: string}>(items: Item[], item: Item): Item[] {
  return items.some(({id}) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

export async function loadLibrary(
  repository: ProjectRepository,
  queue: WriteQueue,
  measure: (plan: Plan) => ZoneGround[] | null,
): Promise<StoreApi<Library>> {
  const projects = await repository.listProjects();
  const stored = await repository.listStandards();
  const unsaved = new Map<string, Plan>();
  /** Most often opened next. Read back, it would have to be measured afresh. */
  let lastAdded: Plan | undefined;

  return createStore<Library>((set, get) => {
    const has = (projectId: string): boolean =>
      get().projects.some(({id}) => id === projectId);

    function write(plan: Plan): ProjectSummary {
      const {id} = plan.project;
      const ground = measure(plan);
      unsaved.set(id, plan);
      lastAdded = undefined;
      queue.add({
        subject: `project ${id}`,
        whole: true,
        async run() {
          await repository.savePlan(plan, ground);
          if (unsaved.get(id) === plan) unsaved.delete(id);
        },
      });
      return summarise(plan, ground);
    }

    const list = (summary: ProjectSummary): void =>
      set({projects: put(get().projects, summary)});

    return {
      projects,
      standards: stored.reduce(put, SHIPPED_STANDARDS),

      async loadPlan(id) {
        const plan =
          lastAdded?.project.id === id
            ? lastAdded
            : (unsaved.get(id) ?? (await repository.loadPlan(id)));
        // Only as a check: the repository saves by comparing with what it read.
        parsePlan(plan);
        return followStandard(plan, get().standards);
      },

      async addProject(plan) {
        const {id, name} = plan.project;
        const unique =
          has(id) || unsaved.has(id) ? copyOfPlan(plan, name) : plan;
        const added = settleStandard(unique, get().standards);
        const summary = write(added);
        lastAdded = added;
        await queue.settled();
        list(summary);
        return added;
      },

      savePlan(plan) {
        if (has(plan.project.id)) list(write(plan));
      },

      deleteProject(id) {
        unsaved.delete(id);
        lastAdded = undefined;
        queue.addRemoval({
          subject: `project ${id}`,
          run: () => repository.deleteProject(id),
        });
        set({projects: get().projects.filter(other => other.id !== id)});
      },

      saveStandard(standard) {
        queue.add({
          subject: `standard ${standard.id}`,
          whole: true,
          run: () => repository.saveStandard(standard),
        });
        set({standards: put(get().standards, standard)});
      },

      deleteStandard(id) {
        queue.addRemoval({
          subject: `standard ${id}`,
          run: () => repository.deleteStandard(id),
        });
        set({standards: get().standards.filter(other => other.id !== id)});
      },

      listExports: projectId => repository.listExports(projectId),

      addExport(details) {
        const createdAt = new Date().toISOString();
        const record = {...details, id: newId(), createdAt};
        if (has(record.projectId)) {
          queue.add({
            subject: `project ${record.projectId}`,
            run: () => repository.addExport(record),
          });
        }
        return record;
      },
    };
  });
}
