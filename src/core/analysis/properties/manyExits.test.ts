import {updateRecord} from '../../plan/edits';
import {finish} from '../../steps';
import {fixturePlan} from '../../testing/fixturePlan';
import {createAnalyser} from '../analyser';
import {NOISE} from '../testing/siteTimes';

// Over forty gates, so that exits are lost in batches and the shares are cut to bear each loss.
const park = fixturePlan('large/park');
const analyser = createAnalyser();
const {site, zones} = finish(analyser.steps(park));

test('on a park of many gates, the permitted figures pass when typed in', () => {
  const typedIn = zones.reduce(
    (plan, {id, permittedTyped}) =>
      updateRecord(plan, 'zones', id, {population: permittedTyped}),
    park,
  );
  expect(site.permitted).toBeGreaterThan(site.population);
  expect(finish(analyser.checked(typedIn)).site).toMatchObject({
    evacuation: 'pass',
    worstExitLost: {evacuation: 'pass'},
  });
});

test('on a park of many gates, worst exit lost agrees with really closing it', () => {
  const {exitIds, tClearMin} = site.worstExitLost;
  const closed = exitIds.reduce(
    (plan, id) => updateRecord(plan, 'exits', id, {enabled: false}),
    park,
  );
  const reallyMin = finish(analyser.clearance(closed)).tClearMin;
  expect(tClearMin).toBeLessThan(reallyMin * NOISE);
  expect(tClearMin).toBeGreaterThan(reallyMin / NOISE);
});
