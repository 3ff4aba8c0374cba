import type {NavigationContainerRef} from '@react-navigation/native';

import type {Routes} from './routes';

/**
 * Makes the browser's back button close a screen, rather than the app. Links to
 * screens would do that too, but could reopen a project that has been deleted.
 */
export function followBrowserBack(
  navigation: NavigationContainerRef<Routes>,
): void {
  const screenDepth = (): number => navigation.getRootState()?.index ?? 0;
  let entryDepth: number = history.state?.depth ?? 0;

  function addEntries(): void {
    while (entryDepth < screenDepth()) {
      history.pushState({depth: ++entryDepth}, '');
    }
  }

  navigation.addListener('state', addEntries);
  window.addEventListener('popstate', () => {
    const before = entryDepth;
    entryDepth = history.state?.depth ?? 0;
    if (entryDepth >= before) return;
    // The entry that was left belonged to a screen that had closed already.
    if (entryDepth >= screenDepth()) return history.back();
    navigation.goBack();
    // The screen may have stayed, to ask about unfinished work.
    addEntries();
  });
}
