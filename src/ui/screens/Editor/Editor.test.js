import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {openDatabaseAsync} from 'expo-sqlite';
import {BackHandler} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {openSqlite} from '../../../device/storage/testing/sqliteAdapter';
import {App} from '../../App';
import {PHONE} from '../../map/testing/scenes';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));
jest.mock('expo-font', () => ({useFonts: () => [true], isLoaded: () => true}));
jest.mock('react-native-maps', () => require('../../map/testing/fakeMaps'));
jest.mock('expo-network', () => ({
  useNetworkState: () => ({isConnected: true}),
}));
jest.mock('expo-file-system', () =>
  require('../../../device/testing/memoryFileSystem'),
);

const PATIENCE = {timeout: 60_000};

async function press(name) {
  const button = await screen.findByRole('button', {name}, PATIENCE);
  await act(async () => fireEvent.press(button));
}

/** One finger through these pixels, as the gesture library reports it. */
async function touch(...pixels) {
  const send = (name, [x, y]) =>
    act(async () =>
      getByGestureTestId('map.gesture').handlers[name]({
        changedTouches: [{id: 0, x, y}],
        numberOfTouches: 1,
      }),
    );
  await send('onTouchesDown', pixels[0]);
  for (const pixel of pixels.slice(1)) await send('onTouchesMove', pixel);
  await send('onTouchesUp', pixels.at(-1));
}

const lengths = () =>
  screen.queryAllByTestId('editor.length').map(tag => tag.props.children);

it('draws and reshapes a zone on a phone, and Back closes its sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  openDatabaseAsync.mockResolvedValue(openSqlite());
  render(<App />);
  await press('New project');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Summer fair');
  await press('Create');
  const map = await screen.findByTestId('map', {}, PATIENCE);
  fireEvent(map, 'layout', {nativeEvent: {layout: PHONE}});

  // A pixel is 0.3725 m here. The zone is clear of its sheet, so the map stays still.
  await press('Rectangle');
  await touch([100, 300], [200, 200]);
  expect(lengths().map(parseFloat).map(Math.round)).toEqual([37, 37, 37, 37]);
  await touch([200, 200], [300, 200]);
  expect(lengths().map(parseFloat).map(Math.round)).toEqual([74, 37, 74, 37]);

  const newestFirst = listen.mock.calls.map(([, onBack]) => onBack).reverse();
  await act(async () => newestFirst.some(onBack => onBack()));
  expect(lengths()).toEqual([]);
  expect(screen.getByRole('button', {name: 'Rectangle'})).toBeTruthy();
});
