import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';

import {analyse} from '../../../core/analysis/analyser';
import {removeRecord} from '../../../core/plan/edits';
import {fixturePlan} from '../../../core/testing/fixturePlan';
import {createPreferencesStore} from '../../../device/preferences/preferencesStore';
import {PreferencesContext} from '../../contexts/PreferencesContext';
import {useOpenProject, useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {capacityOf, PHONE} from '../../map/testing/scenes';
import {HeatMapScreen} from '.';

jest.mock('../../map/adapters/MapAdapter', () => ({
  MapAdapter: () => null,
  canShowMap: () => true,
}));
jest.mock('../../components/Icon', () => ({Icon: () => null}));
jest.mock('../../contexts/ProjectContext');
jest.mock('../../hooks/useAnalysis');

const analysed = fixturePlan('corridors/congestion-edge');

function show(status, plan = analysed) {
  useProject.mockImplementation(select => select({plan}));
  useOpenProject.mockReturnValue({store: {getState: () => ({plan})}});
  useAnalysis.mockReturnValue({
    status,
    analysis: analyse(analysed),
    capacity: capacityOf(plan),
  });
  render(
    <IntlProvider locale="en">
      <PreferencesContext value={createPreferencesStore()}>
        <NavigationContainer>
          <HeatMapScreen />
        </NavigationContainer>
      </PreferencesContext>
    </IntlProvider>,
  );
  const layOut = (id, layout) =>
    fireEvent(screen.getByTestId(id), 'layout', {nativeEvent: {layout}});
  layOut('heatMap.legend', {height: 100});
  layOut('map', PHONE);
}

const ratios = () =>
  screen.queryAllByText(/^\d\.\d{2,}$/).map(text => text.props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('current ratios are shown with no warning, the flagged one first', () => {
  show('current');
  expect(ratios()).toEqual(['1.01', '0.50', '1.00']);
  expect(screen.queryByTestId('heatMap.status')).toBeNull();
});

test('an overtaken analysis is called old, and marks nothing that was deleted', () => {
  show('stale', removeRecord(analysed, 'congestionPoints', 'over'));
  expect(ratios()).toEqual(['0.50', '1.00']);
  expect(screen.getByText(/shown are old/)).toBeTruthy();
});

test('after a failed analysis, no ratio is shown', () => {
  show('failed');
  expect(ratios()).toEqual([]);
  expect(screen.getByText(/could not be checked/)).toBeTruthy();
});
