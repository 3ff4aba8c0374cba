import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {CompareScreen} from '../screens/Compare';
import {EditorScreen} from '../screens/Editor';
import {EvacuationScreen} from '../screens/Evacuation';
import {ExportScreen} from '../screens/Export';
import {FindingsScreen} from '../screens/Findings';
import {HeatMapScreen} from '../screens/HeatMap';
import {ImportScreen} from '../screens/Import';
import {ObjectsScreen} from '../screens/Objects';
import {ProjectListScreen} from '../screens/ProjectList';
import {ResultsScreen} from '../screens/Results';
import {ScenariosScreen} from '../screens/Scenarios';
import {SettingsScreen} from '../screens/Settings';
import {StandardScreen} from '../screens/Standard';
import {noteRearrangement} from '../taps/lastTap';
import {TapShield} from '../taps/TapShield';
import {colours, fonts, typography} from '../theme';
import {followBrowserBack} from './followBrowserBack';
import type {Routes} from './routes';
import {ScreenFrame} from './ScreenFrame';
import {screenTitles} from './screenTitles';
import {useChangeNotices} from './useChangeNotices';

const Stack = createNativeStackNavigator<Routes>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.blue,
    background: colours.ground,
    card: colours.ground,
    text: colours.text,
    border: colours.hairline,
  },
};

export function Navigator(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigationContainerRef<Routes>();
  useChangeNotices(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onStateChange={noteRearrangement}
      onReady={() => followBrowserBack(navigation)}>
      <TapShield>
        <Stack.Navigator
          screenLayout={({route, children}) => (
            <ScreenFrame name={route.name}>{children}</ScreenFrame>
          )}
          screenOptions={({route}) => ({
            title: formatMessage(screenTitles[route.name]),
            headerTintColor: colours.text,
            headerBackButtonDisplayMode: 'minimal',
            headerTitleStyle: {
              fontFamily: fonts.bold,
              fontSize: typography.title.fontSize,
              fontWeight: 'normal',
            },
          })}>
          <Stack.Screen name="ProjectList" component={ProjectListScreen} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            // A swipe from the edge pans the map.
            options={{headerShown: false, gestureEnabled: false}}
          />
          <Stack.Screen name="Objects" component={ObjectsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Standard" component={StandardScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Evacuation" component={EvacuationScreen} />
          <Stack.Screen name="HeatMap" component={HeatMapScreen} />
          <Stack.Screen name="Findings" component={FindingsScreen} />
          <Stack.Screen name="Scenarios" component={ScenariosScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
        </Stack.Navigator>
      </TapShield>
    </NavigationContainer>
  );
}
