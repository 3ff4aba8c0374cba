import {createContext, useContext, type ReactNode} from 'react';
import {useStore} from 'zustand';

import type {ProjectState} from '../state/projectStore';
import type {OpenProject} from '../state/services';
import {useServices} from './ServicesContext';

const ProjectContext = createContext<OpenProject | null>(null);

export function ProjectProvider({children}: {children: ReactNode}): ReactNode {
  const {project} = useStore(useServices().current);
  return <ProjectContext value={project}>{children}</ProjectContext>;
}

/** Its `store.getState()` gives a handler the newest plan without a render. */
export function useOpenProject(): OpenProject {
  const project = useContext(ProjectContext);
  if (!project) throw new Error('No project is open');
  return project;
}

/** The selector must return part of the state, not a new object. */
export function useProject<Value>(
  selector: (state: ProjectState) => Value,
): Value {
  return useStore(useOpenProject().store, selector);
}
