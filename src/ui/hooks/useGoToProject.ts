import {useNavigation} from '@react-navigation/native';

import {useServices} from '../contexts/ServicesContext';

/** Opens a project in the editor. Rejects if the project is damaged. */
export function useGoToProject(): (projectId: string) => Promise<void> {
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
