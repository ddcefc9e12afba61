// A finger that drags never also taps, and never starts an image drag. This makes
// the mouse behave the same, so that it can swipe across product cards.
const MAX_CLICK_DISTANCE_PX = 10;

let pressEvent = null;

window.addEventListener('mousedown', event => (pressEvent = event), true);
window.addEventListener('dragstart', event => event.preventDefault());
window.addEventListener(
  'click',
  event => {
    // `detail` is 0 for a click made with the keyboard.
    const isDrag =
      event.detail > 0 &&
      pressEvent !== null &&
      Math.hypot(event.x - pressEvent.x, event.y - pressEvent.y) >
        MAX_CLICK_DISTANCE_PX;
    if (isDrag) {
      event.stopPropagation();
    }
  },
  true,
);
