import {useFonts} from 'expo-font';
import {StatusBar} from 'expo-status-bar';
import {useState, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createPreferencesStore} from '../device/preferences/preferencesStore';
import {LanguageProvider} from './contexts/LanguageProvider';
import {PreferencesContext} from './contexts/PreferencesContext';
import {ProjectProvider} from './contexts/ProjectContext';
import {ServicesContext} from './contexts/ServicesContext';
import {useStartUp} from './hooks/useStartUp';
import {Navigator} from './navigation/Navigator';
import {SaveBanner} from './navigation/SaveBanner';
import {StartUpScreen} from './screens/StartUp';
import {fontFiles} from './theme';

export function App(): ReactNode {
  const [preferences] = useState(() => createPreferencesStore());
  const {services, error, retry} = useStartUp(preferences);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <KeyboardProvider>
          <PreferencesContext value={preferences}>
            <LanguageProvider>
              {services ? (
                <ServicesContext value={services}>
                  <SaveBanner />
                  {/* Under the banner, screens have no status bar to keep clear of. */}
                  <SafeAreaProvider>
                    <ProjectProvider>
                      <Navigator />
                    </ProjectProvider>
                  </SafeAreaProvider>
                </ServicesContext>
              ) : (
                <StartUpScreen error={error} onRetry={retry} />
              )}
            </LanguageProvider>
          </PreferencesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
