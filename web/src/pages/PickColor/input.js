const ARROW_DIRECTIONS = {
  ArrowLeft: {x: -1, y: 0},
  ArrowRight: {x: 1, y: 0},
  ArrowUp: {x: 0, y: -1},
  ArrowDown: {x: 0, y: 1},
};
const SHIFT_STEP_FACTOR = 10;

/** Returns a `keydown` handler that reports an arrow key as `{x, y}` steps; Shift takes ten. */
export function createArrowKeyHandler(onStep) {
  return event => {
    const direction = ARROW_DIRECTIONS[event.key];
    if (direction) {
      event.preventDefault();
      const factor = event.shiftKey ? SHIFT_STEP_FACTOR : 1;
      onStep({x: direction.x * factor, y: direction.y * factor});
    }
  };
}

/** Returns a pointer event's position in CSS pixels from the listening element's corner. */
export function getLocalPoint({currentTarget, clientX, clientY}) {
  const {left, top} = currentTarget.getBoundingClientRect();
  return {x: clientX - left, y: clientY - top};
}
