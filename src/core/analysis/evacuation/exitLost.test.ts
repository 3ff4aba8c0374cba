import {pairs, planOf, rectangle} from '../../testing/sites';
import {analyse} from '../analyser';

const fence = line => ({line: pairs(line), thicknessM: 0.1});
const exit = (at, widthM) => ({at, widthM, zoneIds: ['zones0']});

describe('a lost gate narrows the gap beside it', () => {
  test('where it opened the end of a barrier', () => {
    const {site} = analyse(
      planOf({
        zones: [{rings: [rectangle(0, 0, 40, 40)], population: 1500}],
        barriers: [fence('39,0 0,0 0,40 40.2,40 40.2,-10')],
        exits: [exit([37, 0], 4), exit([20, -30], 8), exit([5, -30], 8)],
      }),
    );
    // 1,500 ÷ (1.15 × 82) = 15.9 min of queue, and a walk of about 65 m.
    expect(site.worstExitLost.exitId).toBe('exits0');
    expect(site.worstExitLost.tClearMin).toBeCloseTo(16.8, 1);
    expect(site).toMatchObject({evacuation: 'pass', verdict: 'fail'});
    expect(site.permitted).toBeLessThan(1.15 * 82 * 10);
  });

  test('where it opened a bend', () => {
    const {site} = analyse(
      planOf({
        zones: [{rings: [rectangle(-30, 12, 60, 30)], population: 1500}],
        barriers: [
          fence('-40,50 -40,10 -10,10 0,0 -10,-10'),
          fence('-40,50 40,50 40,10 1.3,10 1.3,-10'),
        ],
        exits: [exit([0, 0], 6), exit([0, -30], 8), exit([20, -30], 8)],
      }),
    );
    // 1,500 ÷ (1.18 × 82) = 15.5 min of queue, and a walk of about 63 m.
    expect(site.worstExitLost.tClearMin).toBeCloseTo(16.4, 1);
  });
});

test('with no table of exits needed, a loss that counts may trap nobody', () => {
  const plan = planOf({
    zones: [{rings: [rectangle(0, 0, 40, 40)], population: 3000}],
    barriers: [fence('0,0 40,0 40,40 0,40 0,0')],
    exits: [exit([20, 0], 6)],
  });
  const siteUnder = loseWorstExit =>
    analyse({
      ...plan,
      standard: {...plan.standard, exitsNeeded: [], loseWorstExit},
    }).site;
  expect(siteUnder(true)).toMatchObject({
    verdict: 'fail',
    permitted: 0,
    worstExitLost: {tClearMin: null, trapped: 3000},
  });
  expect(siteUnder(false).verdict).toBe('pass');
});
