import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';
import {ScreenStackItem} from 'react-native-screens';

import {ImportScreen} from '.';
import {files} from '../../../device/files/files';

jest.mock('../../../device/files/files', () => ({
  files: {pick: jest.fn(async () => null)},
}));
jest.mock('../../components/Icon', () => ({Icon: () => null}));

const Stack = createNativeStackNavigator();

test('the picker opens once, when the phone has slid the screen in', async () => {
  render(
    <IntlProvider locale="en">
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Import" component={ImportScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </IntlProvider>,
  );
  await screen.findByText('Bring in a plan', {}, {timeout: 60_000});
  expect(files.pick).not.toHaveBeenCalled();

  const {onAppear} = screen.UNSAFE_getByType(ScreenStackItem).props;
  await act(async () => onAppear());
  // The screen appears again when the picker closes.
  await act(async () => onAppear());
  expect(files.pick).toHaveBeenCalledTimes(1);
});
