const MOVE_COUNT = 12;

/** Puts a finger on `start`, in page coordinates. The touch stays down until `release()`. */
export async function startTouch(page, start) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  let point = start;
  await sendTouch('touchStart', [point]);

  return {
    async moveBy({x = 0, y = 0}) {
      for (let step = 0; step < MOVE_COUNT; step += 1) {
        point = {x: point.x + x / MOVE_COUNT, y: point.y + y / MOVE_COUNT};
        await sendTouch('touchMove', [point]);
      }
    },
    async release() {
      await sendTouch('touchEnd', []);
      await session.detach();
    },
  };
}

export async function performDrag(page, start, distance) {
  const touch = await startTouch(page, start);
  await touch.moveBy(distance);
  await touch.release();
}

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Holds a finger on `locator` until `revealedLocator` appears. */
export async function longPress(locator, revealedLocator) {
  const touch = await startTouch(locator.page(), await getCenter(locator));
  await revealedLocator.waitFor();
  await touch.release();
}
