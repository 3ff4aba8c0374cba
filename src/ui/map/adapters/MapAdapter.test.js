import {useIsFocused} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import Constants from 'expo-constants';
import {useNetworkState} from 'expo-network';
import {createRef} from 'react';
import {IntlProvider} from 'react-intl';
import {Platform, StyleSheet} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {updateRecord} from '../../../core/plan/edits';
import {fixturePlan} from '../../../core/testing/fixturePlan';
import {createPreferencesStore} from '../../../device/preferences/preferencesStore';
import {PreferencesContext} from '../../contexts/PreferencesContext';
import {holdSlicers} from '../../state/slicer';
import {PlanMap} from '../PlanMap';
import {platformMap, platformPoint} from '../testing/fakeMaps';
import {capacityOf, PHONE} from '../testing/scenes';

jest.mock('react-native-maps', () => require('../testing/fakeMaps'));
jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));
jest.mock('expo-network', () => ({useNetworkState: jest.fn()}));
jest.mock('expo-constants', () => ({expoConfig: {extra: {}}}));
jest.mock('expo-file-system', () =>
  require('../../../device/testing/memoryFileSystem'),
);
jest.mock('../../state/slicer');
jest.mock('../../components/Icon', () => ({Icon: () => null}));

const plan = fixturePlan('evacuation/narrow-gap');
const capacity = capacityOf(plan);
const INSETS = {top: 100, right: 0, bottom: 250, left: 0};
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const propsOf = id => screen.queryAllByTestId(id).map(element => element.props);

async function showMap(preferences = {}) {
  const store = createPreferencesStore();
  store.setState(preferences);
  const map = createRef();
  const app = props => (
    <IntlProvider locale="en">
      <PreferencesContext value={store}>
        <PlanMap
          ref={map}
          plan={plan}
          capacity={capacity}
          initialCamera="fit"
          insets={INSETS}
          {...props}
        />
      </PreferencesContext>
    </IntlProvider>
  );
  render(app());
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: PHONE},
  });
  act(() => propsOf('MapView')[0]?.onMapReady());
  await settle();
  return {
    map: map.current,
    store,
    update: props => screen.rerender(app(props)),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  useNetworkState.mockReturnValue({isConnected: true});
  useIsFocused.mockReturnValue(true);
  platformMap.lastZoom = 21;
});
afterEach(() => jest.useRealTimers());

test('street tiles replace the platform’s, cached, over the grid and under the plan', async () => {
  await showMap({defaultLayer: 'street'});
  expect(propsOf('MapView')[0]).toMatchObject({
    mapType: Platform.OS === 'android' ? 'none' : 'standard',
    maxZoomLevel: 23,
    pitchEnabled: false,
    rotateEnabled: false,
    scrollEnabled: false,
    zoomEnabled: false,
  });
  const [grid, street] = propsOf('UrlTile');
  expect(grid).toMatchObject({
    urlTemplate: expect.stringMatching(/^file:/),
    zIndex: -2,
  });
  expect(street).toMatchObject({
    urlTemplate: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    zIndex: -1,
    maximumNativeZ: 19,
    maximumZ: 23,
    shouldReplaceMapContent: true,
    offlineMode: false,
    tileCachePath: expect.stringMatching(/^file:.*\/tiles\/\w+$/),
  });
  expect(street.tileCacheMaxAge).toBeGreaterThanOrEqual(7 * 24 * 3600);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeTruthy();
});

test('offline, only the cache is read', async () => {
  useNetworkState.mockReturnValue({isConnected: false});
  await showMap({defaultLayer: 'street'});
  expect(propsOf('UrlTile')[1].offlineMode).toBe(true);
});

test.each(['satellite', 'hybrid'])(
  '%s is the platform’s own layer',
  async layer => {
    await showMap({defaultLayer: layer});
    expect(propsOf('MapView')[0].mapType).toBe(layer);
    expect(propsOf('UrlTile')).toEqual([]);
  },
);

test.each([
  [18, 21],
  [23, 21],
  [20, 18.5],
])(
  'at zoom %d the ground lies under our own projection, on a map that stops at %d',
  async (zoom, lastZoom) => {
    platformMap.lastZoom = lastZoom;
    const {map} = await showMap();
    const corner = plan.zones[0].geometry.coordinates[0][0];
    act(() => map.moveTo(corner, zoom));
    await settle();
    await settle();

    const {style} = propsOf('map.native')[0];
    const {translateX, translateY, scale} = Object.assign(
      {},
      ...StyleSheet.flatten(style).transform,
    );
    const {x, y} = platformPoint(
      map.viewport().toPosition({x: 40, y: 500}),
      INSETS,
    );
    expect(195 + (x - 195) * scale + translateX).toBeCloseTo(40, 1);
    expect(422 + (y - 422) * scale + translateY).toBeCloseTo(500, 1);
    // The plan is drawn once: by the platform, or sharply over its enlarged view.
    expect(propsOf('Polygon').length > 0).toBe(zoom === 18);
    expect(propsOf('map.shapes').length > 0).toBe(zoom !== 18);
  },
);

test('a drag leaves the other polygons alone, and the zone returns beneath its fence', async () => {
  const {update} = await showMap();
  const {id, geometry} = plan.zones[0];
  const shifted = step =>
    updateRecord(plan, 'zones', id, {
      geometry: {
        ...geometry,
        coordinates: [
          geometry.coordinates[0].map(([lng, lat]) => [lng + step * 1e-5, lat]),
        ],
      },
    });
  const [zone, ...others] = propsOf('Polygon');
  expect(zone.coordinates[0]).toEqual({
    longitude: geometry.coordinates[0][0][0],
    latitude: geometry.coordinates[0][0][1],
  });

  for (const step of [1, 2]) {
    update({preview: shifted(step)});
    expect(propsOf('Polygon')).toHaveLength(others.length);
    propsOf('Polygon').forEach((props, i) => expect(props).toBe(others[i]));
  }

  update({plan: shifted(2)});
  const order = propsOf('Polygon').map(({zIndex}) => zIndex);
  expect(order).toHaveLength(others.length + 1);
  expect(order).toEqual([...order].sort((a, b) => a - b));
  expect(order[0]).toBeGreaterThan(others.at(-1).zIndex);
});

test('under another screen, Android’s map is put away and comes back afresh', async () => {
  const {update} = await showMap();
  useIsFocused.mockReturnValue(false);
  update();
  expect(propsOf('MapView')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  useIsFocused.mockReturnValue(true);
  update();
  expect(propsOf('MapView')).toHaveLength(1);
});

test('with no Google Maps key, only Android falls back to the grid, which still pans', async () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  const {map} = await showMap();
  const onGrid = Platform.OS === 'android';
  expect(propsOf('MapView').length === 0).toBe(onGrid);
  expect(propsOf('map.grid').length > 0).toBe(onGrid);
  expect(screen.queryByText(/no Google Maps key/) !== null).toBe(onGrid);

  const ground = map.viewport().toPosition({x: 100, y: 300});
  const {onTouchesDown, onTouchesMove} =
    getByGestureTestId('map.gesture').handlers;
  act(() => {
    onTouchesDown({
      changedTouches: [{id: 0, x: 100, y: 300}],
      numberOfTouches: 1,
    });
    onTouchesMove({changedTouches: [{id: 0, x: 180, y: 300}]});
  });
  await settle();
  expect(map.viewport().toScreen(ground).x).toBeCloseTo(180);
});

test.each([
  ['lifts', ({onFinalize}) => onFinalize()],
  ['is still down when the map closes', () => screen.unmount()],
])('the analysis waits for a finger until it %s', async (_name, end) => {
  const release = jest.fn();
  holdSlicers.mockReset().mockReturnValue(release);
  await showMap();
  const {handlers} = getByGestureTestId('map.gesture');
  handlers.onBegin();
  expect(holdSlicers).toHaveBeenCalledTimes(1);
  expect(release).not.toHaveBeenCalled();
  end(handlers);
  expect(release).toHaveBeenCalled();
});
