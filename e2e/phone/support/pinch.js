const MOVE_COUNT = 12;

function interpolateTouches(from, to, fraction) {
  const interpolate = key => from[key] + (to[key] - from[key]) * fraction;
  return [-1, 1].map((side, id) => ({
    id,
    x: interpolate('x') + (side * interpolate('span')) / 2,
    y: interpolate('y'),
  }));
}

/** Moves two fingers. `from` and `to` are their midpoint and distance: `{x, y, span}`. */
export async function performPinch(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});

  await sendTouch('touchStart', interpolateTouches(from, to, 0));
  for (let step = 1; step <= MOVE_COUNT; step += 1) {
    await sendTouch(
      'touchMove',
      interpolateTouches(from, to, step / MOVE_COUNT),
    );
  }
  await sendTouch('touchEnd', []);
  await session.detach();
}
