import {measurePinch} from '@huelark/core/picker/viewport';
import {useRef} from 'react';

import {getLocalPoint} from './input';

/**
 * Returns pointer handlers: one pointer picks, one with Shift pans, and two zoom and pan.
 * `onTransform` takes `{from, to, zoomFactor}`.
 */
export default function usePhotoPointers({onPick, onTransform}) {
  const pointsRef = useRef(new Map());
  // Fingers lift one at a time after a pinch, and the last must not pick.
  const hasTransformedRef = useRef(false);

  function startPointer(event) {
    const points = pointsRef.current;
    event.currentTarget.setPointerCapture(event.pointerId);
    points.set(event.pointerId, getLocalPoint(event));
    hasTransformedRef.current = points.size > 1 || event.shiftKey;
  }

  function movePointer(event) {
    const points = pointsRef.current;
    if (!points.has(event.pointerId)) {
      return;
    }
    const previousPoints = [...points.values()];
    const point = getLocalPoint(event);
    points.set(event.pointerId, point);

    if (points.size > 1) {
      onTransform(measurePinch(previousPoints, [...points.values()]));
    } else if (hasTransformedRef.current) {
      onTransform({from: previousPoints[0], to: point, zoomFactor: 1});
    } else {
      onPick(point);
    }
  }

  function endPointer(event) {
    const wasActive = pointsRef.current.delete(event.pointerId);
    if (wasActive && event.type === 'pointerup' && !hasTransformedRef.current) {
      onPick(getLocalPoint(event));
    }
  }

  return {
    onPointerDown: startPointer,
    onPointerMove: movePointer,
    onPointerUp: endPointer,
    onPointerCancel: endPointer,
  };
}
