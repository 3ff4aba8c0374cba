import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {
  checkAddress,
  checkTileAddress,
} from '../../../device/preferences/addresses';
import {
  DEFAULT_SEARCH_URL,
  DEFAULT_TILE_URL,
  LAYERS,
} from '../../../device/preferences/preferences';
import {Choice} from '../../components/Choice';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {usePreferences} from '../../contexts/PreferencesContext';
import {offersImagery} from '../../map/adapters/adapter';
import {layerWords} from '../../map/controls/LayerButton';
import {AddressRow} from './AddressRow';

const m = defineMessages({
  map: {id: 'settings.map', defaultMessage: 'Map'},
  layer: {id: 'settings.layer', defaultMessage: 'Default layer'},
  needsAddress: {
    id: 'settings.layerNeedsAddress',
    defaultMessage:
      'The browser shows the street map until you give a satellite tile address below.',
  },
  addresses: {id: 'settings.addresses', defaultMessage: 'Addresses'},
  addressesNote: {
    id: 'settings.addressesNote',
    defaultMessage:
      'OpenStreetMap’s free services are for light use. For more, give the addresses of your own provider.',
  },
  street: {id: 'settings.streetTiles', defaultMessage: 'Street tiles'},
  satellite: {id: 'settings.satelliteTiles', defaultMessage: 'Satellite tiles'},
  search: {id: 'settings.search', defaultMessage: 'Place search'},
});

export function MapSettings(): ReactElement {
  const {formatMessage} = useIntl();
  const {defaultLayer, satelliteTileUrl, set} = usePreferences(all => all);
  return (
    <>
      <Section title={formatMessage(m.map)}>
        <Choice
          label={formatMessage(m.layer)}
          options={LAYERS.map(value => ({
            value,
            label: formatMessage(layerWords[value]),
          }))}
          value={defaultLayer}
          onChange={defaultLayer => set({defaultLayer})}
        />
        {defaultLayer !== 'street' && !offersImagery(satelliteTileUrl) && (
          <Notice message={formatMessage(m.needsAddress)} />
        )}
      </Section>
      <Section
        flush
        title={formatMessage(m.addresses)}
        note={formatMessage(m.addressesNote)}>
        <AddressRow
          title={formatMessage(m.street)}
          preference="tileUrl"
          usual={DEFAULT_TILE_URL}
          check={checkTileAddress}
        />
        <AddressRow
          title={formatMessage(m.satellite)}
          preference="satelliteTileUrl"
          usual=""
          check={checkTileAddress}
        />
        <AddressRow
          title={formatMessage(m.search)}
          preference="searchUrl"
          usual={DEFAULT_SEARCH_URL}
          check={checkAddress}
        />
      </Section>
    </>
  );
}
