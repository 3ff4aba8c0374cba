/** Runs in the page. For a moment after a tap, its spot takes no other. */
async function untilUnshielded(points) {
  const isShielded = ({x, y}) =>
    document.elementFromPoint(x, y)?.dataset.testid === 'tapShield';
  while (points.some(isShielded)) await new Promise(requestAnimationFrame);
}

/** Runs in the page. The same, for a control that may still be sliding in. */
async function untilControlUnshielded(control) {
  for (;;) {
    const shield = document.querySelector('[data-testid="tapShield"]');
    if (!shield) return;
    const [a, b] = [shield, control].map(one => one.getBoundingClientRect());
    const x = (b.left + b.right) / 2;
    // Sheets slide up, so only a control above the shield is past it for good.
    if (x < a.left || x > a.right || (b.top + b.bottom) / 2 < a.top) return;
    await new Promise(requestAnimationFrame);
  }
}

/** Real touch input, through the DevTools protocol. Points are {x, y} in the page. */
async function touchScreen(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({x, y}, id) => ({x, y, id})),
    });
  const nextFrame = () =>
    page.evaluate(() => new Promise(requestAnimationFrame));
  const unshielded = points =>
    page.evaluate(
      untilUnshielded,
      points.map(({x, y}) => ({x, y})),
    );
  // Sent together, so that a slow machine cannot turn it into a long press.
  const strike = point =>
    Promise.all([send('touchStart', [point]), send('touchEnd', [])]);
  let fingers = [];

  const touch = {
    async down(...points) {
      fingers = points;
      await unshielded(points);
      await send('touchStart', points);
    },
    /** Moves each finger that is down to its point, in a straight line. */
    async move(points, steps = 6) {
      const [from, to] = [fingers, [points].flat()];
      for (let step = 1; step <= steps; step++) {
        fingers = from.map(({x, y}, i) => ({
          x: x + ((to[i].x - x) * step) / steps,
          y: y + ((to[i].y - y) * step) / steps,
        }));
        await send('touchMove', fingers);
      }
      await nextFrame();
    },
    async up() {
      await send('touchEnd', []);
      await nextFrame();
    },
    async tap(point) {
      await unshielded([point]);
      await strike(point);
      await nextFrame();
    },
    /** Playwright waits too, but scrolls about while it does. */
    unshielded: control => control.evaluate(untilControlUnshielded),
    /** A tap that waits for nothing, as the second of a double tap does. */
    strike,
    /** One finger, from the first point through each of the others. */
    async drag(first, ...rest) {
      await touch.down(first);
      for (const point of rest) await touch.move(point);
      await touch.up();
    },
    /** Two fingers either side of a point, from one distance apart to another. */
    async pinch({x, y}, fromApart, toApart) {
      const pair = apart => [
        {x: x - apart / 2, y},
        {x: x + apart / 2, y},
      ];
      await touch.down(...pair(fromApart));
      await touch.move(pair(toApart));
      await touch.up();
    },
  };
  return touch;
}

module.exports = {touchScreen};
