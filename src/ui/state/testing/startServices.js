import {createPreferencesStore} from '../../../device/preferences/preferencesStore';
import {createMemoryRepository} from '../../../device/storage/testing/memoryRepository';
import {createServices} from '../services';

/** The app's services with `plan` open. `saved()` waits for the write queue. */
export async function startServices(
  plan,
  repository = createMemoryRepository(),
) {
  const services = await createServices(repository, createPreferencesStore());
  const {status} = services.queue;
  const reach = wanted =>
    new Promise(resolve => {
      const check = () => status.getState().saveState === wanted && resolve();
      status.subscribe(check);
      check();
    });
  const {id} = (await services.library.getState().addProject(plan)).project;
  await services.openProject(id);
  await reach('saved');
  const {store, analysis} = services.current.getState().project;
  return {
    services,
    library: () => services.library.getState(),
    project: () => store.getState(),
    analysis,
    stored: () => repository.loadPlan(id),
    saved: () => reach('saved'),
    failed: () => reach('failed'),
  };
}
