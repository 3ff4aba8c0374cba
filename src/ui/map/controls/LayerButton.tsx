import {useState, type ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {LAYERS} from '../../../device/preferences/preferences';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {usePreferences} from '../../contexts/PreferencesContext';
import {offersImagery, type Layer} from '../adapters/adapter';
import {canShowMap} from '../adapters/MapAdapter';

const m = defineMessages({
  title: {id: 'map.layer', defaultMessage: 'Map layer'},
  needsAddress: {
    id: 'map.layerNeedsAddress',
    defaultMessage: 'Needs a satellite tile address in Settings',
  },
});

export const layerWords = defineMessages({
  street: {id: 'layer.street', defaultMessage: 'Street'},
  satellite: {id: 'layer.satellite', defaultMessage: 'Satellite'},
  hybrid: {id: 'layer.hybrid', defaultMessage: 'Hybrid'},
});

/** Picks the layer for every map. The choice is kept as the default. */
export function LayerButton(): ReactNode {
  const {formatMessage} = useIntl();
  const {defaultLayer, satelliteTileUrl, set} = usePreferences(
    preferences => preferences,
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!canShowMap()) return null;

  const isOffered = (layer: Layer): boolean =>
    layer === 'street' || offersImagery(satelliteTileUrl);
  const shown = isOffered(defaultLayer) ? defaultLayer : 'street';
  return (
    <>
      <IconButton
        floating
        icon="layers"
        label={formatMessage(m.title)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        flush
        visible={isOpen}
        title={formatMessage(m.title)}
        onClose={() => setIsOpen(false)}>
        {LAYERS.map(layer => (
          <ListRow
            key={layer}
            compact
            title={formatMessage(layerWords[layer])}
            subtitle={
              isOffered(layer) ? undefined : formatMessage(m.needsAddress)
            }
            selected={layer === shown}
            disabled={!isOffered(layer)}
            onPress={() => {
              set({defaultLayer: layer});
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
