import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {openDatabaseAsync} from 'expo-sqlite';

import {openSqlite} from '../device/storage/testing/sqliteAdapter';
import {App} from './App';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));
jest.mock('expo-font', () => ({useFonts: () => [true], isLoaded: () => true}));
jest.mock('react-native-maps', () => require('./map/testing/fakeMaps'));
jest.mock('expo-network', () => ({
  useNetworkState: () => ({isConnected: true}),
}));
jest.mock('expo-file-system', () =>
  require('../device/testing/memoryFileSystem'),
);

const PATIENCE = {timeout: 60_000};
async function press(name) {
  const button = await screen.findByRole('button', {name}, PATIENCE);
  await act(async () => fireEvent.press(button));
}

it('starts on a phone, creates a project and opens the editor', async () => {
  const db = openSqlite();
  openDatabaseAsync.mockResolvedValue(db);
  render(<App />);
  await screen.findByText('No projects yet', {}, PATIENCE);

  await press('New project');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Summer fair');
  await press('Create');
  await screen.findByTestId('screen.Editor', {}, PATIENCE);
  await screen.findByTestId('save.saved', {}, PATIENCE);

  expect(screen.getByRole('button', {name: 'Rectangle'})).toBeTruthy();
  expect(db.sqlite.prepare('SELECT name FROM projects').all()).toEqual([
    {name: 'Summer fair'},
  ]);
});

it('says why storage would not open, and tries again', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  openDatabaseAsync.mockResolvedValue(openSqlite());
  render(<App />);
  await screen.findByText(/disk I\/O error/, {}, PATIENCE);
  await press('Try again');
  expect(await screen.findByText('No projects yet', {}, PATIENCE)).toBeTruthy();
});
