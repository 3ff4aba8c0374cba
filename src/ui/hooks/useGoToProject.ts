import {useNavigation, usePreventRemoveContext} from '@react-navigation/native';

import {useServices} from '../contexts/ServicesContext';

type Go = (projectId: string) => Promise<void>;

/** For the editor alone, once it has nothing unfinished. Others use `useGoToProject`. */
export function useReplaceProject(): Go {
  const {openProject} = useServices();
  const navigation = useNavigation();
  return async projectId => {
    await openProject(projectId);
    const list = navigation.getState()?.routes[0];
    navigation.reset({
      index: 1,
      routes: [{name: 'ProjectList', key: list?.key}, {name: 'Editor'}],
    });
  };
}

/**
 * Opens a project in the editor. Rejects if the project is damaged. While the editor
 * holds unfinished work, its project stays open, and it asks the user first.
 */
export function useGoToProject(): Go {
  const replaceProject = useReplaceProject();
  const navigation = useNavigation();
  const {preventedRoutes} = usePreventRemoveContext();
  const isHeld = Object.values(preventedRoutes).some(
    route => route.preventRemove,
  );
  return async nextProjectId =>
    isHeld
      ? navigation.navigate('Editor', {nextProjectId}, {pop: true})
      : replaceProject(nextProjectId);
}
