import {render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';
import {createStore} from 'zustand';

import {fixturePlan} from '../../../core/testing/fixturePlan';
import {createPreferencesStore} from '../../../device/preferences/preferencesStore';
import {PreferencesContext} from '../../contexts/PreferencesContext';
import {useProject} from '../../contexts/ProjectContext';
import {useAnalysis} from '../../hooks/useAnalysis';
import {SiteTime} from './SiteTime';

jest.mock('../../components/Icon', () => ({Icon: () => null}));
jest.mock('../../contexts/ProjectContext');
jest.mock('../../hooks/useAnalysis');

const plan = fixturePlan('flows/start-delay');
const site = (tClearMin, verdict) => ({tClearMin, evacuation: 'pass', verdict});

function banner(status, last, progress = null) {
  useProject.mockImplementation(select => select({plan}));
  useAnalysis.mockReturnValue({
    status,
    analysis: {site: last},
    progress: createStore(() => progress),
  });
  render(
    <IntlProvider locale="en">
      <PreferencesContext value={createPreferencesStore()}>
        <SiteTime />
      </PreferencesContext>
    </IntlProvider>,
  );
  return screen.getByTestId('evacuation-site');
}

test('the new time shows while the rest is running, and is no pass', () => {
  const shown = banner('stale', site(4, 'pass'), {share: 0.3, site: site(6.2)});
  expect(shown).toHaveTextContent(/Checking….*6\.2\smin.*still running/);
  expect(shown).not.toHaveTextContent(/Pass|Within/);
});

test('a time that passes says so when the plan does not, and names its start delay', () => {
  expect(banner('current', site(6.2, 'fail'))).toHaveTextContent(
    /Pass6\.2\smin.*start delay of.*still fails another check/,
  );
});
