import type {MessageDescriptor} from '@formatjs/intl';
import type * as v from 'valibot';

import type {
  LineGeometry,
  PointGeometry,
  PolygonGeometry,
} from '../geometry/shapes';
import type {Owner} from '../plan/keys';
import type {Formatter, TextIntl} from '../text/formatter';
import type {Footprint} from './footprint';
import type {Caption, Emphasis, Layer, Look} from './look';

/** What an object does to the ground that it covers. */
export type Traits = {
  /** People must walk round it. */
  blocksWalks: boolean;
  /** It comes off the usable area of a zone that it lies in. */
  takesGround: boolean;
  narrowsEms: boolean;
  /** An EMS corridor must come near it. */
  needsEmsReach: boolean;
};

/** For an object that only marks a place. */
export const NO_TRAITS: Traits = {
  blocksWalks: false,
  takesGround: false,
  narrowsEms: false,
  needsEmsReach: false,
};

/** What decides how an object is shown, beyond its record. */
export type Shown<Figures> = {
  /** As many as are known: the map does not wait for the analysis. */
  figures: Partial<Figures>;
  closedInScenario: boolean;
  emphasis: Emphasis;
};

/** A `word` is one of a few, in any case. A `link` is an id, or null. */
export type ColumnType = 'number' | 'boolean' | 'word' | 'link' | 'list';

export type Attributes = Record<
  string,
  string | number | boolean | string[] | null
>;

type CommonKey = 'id' | 'projectId' | 'name' | 'autoNumber';
type ShapeKey = 'shape' | 'geometry' | 'point';

type GeometryOf<R> = R extends {point: unknown}
  ? PointGeometry
  : R extends {shape: unknown}
    ? PolygonGeometry
    : LineGeometry;

/** All that the app knows of one kind of object, whose records are `R`. */
export type ObjectKind<R, Figures = {id: string}> = {
  /** Parsing drops the keys that it does not list. */
  schema: v.GenericSchema<unknown, R>;
  /** The project file's version that brought it. Only version 1's lists must be there. */
  since: number;
  /** A new one on an imported shape. `given` holds the columns that came with it. */
  create(
    plan: Owner,
    geometry: GeometryOf<R>,
    given: Record<string, unknown>,
  ): R;
  zoneLinks?: {of(record: R): string[]; set(record: R, ids: string[]): R};

  /** With a standard, as a vehicle takes it; without, as it was drawn. Figures give an exit its line. */
  footprint(
    record: R,
    standard?: {turnRadiusM: number},
    figures?: Partial<Figures>,
  ): Footprint;
  traits(record: R): Traits;

  layer: Layer;
  look(record: R, shown: Shown<Figures>): Look;
  /** Its label on the map, in wordings from the fullest to the shortest. */
  captions(
    record: R,
    shown: Shown<Figures>,
    name: string,
    format: Formatter,
  ): Caption[];
  /** Of Material Icons, for lists. */
  icon(record: R): string;
  /** What tells it from the others in a list. */
  facts(record: R, format: Formatter, figures: Partial<Figures>): string[];

  words: Record<'one' | 'many' | 'subject', MessageDescriptor>;
  /** The word before its number while it has no name; `words.one` unless given. */
  noun?(record: R): MessageDescriptor;
  /** For a kind with a row each in reports: ties the row to the site plan, as in "E3". */
  keyLetter?: string;
  /** For a kind that reports give one line. */
  summary?(records: R[], intl: TextIntl): string;

  gis: {
    /** The value of a feature's `object` attribute. */
    object: string;
    shapeType: GeometryOf<R>['type'];
    /** Every field, so that none is lost on the way through a GIS. */
    columns: Record<Exclude<keyof R, CommonKey | ShapeKey>, ColumnType>;
    /** They ride along for the GIS user; an import ignores them. */
    results?(figures: Figures): Attributes;
  };
};
