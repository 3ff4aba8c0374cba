import {renderHook} from '@testing-library/react-native';

import {fixturePlan} from '../../core/testing/fixturePlan';
import {useButForPopulation} from './useButForPopulation';

const [zone] = fixturePlan('capacity/rectangle').zones;

function after(next) {
  const {result, rerender} = renderHook(useButForPopulation, {
    initialProps: zone,
  });
  rerender(next);
  return result.current;
}

test('a typed population keeps the record', () => {
  expect(after({...zone, population: zone.population + 1})).toBe(zone);
});

test.each([
  ['a name', {...zone, name: 'Pit'}],
  ['a new key', {...zone, seats: 10}],
  ['a shape', {...zone, geometry: {...zone.geometry}}],
  ['another zone', {...zone, id: 'other'}],
  ['no selection', undefined],
])('%s replaces it', (_, next) => {
  expect(after(next)).toBe(next);
});
