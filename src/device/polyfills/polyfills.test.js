jest.mock('expo-crypto', () => ({getRandomValues: bytes => bytes.fill(7)}));

it('supplies what Hermes lacks, which Node and browsers would hide', () => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    writable: true,
  });
  require('.');

  expect(new Intl.PluralRules('en-GB').select(1)).toBe('one');
  expect(new Intl.PluralRules('es-MX').select(1e6)).toBe('many');
  expect(new Intl.Locale('es-MX').region).toBe('MX');
  expect([...crypto.getRandomValues(new Uint8Array(2))]).toEqual([7, 7]);
});
