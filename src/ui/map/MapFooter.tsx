import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Linking, Platform, StyleSheet, View} from 'react-native';

import type {Box} from '../../core/geometry/planar';
import {Text} from '../components/Text';
import {usePreferences} from '../contexts/PreferencesContext';
import {colours, sizes, space} from '../theme';
import type {Basemap} from './adapters/adapter';
import {canShowMap} from './adapters/MapAdapter';
import {scaleFor} from './scale';
import {useViewport} from './ViewportContext';

const m = defineMessages({
  osm: {id: 'map.osmCredit', defaultMessage: '© OpenStreetMap contributors'},
  imagery: {id: 'map.imageryCredit', defaultMessage: 'Imagery: {source}'},
  scale: {id: 'map.scale', defaultMessage: 'Scale bar: {length}'},
  noKey: {
    id: 'map.noKey',
    defaultMessage:
      'No map: this build has no Google Maps key. Drawing still works.',
  },
});

const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';
/** Apple and Google put their own marks in the same corner. */
const PLATFORM_MARK = 30;

/** The scale bar over one line of credits, at the usual text size. */
const FOOTER = {width: 172, height: 38};

const liftOf = (): number =>
  canShowMap() && Platform.OS !== 'web' ? PLATFORM_MARK : 0;

/** How much of the map's foot a fitted site keeps clear of, with its exits' markers. */
export const footerRoom = (): number =>
  liftOf() + space.s + FOOTER.height + space.l;

/** What the footer and the platform's mark cover of the open part of the map. */
export const footerBox = ({minX, maxY}: Box, fontScale: number): Box => ({
  minX,
  minY: maxY - liftOf() - space.s - FOOTER.height * fontScale,
  maxX: minX + space.s + FOOTER.width * fontScale,
  maxY,
});

function ScaleBar(): ReactElement {
  const intl = useIntl();
  const units = usePreferences(preferences => preferences.units);
  const {amount, symbol, pixels} = scaleFor(
    useViewport().metresPerPixel,
    units,
  );
  const length = `${intl.formatNumber(amount)} ${symbol}`;
  return (
    <View
      accessible
      role="img"
      aria-label={intl.formatMessage(m.scale, {length})}
      style={styles.scale}>
      <View style={[styles.bar, {width: pixels}]} testID="map.scaleBar" />
      <Text
        variant="label"
        maxFontSizeMultiplier={1.4}
        style={styles.length}
        testID="map.scale">
        {length}
      </Text>
    </View>
  );
}

function imagerySource({tiles}: Basemap): string {
  if (tiles[0]) return tiles[0].url.split('/')[2] ?? '';
  return Platform.OS === 'ios' ? 'Apple' : 'Google';
}

/** The scale bar and the credits, in the corner that the insets leave free. */
export const MapFooter = memo(function MapFooter({
  basemap,
}: {
  basemap: Basemap;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {left, right, bottom} = useViewport().insets;
  const hasMap = canShowMap();
  const hasStreets = basemap.layer !== 'satellite' && basemap.tiles.length > 0;
  const small = {
    colour: colours.text,
    maxFontSizeMultiplier: 1.4,
    style: styles.credit,
  };
  return (
    <View style={[styles.footer, {left, right, bottom: bottom + liftOf()}]}>
      <ScaleBar />
      {!hasMap && <Text {...small}>{formatMessage(m.noKey)}</Text>}
      {hasMap && basemap.layer !== 'street' && (
        <Text {...small}>
          {formatMessage(m.imagery, {source: imagerySource(basemap)})}
        </Text>
      )}
      {hasMap && hasStreets && (
        <Text
          {...small}
          role="link"
          onPress={() => Linking.openURL(OSM_COPYRIGHT)}
          testID="map.attribution">
          {formatMessage(m.osm)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: 3,
    padding: space.s,
    // Room for the round buttons on the right.
    paddingRight: space.m + 3 * sizes.touch,
    pointerEvents: 'box-none',
  },
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: 4,
    backgroundColor: colours.ground,
    pointerEvents: 'none',
  },
  bar: {
    height: 7,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colours.text,
  },
  length: {fontSize: 12, lineHeight: 18},
  credit: {
    fontSize: 11,
    lineHeight: 16,
    paddingHorizontal: 6,
    borderRadius: 4,
    backgroundColor: colours.ground,
  },
});
