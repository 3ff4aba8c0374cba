import {createStore, type StoreApi} from 'zustand';

import {createAnalyser} from '../../core/analysis/analyser';
import type {Plan} from '../../core/plan/records';
import {zoneGrounds, type ZoneGround} from '../../core/plan/summary';
import {createDeviceGeocoder} from '../../device/geocoder/deviceGeocoder';
import type {Geocoder} from '../../device/geocoder/geocoder';
import type {PreferencesState} from '../../device/preferences/preferencesStore';
import type {ProjectRepository} from '../../device/storage/repository';
import {
  createWriteQueue,
  type WriteQueue,
} from '../../device/storage/writeQueue';
import {loadLibrary, type Library} from './library';
import {
  createPlanAnalysis,
  type Analyser,
  type PlanAnalysis,
} from './planAnalysis';
import {createProjectStore, type ProjectStore} from './projectStore';
import {createSlicer, holdSlicers} from './slicer';

export type OpenProject = {
  store: ProjectStore;
  analyser: Analyser;
  analysis: PlanAnalysis;
  /** Another scenario's figures, which reuse the walks already worked out. */
  analysisOf(scenarioId: string): PlanAnalysis;
};

export type Services = {
  repository: ProjectRepository;
  preferences: StoreApi<PreferencesState>;
  geocoder: Geocoder;
  queue: WriteQueue;
  library: StoreApi<Library>;
  /** The project opened last. It stays, so that closing screens can still draw. */
  current: StoreApi<{project: OpenProject | null}>;
  openProject(projectId: string): Promise<void>;
};

/** A write is many turns of the JS thread, and each would wait behind a slice. */
function holdAnalysisWhileSaving({status}: WriteQueue): void {
  let release: (() => void) | undefined;
  status.subscribe(({saveState}) => {
    release?.();
    if (saveState === 'saving') release = holdSlicers();
  });
}

export async function createServices(
  repository: ProjectRepository,
  preferences: StoreApi<PreferencesState>,
): Promise<Services> {
  const current: Services['current'] = createStore(() => ({project: null}));
  let stopAnalysis = (): void => {};
  /** For projects that are not open. The next to open takes it, with what it has measured. */
  let spare = createAnalyser();

  function measure(plan: Plan): ZoneGround[] | null {
    const open = current.getState().project;
    const isOpen = open?.store.getState().plan.project.id === plan.project.id;
    const {riskThresholds} = preferences.getState();
    try {
      // The screen needs the same figures next, and finds them cached.
      const analyser = isOpen ? open.analyser : spare;
      return zoneGrounds(plan, analyser.capacity(plan, {riskThresholds}));
    } catch {
      // A plan that cannot be measured must still be saved.
      return null;
    }
  }

  const queue = createWriteQueue();
  holdAnalysisWhileSaving(queue);
  const library = await loadLibrary(repository, queue, measure);

  async function openProject(projectId: string): Promise<void> {
    const plan = await library.getState().loadPlan(projectId);
    stopAnalysis();
    current.getState().project?.store.close();
    const store = createProjectStore(plan, library, queue);
    const analyser = spare;
    spare = createAnalyser();
    const slicer = createSlicer();
    const analysisOf = (scenarioId?: string): PlanAnalysis =>
      createPlanAnalysis(analyser, slicer, store, preferences, scenarioId);
    const analysis = analysisOf();
    stopAnalysis = analysis.follow();
    current.setState({project: {store, analyser, analysis, analysisOf}});
  }

  const geocoder = createDeviceGeocoder(preferences.getState);
  return {
    repository,
    preferences,
    geocoder,
    queue,
    library,
    current,
    openProject,
  };
}
