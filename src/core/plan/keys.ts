import {nanoid} from 'nanoid';

/** A plan, as far as a new record needs to know it. */
export type Owner = {project: {id: string}};

export const newId = (): string => nanoid();

export const keysIn = (plan: Owner): {id: string; projectId: string} => ({
  id: newId(),
  projectId: plan.project.id,
});
