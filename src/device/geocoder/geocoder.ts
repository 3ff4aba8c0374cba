import type {Position} from '../../core/plan/records';

export type Place = {
  name: string;
  position: Position;
  /** South-west and north-east corners, where the service gives usable ones. */
  bounds: [Position, Position] | null;
};

export interface Geocoder {
  /** Rejects on a refusal, a timeout or an answer that is not a list of places. */
  search(query: string): Promise<Place[]>;
}

export type GeocoderSettings = {searchUrl: string; language: string};
