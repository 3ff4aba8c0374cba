import {useEffect, useState, type ReactElement, type RefObject} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {AppState} from 'react-native';

import {
  findMyPosition,
  isLocationRefused,
} from '../../../device/location/location';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {colours} from '../../theme';
import type {PlanMapHandle} from '../types';

const m = defineMessages({
  title: {id: 'map.myLocation', defaultMessage: 'My location'},
  refused: {
    id: 'map.locationRefused',
    defaultMessage:
      'Location permission was refused. To use My location, allow it in your device’s settings.',
  },
  unavailable: {
    id: 'map.locationUnavailable',
    defaultMessage:
      'Your location could not be found. Check that location is on, and try again outdoors.',
  },
});

const SITE_ZOOM = 18;

export function MyLocationButton({
  map,
}: {
  map: RefObject<PlanMapHandle | null>;
}): ReactElement {
  const {formatMessage} = useIntl();
  const [isHidden, setIsHidden] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [notice, setNotice] = useState<'refused' | 'unavailable' | null>(null);

  // The user may have left to allow it.
  useEffect(() => {
    if (!isHidden) return;
    const listener = AppState.addEventListener('change', async state => {
      if (state === 'active')
        setIsHidden(await isLocationRefused().catch(() => true));
    });
    return () => listener.remove();
  }, [isHidden]);

  async function locate(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    const found = await findMyPosition();
    setIsBusy(false);
    if (typeof found === 'string') {
      setIsHidden(found === 'refused');
      setNotice(found);
    } else {
      map.current?.moveTo(
        found,
        Math.max(SITE_ZOOM, map.current.viewport()?.zoom ?? 0),
      );
    }
  }

  return (
    <>
      {!isHidden && (
        <IconButton
          floating
          icon={isBusy ? 'location-searching' : 'my-location'}
          colour={isBusy ? colours.blue : colours.text}
          label={formatMessage(m.title)}
          onPress={locate}
        />
      )}
      {notice && (
        <Sheet title={formatMessage(m.title)} onClose={() => setNotice(null)}>
          <Text role="alert">{formatMessage(m[notice])}</Text>
        </Sheet>
      )}
    </>
  );
}
