import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';

import {
  describeScenarioChanges,
  describeTravel,
} from '../../core/text/describeChanges';
import {hideNotice, showNotice} from '../components/notices';
import {useServices} from '../contexts/ServicesContext';
import {useFormatter} from '../hooks/useFormatter';
import type {PlanChange} from '../state/projectStore';
import type {Routes} from './routes';

const topic = 'notice.change';

/** Says what every undo and redo did, and what any edit did to a scenario. */
export function useChangeNotices(
  navigation: Pick<NavigationContainerRef<Routes>, 'getCurrentRoute'>,
): void {
  const format = useFormatter();
  const store = useStore(useServices().current, ({project}) => project?.store);

  const say = useEffectEvent(({by, before, after}: PlanChange) => {
    if (by !== 'edit') {
      showNotice({topic, message: describeTravel(format, by, before, after)});
      return;
    }
    const message =
      navigation.getCurrentRoute()?.name !== 'Scenarios' &&
      describeScenarioChanges(format, before, after);
    if (message) showNotice({topic, message, tone: 'warning'});
    else hideNotice(topic);
  });

  useEffect(() => {
    hideNotice(topic);
    return store?.subscribe(({lastChange}, earlier) => {
      if (lastChange && lastChange !== earlier.lastChange) say(lastChange);
    });
  }, [store]);
}
