import type {Ref} from 'react';
import type {View} from 'react-native';

/** Only a browser flings what does not scroll. */
export const noFling: Ref<View> = null;
