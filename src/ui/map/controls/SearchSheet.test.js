import {fireEvent, render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';

import {
  localGeocoder,
  PLACES,
} from '../../../device/geocoder/testing/localGeocoder';
import {ServicesContext} from '../../contexts/ServicesContext';
import {SearchSheet} from './SearchSheet';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('../../components/Icon', () => ({Icon: () => null}));

function type(words, geocoder, props) {
  render(
    <IntlProvider locale="en">
      <ServicesContext value={{geocoder}}>
        <SearchSheet online onClose={() => {}} {...props} />
      </ServicesContext>
    </IntlProvider>,
  );
  const field = screen.getByLabelText('Place or address');
  fireEvent.changeText(field, words);
  return {submit: () => fireEvent(field, 'submitEditing')};
}

test('nothing is sent until the search is submitted, and a result can be picked', async () => {
  const [geocoder, onPick] = [localGeocoder(), jest.fn()];
  const {submit} = type('Hyde Park', geocoder, {onPick});
  expect(geocoder.queries).toEqual([]);
  submit();
  fireEvent.press(
    await screen.findByText('Sydney, Australia', {}, {timeout: 60_000}),
  );
  expect(geocoder.queries).toEqual(['Hyde Park']);
  expect(onPick).toHaveBeenCalledWith(PLACES[1]);
});

test.each([
  [/^No places found/, []],
  ['Search unavailable, try again', new Error('429')],
])('it says %s', async (message, answer) => {
  type('Hyde Park', localGeocoder(answer)).submit();
  expect(await screen.findByText(message, {}, {timeout: 60_000})).toBeTruthy();
});

test.each([
  ['offline', 'Hyde Park', false],
  ['with no words', '  ', true],
])('%s, nothing is sent', (_name, words, online) => {
  const geocoder = localGeocoder();
  type(words, geocoder, {online}).submit();
  expect(geocoder.queries).toEqual([]);
  expect(screen.queryByText('Search needs internet') === null).toBe(online);
});
