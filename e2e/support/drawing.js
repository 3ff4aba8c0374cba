const {expect} = require('@playwright/test');

const {frameAt} = require('../../src/core/geometry/frame');
const {createViewport} = require('../../src/ui/map/viewport');
const {button} = require('./projects');

/** Where new projects open, and where most fixtures start. */
const HYDE_PARK = [-0.1657, 51.5073];

/**
 * Runs in the page. Waits until the camera and any sheet have been still for some frames.
 * It is read from React's own tree, as the `camera` prop of `GestureLayer`.
 */
async function restingCamera() {
  function read() {
    // The heat map lies over the editor, which stays in the page.
    const surface = [
      ...document.querySelectorAll('[data-testid="map.surface"]'),
    ].at(-1);
    if (!surface) return null;
    const key = Object.keys(surface).find(name => /^__reactFiber/.test(name));
    let fiber = surface[key];
    while (!fiber.memoizedProps.camera) fiber = fiber.return;
    const {viewport, moving} = fiber.memoizedProps.camera.store.getState();
    const {x, y} = surface.getBoundingClientRect();
    // One that is still sliding in could cover the place that is tapped next.
    const sheets = [...document.querySelectorAll('[role="region"]')].map(
      sheet => sheet.getBoundingClientRect().y,
    );
    return moving
      ? null
      : JSON.stringify({...viewport, corner: {x, y}, sheets});
  }

  let last;
  for (let still = 0; still < 5;) {
    await new Promise(requestAnimationFrame);
    // A sheet moves the map only after several passes of layout, which frames can overtake.
    await new Promise(resolve => requestIdleCallback(resolve, {timeout: 200}));
    const now = read();
    still = now && now === last ? still + 1 : 0;
    last = now;
  }
  return JSON.parse(last);
}

/** Runs in the page. Whether a finger there lands on the map, well clear of buttons. */
function isOpenMap({x, y}) {
  return [-16, 16].every(dx =>
    [-16, 16].every(dy =>
      document
        .elementsFromPoint(x + dx, y + dy)
        .find(({dataset}) => dataset.testid !== 'tapShield')
        ?.closest('[data-testid="map.surface"]'),
    ),
  );
}

/** Runs in the page. Playwright scrolls to a control unasked; a thumb has to. */
function watchTap() {
  const seen = (window.seenInTap = {});
  for (const type of ['scroll', 'click']) {
    window.addEventListener(type, () => (seen[type] = true), {
      capture: true,
      once: true,
    });
  }
}

/**
 * Works the editor by touch. A place is [x, y]: metres east and north of the
 * origin. `gestures` counts every tap, drag, pan, scroll and typed value.
 */
function siteOn(page, touch) {
  let frame = frameAt(HYDE_PARK);

  async function tapOn(control) {
    await touch.unshielded(control);
    await page.evaluate(watchTap);
    await control.tap();
    // `tap` returns when the finger has lifted, which can be before the click.
    await page.waitForFunction(() => window.seenInTap.click);
    const hasScrolled = await page.evaluate(() => window.seenInTap.scroll);
    site.gestures += hasScrolled ? 2 : 1;
  }

  const site = {
    gestures: 0,
    sheet: page.getByTestId('object-sheet'),
    setOrigin: position => (frame = frameAt(position)),
    /** A stored position, as a place. */
    placeOf: position => Object.values(frame.toPoint(position)),

    async view() {
      const camera = await page.evaluate(restingCamera);
      return {
        ...createViewport(camera, camera, camera.insets),
        corner: camera.corner,
      };
    },
    /** Where a place is in the page, once the map is still. */
    pointOf: async place => (await site.pointsOf([place]))[0],
    async pointsOf(places) {
      const {toScreen, corner} = await site.view();
      return places
        .map(([x, y]) => toScreen(frame.toPosition({x, y})))
        .map(({x, y}) => ({x: x + corner.x, y: y + corner.y}));
    },

    /** Pans with two fingers until the place is under the crosshair. */
    async centreOn(place) {
      for (;;) {
        const {focus, corner} = await site.view();
        const from = {x: focus.x + corner.x, y: focus.y + corner.y};
        const to = await site.pointOf(place);
        const [dx, dy] = [from.x - to.x, from.y - to.y];
        if (Math.hypot(dx, dy) < 0.5) return;
        const share = Math.min(1, 140 / Math.hypot(dx, dy));
        const fingers = along =>
          [-20, 20].map(side => ({
            x: from.x + side + dx * share * along,
            y: from.y + dy * share * along,
          }));
        await touch.down(...fingers(-0.5));
        await touch.move(fingers(0.5), 3);
        await touch.up();
        site.gestures++;
      }
    },
    /** Taps a place, after panning to it if it is covered or off the screen. */
    async tap(place) {
      if (!(await page.evaluate(isOpenMap, await site.pointOf(place)))) {
        await site.centreOn(place);
      }
      await touch.tap(await site.pointOf(place));
      site.gestures++;
    },
    async drag(...places) {
      await touch.drag(...(await site.pointsOf(places)));
      site.gestures++;
    },
    press: name => tapOn(button(page, name)),
    field: label =>
      page
        .getByRole('textbox', {name: label, exact: true})
        .filter({visible: true}),
    async type(label, value) {
      await tapOn(site.field(label));
      await site.field(label).fill(String(value));
    },
    /** Picks from the list of things under a finger, or answers a question. */
    answer: words =>
      tapOn(page.getByRole('dialog').getByText(words, {exact: true})),
    choose: name => tapOn(page.getByRole('radio', {name, exact: true})),
    async closeSheet() {
      if (!(await site.sheet.isVisible())) return;
      await site.press('Close');
      await expect(site.sheet).toBeHidden();
    },
    async tool(name) {
      await site.closeSheet();
      await site.press(name);
      await expect(page.getByTestId('editor.toolPanel')).toBeVisible();
    },
    /** From the editor to another screen, such as 'Heat map'. */
    async goTo(screen) {
      await site.press('Menu');
      await site.answer(screen);
    },

    /** Picks a tool and taps each place. */
    async taps(tool, ...places) {
      await site.tool(tool);
      for (const place of places) await site.tap(place);
    },
    /** Draws with any tool, and ends with the new object's sheet open. */
    async draw(tool, ...places) {
      await site.taps(tool, ...places);
      if (['Polygon', 'Barrier', 'Corridor'].includes(tool))
        await site.press('Finish');
      // Playwright would scroll it, to reach a field that is still sliding in.
      await expect(site.sheet).toBeInViewport({ratio: 0.98});
    },
    /** An exact rectangle, east and north from a corner. */
    async rectangle([x, y], width, length) {
      await site.draw('Rectangle', [x, y], [x + width, y + length]);
      await site.type('Width', width);
      await site.type('Length', length);
    },
    /** From a barrier's open sheet. */
    async cutGap(place, width) {
      await site.press('Cut a gap');
      await site.tap(place);
      await site.type('Gap width', width);
      await site.press('Cut');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
  return site;
}

module.exports = {siteOn};
