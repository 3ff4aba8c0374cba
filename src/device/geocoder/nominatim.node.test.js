import {once} from 'node:events';
import {createServer} from 'node:http';

import {createNominatimGeocoder} from './nominatim';

const HYDE_PARK = {
  display_name: 'Hyde Park, London',
  lat: '51.5073',
  lon: '-0.1657',
};
const json = body => response => response.end(JSON.stringify(body));

let server;
let requests;
let answer;

beforeEach(async () => {
  requests = [];
  answer = json([HYDE_PARK]);
  server = createServer((request, response) => {
    const query = Object.fromEntries(
      new URL(request.url, 'http://x').searchParams,
    );
    requests.push({query, headers: request.headers, at: performance.now()});
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

const geocoder = options =>
  createNominatimGeocoder({
    settings: () => ({
      searchUrl: `http://127.0.0.1:${server.address().port}/search?key=k`,
      language: 'es',
    }),
    userAgent: 'CrowdCapacity/1',
    ...options,
  });
const quick = options => geocoder({intervalMs: 0, ...options});

test('it sends the query as text, with the language and the app’s name', async () => {
  const places = await quick().search('  Café & bar  #1 🎪 ');
  expect(places).toEqual([
    {name: 'Hyde Park, London', position: [-0.1657, 51.5073], bounds: null},
  ]);
  expect(requests[0].query).toEqual({
    key: 'k',
    q: 'Café & bar #1 🎪',
    format: 'jsonv2',
    limit: '8',
    'accept-language': 'es',
  });
  expect(requests[0].headers['user-agent']).toBe('CrowdCapacity/1');
});

test('it asks that no cache keep the search', async () => {
  await quick().search('park');
  expect(requests[0].headers['cache-control']).toBe('no-store');
});

test.each([
  [
    'a park’s',
    ['51.5', '51.6', '-0.2', '-0.1'],
    [
      [-0.2, 51.5],
      [-0.1, 51.6],
    ],
  ],
  ['one round the world', ['-21', '-12', '-180', '180'], null],
  ['a spoilt one', ['51.5', 'north'], null],
])(
  'a bounding box is used only if it is usable: %s',
  async (_name, boundingbox, bounds) => {
    answer = json([{...HYDE_PARK, boundingbox}]);
    expect((await quick().search('park'))[0].bounds).toEqual(bounds);
  },
);

test('searches go a second apart, and a repeated one is not sent', async () => {
  const client = geocoder();
  await Promise.all(['a', 'b', 'a '].map(client.search));
  expect(requests.map(({query}) => query.q)).toEqual(['a', 'b']);
  expect(requests[1].at - requests[0].at).toBeGreaterThan(990);
});

test.each([
  ['a 429', response => response.writeHead(429).end('[]')],
  ['a refusal', response => response.writeHead(403).end()],
  ['a sign-in page', response => response.end('<html>')],
  ['an answer that is no list', json({error: 'busy'})],
  ['a place with no position', json([{...HYDE_PARK, lat: ''}])],
  ['a dropped connection', response => response.destroy()],
])(
  '%s fails, is not retried, and is not remembered',
  async (_name, failure) => {
    const client = quick();
    answer = failure;
    await expect(client.search('park')).rejects.toThrow();
    expect(requests).toHaveLength(1);
    answer = json([]);
    expect(await client.search('park')).toEqual([]);
  },
);

test.each([
  ['never starts', () => {}],
  ['never ends', response => response.write('[')],
])('an answer that %s times out', async (_name, stall) => {
  answer = stall;
  await expect(quick({timeoutMs: 100}).search('park')).rejects.toThrow(
    'Search timed out',
  );
});
