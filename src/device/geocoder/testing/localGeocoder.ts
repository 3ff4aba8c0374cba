import type {Geocoder, Place} from '../geocoder';

export const PLACES: Place[] = [
  {
    name: 'Hyde Park, London, England, United Kingdom',
    position: [-0.1657, 51.5073],
    bounds: [
      [-0.1877, 51.5019],
      [-0.1507, 51.5132],
    ],
  },
  {
    name: 'Hyde Park, Sydney, Australia',
    position: [151.2113, -33.8731],
    bounds: null,
  },
];

/** Answers every search with this list, which may be empty, or this error. */
export function localGeocoder(
  answer: Place[] | Error = PLACES,
): Geocoder & {queries: string[]} {
  const queries: string[] = [];
  return {
    queries,
    async search(query) {
      queries.push(query);
      if (answer instanceof Error) throw answer;
      return answer;
    },
  };
}
