import {Platform} from 'react-native';

import {checkAddress, checkTileAddress} from './addresses';
import {DEFAULT_SEARCH_URL, DEFAULT_TILE_URL} from './preferences';

it.each([DEFAULT_SEARCH_URL, 'https://127.0.0.1:8080/search?key=a'])(
  'takes the address %s',
  address => {
    expect(checkAddress(address)).toBeNull();
  },
);

it.each([checkAddress, checkTileAddress])(
  'refuses http:// on a phone, with the reason, and takes it in a browser',
  check => {
    const address = 'http://127.0.0.1:8080/{z}/{x}/{y}';
    expect(check(address).message).toContain('Phones block http://');
    const platform = jest.replaceProperty(Platform, 'OS', 'web');
    expect(check(address)).toBeNull();
    platform.restore();
  },
);

it.each([
  '',
  'example.org/search',
  'https://',
  'https://a b',
  'file:///tiles',
  'javascript:alert(1)',
])('refuses the address "%s"', address => {
  expect(checkAddress(address).message).toContain('https://');
});

it.each([DEFAULT_TILE_URL, 'https://example.org/tile/{z}/{y}/{x}?key=a'])(
  'takes tiles from %s',
  address => {
    expect(checkTileAddress(address)).toBeNull();
  },
);

it.each([
  'https://example.org/{z}/{x}.png',
  'https://example.org/{z}/{x}/{y}{r}.png',
])('says what %s needs', address => {
  expect(checkTileAddress(address).message).toContain('{z} {x} {y}');
});
