import {defineMessages} from '@formatjs/intl';

import {frameAt} from '../geometry/frame';
import type {LineGeometry} from '../geometry/shapes';
import {stationsOf} from '../geometry/vectors';
import type {Formatter} from '../text/formatter';

const m = defineMessages({
  long: {id: 'objects.long', defaultMessage: '{length} long'},
  wide: {id: 'objects.wide', defaultMessage: '{width} wide'},
});

export function longFact(
  format: Formatter,
  {coordinates}: LineGeometry,
): string {
  const line = coordinates.map(frameAt(coordinates[0]!).toPoint);
  const length = format.distance(stationsOf(line).at(-1));
  return format.intl.formatMessage(m.long, {length});
}

export function wideFact(format: Formatter, widthM: number): string {
  return format.intl.formatMessage(m.wide, {width: format.width(widthM)});
}
