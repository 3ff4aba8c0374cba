const {expect} = require('@playwright/test');
const {Geodesic} = require('geographiclib-geodesic');

const {peekAtPlans, saved} = require('../support');

/** What storage holds of the one project. */
async function storedPlan(page) {
  await saved(page);
  return (await peekAtPlans(page))[0];
}

/** A zone's outline or a line, as stored: a ring ends with its first point. */
const lineOf = ({geometry: {type, coordinates}}) =>
  type === 'Polygon' ? coordinates[0] : coordinates;

/** By GeographicLib, which shares nothing with the app. */
const metres = (a, b) => Geodesic.WGS84.Inverse(a[1], a[0], b[1], b[0]).s12;

const sidesOf = object =>
  lineOf(object)
    .slice(1)
    .map((end, i) => metres(lineOf(object)[i], end));

/** Matches numbers, however nested, to 5 mm; or with 0 digits, to half a metre. */
const near = (value, digits = 2) =>
  Array.isArray(value)
    ? value.map(item => near(item, digits))
    : expect.closeTo(value, digits);

module.exports = {lineOf, metres, near, sidesOf, storedPlan};
