import {act, renderHook} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';

import {analyse} from '../../core/analysis/analyser';
import {certificatePdf} from '../../core/formats/exporting/certificatePdf';
import {projectJson} from '../../core/formats/exporting/projectJson';
import {textReport} from '../../core/formats/exporting/textReport';
import {fullPlan} from '../../core/formats/testing/samples';
import {updateRecord} from '../../core/plan/edits';
import {files} from '../../device/files/files';
import {PreferencesContext} from '../contexts/PreferencesContext';
import {ProjectProvider} from '../contexts/ProjectContext';
import {ServicesContext} from '../contexts/ServicesContext';
import {startServices} from '../state/testing/startServices';
import {useExport} from './useExport';

jest.mock('../../device/files/files', () => ({
  files: {share: jest.fn(), print: jest.fn()},
}));
jest.mock('../afterPaint', () => ({afterPaint: async () => {}}));
beforeEach(() => files.share.mockReset());

const sharedTexts = () => files.share.mock.calls.map(([file]) => file.content);

/** A passing plan that has just been overfilled, and whose analysis is held. */
async function afterAnEdit(status) {
  const {services, project, analysis} = await startServices(fullPlan());
  const old = analyse(project().plan);
  project().edit(plan => updateRecord(plan, 'zones', 'vip', {population: 900}));
  analysis.results.cancel();
  analysis.results.setState({analysis: old, status});

  const wrapper = ({children}) => (
    <IntlProvider locale="en">
      <PreferencesContext value={services.preferences}>
        <ServicesContext value={services}>
          <ProjectProvider>{children}</ProjectProvider>
        </ServicesContext>
      </PreferencesContext>
    </IntlProvider>
  );
  const {result} = renderHook(useExport, {wrapper});
  const finishAnalysis = () =>
    analysis.results.setState({
      analysis: analyse(project().plan),
      status: 'current',
    });
  return {result, finishAnalysis, preferences: services.preferences};
}

test('a report waits for the analysis of the last edit; the project file does not', async () => {
  const {result, finishAnalysis} = await afterAnEdit('stale');
  let report;
  await act(async () => {
    report = result.current.run(textReport);
    await result.current.run(projectJson);
  });
  expect(sharedTexts()).toEqual([expect.stringContaining('"population":900')]);
  expect(result.current.running).toEqual([textReport]);

  await act(async () => {
    finishAnalysis();
    expect(await report).toMatchObject({format: 'text', scenarioId: 'rain'});
  });
  expect(sharedTexts()[1]).toContain('THE PLAN FAILS');
});

test('when the analysis fails, only the project file is exported', async () => {
  const {result} = await afterAnEdit('failed');
  await act(async () => {
    expect(await result.current.run(textReport)).toBeNull();
    await result.current.run(projectJson);
  });
  expect(result.current.error.message).toContain('could not be analysed');
  expect(sharedTexts()).toEqual([expect.stringContaining('"population":900')]);
});

test.each([
  ['metric', 'A4'],
  ['imperial', 'Letter'],
])('with %s units a document is printed on %s', async (units, paper) => {
  const {result, preferences} = await afterAnEdit('current');
  act(() => preferences.setState({units}));
  await act(() => result.current.run(certificatePdf));
  expect(files.print).toHaveBeenLastCalledWith(
    expect.stringContaining('certificate'),
    expect.stringContaining('Occupancy certificate'),
    paper,
  );
});

test('a share that fails is shown, and leaves no record', async () => {
  const {result} = await afterAnEdit('stale');
  files.share.mockRejectedValue(new Error('No space left'));
  await act(async () => {
    expect(await result.current.run(projectJson)).toBeNull();
  });
  expect(result.current.error.message).toBe('No space left');
});
