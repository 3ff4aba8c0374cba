import type {NavigationContainerRef} from '@react-navigation/native';

import type {Routes} from './routes';

/** On a phone, the navigator handles the back button itself. */
export function followBrowserBack(_: NavigationContainerRef<Routes>): void {}
