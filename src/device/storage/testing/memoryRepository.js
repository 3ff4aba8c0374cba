import {summarise} from '../../../core/plan/summary';

const copy = value => JSON.parse(JSON.stringify(value));

/** A `ProjectRepository` in memory. Set `failing` to make every write fail. */
export function createMemoryRepository() {
  const projects = new Map();
  const standards = new Map();
  const write =
    change =>
    async (...values) => {
      if (repository.failing) throw new Error('database or disk is full');
      change(...copy(values));
    };
  const stored = id => {
    if (!projects.has(id)) throw new Error(`There is no project "${id}"`);
    return projects.get(id);
  };

  const repository = {
    failing: false,
    listProjects: async () =>
      copy([...projects.values()].map(p => summarise(p.plan, p.ground))),
    loadPlan: async id => copy(stored(id).plan),
    savePlan: write((plan, ground) => {
      const {id} = plan.project;
      projects.set(id, {exports: [], ...projects.get(id), plan, ground});
    }),
    deleteProject: write(id => projects.delete(id)),
    listStandards: async () => copy([...standards.values()]),
    saveStandard: write(standard => standards.set(standard.id, standard)),
    deleteStandard: write(id => standards.delete(id)),
    listExports: async id => copy(projects.get(id)?.exports ?? []),
    addExport: write(record =>
      stored(record.projectId).exports.unshift(record),
    ),
  };
  return repository;
}
