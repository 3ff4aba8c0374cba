import {analyse} from '../analyser';
import {checkRoutes} from './checkRoutes';
import {planFrom} from './sketch';

/** What is wrong with the routes, given this many times the site's time. Null without a time. */
export function faultsOf(sketch, more) {
  const {site, origin, routes} = analyse(planFrom(sketch));
  if (site.tClearMin === null) return null;
  const minutes = site.tClearMin * more;
  const slower = routes.map(route => ({
    ...route,
    flowPpm: route.people / (minutes - route.walkMin),
  }));
  return checkRoutes(sketch, {origin, routes: slower}, () => minutes);
}
