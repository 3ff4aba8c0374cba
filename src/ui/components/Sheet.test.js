import {fireEvent, render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';
import {Modal, Platform, TextInput} from 'react-native';

import {Sheet} from './Sheet';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: ({children}) => children,
}));
jest.mock('./Icon', () => ({Icon: () => null}));

test('on Android, a field takes the focus only once its window shows', () => {
  render(
    <IntlProvider locale="en">
      <Sheet title="Rename" onClose={() => {}}>
        <TextInput autoFocus aria-label="Name" />
      </Sheet>
    </IntlProvider>,
  );
  expect(screen.queryAllByLabelText('Name')).toHaveLength(
    Platform.OS === 'android' ? 0 : 1,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(screen.getByLabelText('Name').props.autoFocus).toBe(true);
});
