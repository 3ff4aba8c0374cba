import {useNavigationState} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import type {Standard} from '../../core/plan/records';
import {useServices} from '../contexts/ServicesContext';

const NEVER = () => (): void => {};

/** The standard of the project in the editor, if it is that project's own. */
export function useOwnStandard(): Standard | undefined {
  const store = useStore(useServices().current, ({project}) => project?.store);
  const isEditing = useNavigationState(({routes}) =>
    routes.some(({name}) => name === 'Editor'),
  );
  const standard = useSyncExternalStore(
    store?.subscribe ?? NEVER,
    () => store?.getState().plan.standard,
  );
  return isEditing && standard?.projectId ? standard : undefined;
}
