import type {RefObject} from 'react';
import type {View} from 'react-native';

import type {CameraControl} from '../camera/cameraControl';
import type {TouchTracker} from './touchTracker';

/** Phones have no wheel and no hover; see the web twin. */
export const useMouse: (
  view: RefObject<View | null>,
  camera: CameraControl,
  tracker: TouchTracker,
) => void = () => {};
