import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {IntlProvider} from 'react-intl';
import {createStore, useStore} from 'zustand';

import {createPreferencesStore} from '../../device/preferences/preferencesStore';
import {PreferencesContext} from '../contexts/PreferencesContext';
import {RiskThresholdFields} from '../screens/Settings/RiskThresholdFields';
import {useNotices} from './notices';
import {NumberField} from './NumberField';

beforeEach(() => jest.useFakeTimers());

function start(value, props, settle = typed => typed) {
  const store = createStore(() => ({value}));
  const preferences = createStore(() => ({units: 'metric'}));
  const keys = new Set();
  function Field() {
    return (
      <NumberField
        label="Field"
        value={useStore(store).value}
        onChange={(next, {mergeKey}) => {
          keys.add(mergeKey);
          store.setState({value: settle(next)});
        }}
        {...props}
      />
    );
  }
  render(
    <IntlProvider locale="en">
      <PreferencesContext value={preferences}>
        <Field />
      </PreferencesContext>
    </IntlProvider>,
  );
  const input = () => screen.getByLabelText('Field');
  return {
    store,
    preferences,
    keys,
    saved: () => store.getState().value,
    text: () => input().props.value,
    blur: () => act(async () => fireEvent(input(), 'blur')),
    pause: () => act(async () => jest.runOnlyPendingTimers()),
    async type(text) {
      for (let end = 0; end <= text.length; end++) {
        await act(async () =>
          fireEvent.changeText(input(), text.slice(0, end)),
        );
      }
    },
  };
}

const population = {quantity: 'people', rule: 'population'};

test('a typed number is saved as one step, with no message on the way', async () => {
  const field = start(40, population);
  await field.type('1,500');
  await field.pause();
  expect(field.saved()).toBe(1500);
  expect(field.text()).toBe('1,500');
  expect(field.keys.size).toBe(1);
  expect(screen.queryByRole('alert')).toBeNull();

  await field.blur();
  await field.type('7');
  expect(field.keys.size).toBe(2);
});

test.each(['1,5', '1.500', '12x', '20000000', ''])(
  'refusing "%s" leaves the old value, and the text with its message',
  async text => {
    const field = start(40, population);
    await field.type(text);
    expect(field.saved()).toBe(40);
    await field.blur();
    await field.pause();
    expect(field.saved()).toBe(40);
    expect(field.text()).toBe(text);
    expect(screen.getByRole('alert')).toBeTruthy();
  },
);

test.each([
  [
    '1.500',
    {},
    ['“Field” was not changed. Enter a whole number, such as 1500'],
  ],
  ['1500', {}, []],
  ['1.500', {onValidity() {}}, []],
])(
  'closing on "%s" says so only if an edit is lost',
  async (text, props, said) => {
    useNotices.setState({notices: []});
    await start(40, {...population, ...props}).type(text);
    screen.unmount();
    expect(useNotices.getState().notices.map(({message}) => message)).toEqual(
      said,
    );
  },
);

test('an undo replaces the text and its message', async () => {
  const field = start(40, population);
  await field.type('x');
  await field.pause();
  act(() => field.store.setState({value: 25}));
  expect(field.text()).toBe('25');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a value that comes back changed does not disturb the typing', async () => {
  const field = start(0, {quantity: 'angle'}, angle => (angle + 360) % 360);
  await field.type('-45');
  expect(field.text()).toBe('-45');
  await field.blur();
  expect(field.text()).toBe('315');
});

test('other units, or retyping a round figure as shown, change no stored value', async () => {
  const field = start(2, {quantity: 'length', rule: 'widthM'});
  act(() => field.preferences.setState({units: 'imperial'}));
  expect(field.text()).toBe('6.56');
  await field.type('6.56');
  await field.blur();
  expect(field.saved()).toBe(2);
  await field.type('10');
  expect(field.saved()).toBe(3.048);
});

test.each(['20', '20.00'])(
  'typing %s over a rounded side saves it',
  async text => {
    const field = start(19.9963, {quantity: 'length', rule: 'widthM'});
    expect(field.text()).toBe('20.00');
    await field.type(text);
    await field.blur();
    expect(field.saved()).toBe(20);
    expect(field.text()).toBe('20');
  },
);

test('a length is typed in another unit, and then shown in its own', async () => {
  const field = start(2, {quantity: 'length', rule: 'widthM'});
  await field.type('150 cm');
  await field.blur();
  expect(field.saved()).toBe(1.5);
  expect(field.text()).toBe('1.5');
});

test.each([[[4, 4.5, 6]], [[6, 7, 8]]])(
  'thresholds %j are all saved when typed from the top',
  async wanted => {
    const preferences = createPreferencesStore();
    preferences.getState().set({riskThresholds: [2, 3.5, 5]});
    render(
      <IntlProvider locale="en">
        <PreferencesContext value={preferences}>
          <RiskThresholdFields />
        </PreferencesContext>
      </IntlProvider>,
    );
    const labels = ['Moderate from', 'High above', 'Critical above'];
    for (const [i, label] of labels.entries()) {
      const input = screen.getByLabelText(label);
      await act(async () => fireEvent.changeText(input, String(wanted[i])));
      await act(async () => fireEvent(input, 'blur'));
      await act(async () => jest.runOnlyPendingTimers());
      if (i === 0) expect(screen.getByRole('alert')).toBeTruthy();
    }
    await act(async () => jest.runOnlyPendingTimers());
    expect(preferences.getState().riskThresholds).toEqual(wanted);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);
