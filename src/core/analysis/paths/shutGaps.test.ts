import {pairs, planOf, rectangle} from '../../testing/sites';
import {analyse} from '../analyser';

test('a closed exit shuts both of two gaps that fan out from one post', () => {
  const zoneIds = ['zones0'];
  const {zones} = analyse(
    planOf({
      zones: [{rings: [rectangle(0, 5, 40, 20)], population: 800}],
      barriers: [
        {line: pairs('20.7,0 0,0 0,30 40,30 40,0 24,-2.4'), thicknessM: 0.1},
      ],
      // The gaps run from the fence's east end to its west end, and to this stall.
      structures: [{rings: [rectangle(18.4, 1.2, 4, 3)]}],
      exits: [
        {at: [22.35, -0.6], widthM: 2, enabled: false, zoneIds},
        {at: [36, -25], widthM: 6, zoneIds},
      ],
    }),
  );
  expect(zones[0].evacuation).toBe('cut-off');
});
