// Draws the app's icons into assets/: a crowd in a fenced field, leaving by its gate.
const path = require('node:path');

const {chromium} = require('@playwright/test');

const {launchOptions} = require('../e2e/support/browser');

const DARK_BLUE = '#050F77';
const FENCE = 'M 80 39 L 76 20 L 24 25 L 18 78 L 74 81 L 79 62';

const person = (x, y, colour) =>
  `<circle cx="${x}" cy="${y}" r="4.6" fill="${colour}"/>`;
const crowd = [
  ...[36, 51, 66].map(y => person(35, y + 1, '#CCE0FF')),
  ...[36, 51, 66].map(y => person(49, y, '#CCE0FF')),
  ...[43.5, 58].map(y => person(62, y, '#CCE0FF')),
  person(80, 50.5, '#F2C230'),
];

function icon({scale, ground, corner = 0}) {
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${FENCE} Z" fill="#0066FF"/>
      <path d="${FENCE}" fill="none" stroke="#FFFFFF" stroke-width="5"
        stroke-linecap="round" stroke-linejoin="round"/>
      ${crowd.join('')}
    </g>
  </svg>`;
}

const ICONS = {
  'icon.png': {size: 1024, scale: 0.95, ground: DARK_BLUE},
  // Android crops this one to any shape, and keeps only the middle two thirds.
  'adaptive-icon.png': {size: 1024, scale: 0.68, ground: 'none'},
  'favicon.png': {size: 96, scale: 1.15, ground: DARK_BLUE, corner: 20},
};

async function main() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const [name, {size, ...look}] of Object.entries(ICONS)) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(icon(look));
    const file = path.join(__dirname, '../assets', name);
    await page.screenshot({path: file, omitBackground: true});
  }
  await browser.close();
}

main();
