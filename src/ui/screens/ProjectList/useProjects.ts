import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';

import type {ProjectSummary} from '../../../core/plan/summary';
import {useServices} from '../../contexts/ServicesContext';

/** Newest first. Held still under other screens, or each edit would redraw the list. */
export function useProjects(): ProjectSummary[] {
  const {library} = useServices();
  const [projects, setProjects] = useState(library.getState().projects);

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => setProjects(library.getState().projects);
      refresh();
      return library.subscribe(refresh);
    }, [library]),
  );

  return useMemo(
    () =>
      [...projects].sort(
        (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
      ),
    [projects],
  );
}
