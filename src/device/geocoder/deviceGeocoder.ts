import Constants from 'expo-constants';
import {Platform} from 'react-native';

import type {Geocoder, GeocoderSettings} from './geocoder';
import {createNominatimGeocoder} from './nominatim';

/** Names this build to the service, as its policy asks. */
function userAgent(): string | undefined {
  if (Platform.OS === 'web') return undefined;
  const {version, ios, android} = Constants.expoConfig ?? {};
  const appId =
    Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  return `CrowdCapacity/${version} (${appId})`;
}

export function createDeviceGeocoder(
  settings: () => GeocoderSettings,
): Geocoder {
  return createNominatimGeocoder({settings, userAgent: userAgent()});
}
