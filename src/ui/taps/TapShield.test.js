import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';

import {Button} from '../components/Button';
import {SheetHeader} from '../components/SheetHeader';
import {forgetTap} from './lastTap';
import {TapShield} from './TapShield';

jest.mock('expo-font', () => ({isLoaded: () => true}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(forgetTap));

const inShield = children => (
  <IntlProvider locale="en">
    <TapShield>{children}</TapShield>
  </IntlProvider>
);

/** A tap, in the order in which React Native reports it. No label is the map. */
function tap(label, pageX = 100) {
  const host = screen.getByTestId('tapShield.host').props;
  const event = {nativeEvent: {pageX, pageY: 100}};
  let isTaken;
  act(() => void (isTaken = host.onStartShouldSetResponderCapture(event)));
  if (!isTaken && label) fireEvent.press(screen.getByLabelText(label));
  else if (!isTaken) host.onStartShouldSetResponder(event);
  act(() => host.onTouchEndCapture(event));
}

const wait = ms => act(() => jest.advanceTimersByTime(ms));

it('takes a double tap as one, but not a later tap or one elsewhere', () => {
  const onPress = jest.fn();
  render(inShield(<Button label="Export" onPress={onPress} />));
  tap('Export');
  wait(400);
  tap('Export', 110);
  expect(onPress).toHaveBeenCalledTimes(1);
  wait(100);
  tap('Export');
  tap('Export', 150);
  expect(onPress).toHaveBeenCalledTimes(3);
});

it('lets a repeatable button repeat, until a sheet takes its place', () => {
  const onPress = jest.fn();
  render(inShield(<Button repeatable label="Add point" onPress={onPress} />));
  tap('Add point');
  tap('Add point');
  expect(onPress).toHaveBeenCalledTimes(2);
  expect(screen.queryByTestId('tapShield')).toBeNull();

  const onClose = jest.fn();
  screen.rerender(inShield(<SheetHeader title="Exit 1" onClose={onClose} />));
  tap('Close');
  expect(onClose).not.toHaveBeenCalled();
});

it('leaves taps on the map alone, unless one brings up a button', () => {
  render(inShield(null));
  tap();
  expect(screen.queryByTestId('tapShield')).toBeNull();
  screen.rerender(
    inShield(<Button label="Remove corner" onPress={() => {}} />),
  );
  expect(screen.getByTestId('tapShield')).toHaveStyle({left: 100, top: 100});
});
