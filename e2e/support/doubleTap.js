/**
 * Taps twice on one spot, `gapMs` apart by the page's own clock, which the test
 * holds: a slow machine cannot stretch the gap. Call `page.clock.install()` first.
 */
async function doubleTap(page, touch, target, gapMs) {
  if ('tap' in target) await target.tap({trial: true});
  // Longer than any sheet takes to settle, or any earlier tap is remembered.
  const now = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(now + 60_000);
  const box = 'tap' in target && (await target.boundingBox());
  const spot = box
    ? {x: box.x + box.width / 2, y: box.y + box.height / 2}
    : target;

  await touch.strike(spot);
  for (let ms = 0; ms < gapMs; ms += 50) {
    // Lets the browser lay out what the page has drawn so far.
    await page.waitForTimeout(30);
    await page.clock.runFor(50);
  }
  await touch.strike({x: spot.x + 3, y: spot.y - 2});
  await page.waitForTimeout(30);
  await page.clock.resume();
}

module.exports = {doubleTap};
