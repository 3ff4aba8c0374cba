import {planOf, rectangle} from '../../testing/sites';
import {analyse} from '../analyser';

test('an exit in the open is not narrowed by a wall that it stands in line with', () => {
  for (let x = 8; x < 24; x++) {
    const plan = planOf(
      {
        structures: [{rings: [rectangle(x + 8, 0, 4, 4)]}],
        barriers: [{line: [0, 9].map(y => [x, y]), thicknessM: 0.1}],
        exits: [x - 4.2, x + 4].map(at => ({at: [at, 0], widthM: 6})),
      },
      {origin: [10, 10]},
    );
    expect(analyse(plan).exits).toMatchObject([{widthM: 6}, {widthM: 6}]);
  }
});
