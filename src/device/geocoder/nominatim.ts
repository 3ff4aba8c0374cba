import * as v from 'valibot';

import type {Geocoder, GeocoderSettings, Place} from './geocoder';

/** https://operations.osmfoundation.org/policies/nominatim/ */
const POLICY = {intervalMs: 1000, timeoutMs: 8000};
const REMEMBERED_SEARCHES = 100;

const degrees = (most: number): v.GenericSchema<string, number> =>
  v.pipe(
    v.string(),
    v.nonEmpty(),
    v.toNumber(),
    v.minValue(-most),
    v.maxValue(most),
  );

const PlacesSchema = v.array(
  v.object({
    display_name: v.string(),
    lat: degrees(90),
    lon: degrees(180),
    boundingbox: v.fallback(
      v.nullable(
        v.tuple([degrees(90), degrees(90), degrees(180), degrees(180)]),
      ),
      null,
    ),
  }),
);

function placeOf(record: v.InferOutput<typeof PlacesSchema>[number]): Place {
  const place = {
    name: record.display_name,
    position: [record.lon, record.lat],
  } satisfies Partial<Place>;
  if (!record.boundingbox) return {...place, bounds: null};
  const [south, north, west, east] = record.boundingbox;
  // A place on the 180th meridian comes with a box right round the world.
  const usable = west <= east && east - west < 180;
  return {
    ...place,
    bounds: usable
      ? [
          [west, south],
          [east, north],
        ]
      : null,
  };
}

type Options = Partial<typeof POLICY> & {
  settings: () => GeocoderSettings;
  /** Left out in a browser, which names the app by its Referer. */
  userAgent?: string;
};

/** One request at a time, a second apart, remembered and never retried. */
export function createNominatimGeocoder(options: Options): Geocoder {
  const {settings, userAgent, intervalMs, timeoutMs} = {...POLICY, ...options};
  // Expo's `fetch` ignores `cache`, and Android's disk cache heeds this header.
  // A browser would first ask the server's leave to send it.
  const headers = userAgent
    ? {'User-Agent': userAgent, 'Cache-Control': 'no-store'}
    : undefined;
  const answers = new Map<string, Promise<Place[]>>();
  let turn: Promise<unknown> = Promise.resolve();

  async function request(url: string): Promise<Place[]> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(url, {
        signal: abort.signal,
        credentials: 'omit',
        cache: 'no-store',
        headers,
      });
      if (!response.ok)
        throw new Error(`Search was refused with status ${response.status}`);
      return v.parse(PlacesSchema, await response.json()).map(placeOf);
    } catch (error) {
      throw abort.signal.aborted ? new Error('Search timed out') : error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async search(query) {
      const {searchUrl, language} = settings();
      const url = new URL(searchUrl);
      url.searchParams.set('q', query.trim().replace(/\s+/g, ' '));
      url.searchParams.set('format', 'jsonv2');
      url.searchParams.set('limit', '8');
      url.searchParams.set('accept-language', language);
      const {href} = url;

      const known = answers.get(href);
      if (known) return known;
      const answer = turn.then(() => request(href));
      turn = answer
        .catch(() => answers.delete(href))
        .then(() => new Promise(resolve => setTimeout(resolve, intervalMs)));
      if (answers.size >= REMEMBERED_SEARCHES) answers.clear();
      answers.set(href, answer);
      return answer;
    },
  };
}
