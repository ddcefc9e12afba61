import {clamp} from '@huelark/core/picker/clamp';
import {convertHsvToHex, HUE_STOPS} from '@huelark/core/picker/hsv';
import {
  applyWheelPoint,
  createWheelLayout,
  getRingPoint,
  getSquarePoint,
  getWheelRegion,
} from '@huelark/core/picker/wheelGeometry';
import {useRef} from 'react';

import styles from './ColorWheel.module.css';
import {createArrowKeyHandler, getLocalPoint} from './input';

// The wheel is laid out at one size and drawn in percentages, so that CSS can scale it.
const LAYOUT_SIZE = 400;
const LAYOUT = createWheelLayout(LAYOUT_SIZE);

const formatPercent = length => `${(100 * length) / LAYOUT_SIZE}%`;
const getPosition = ({x, y}) => ({
  left: formatPercent(x),
  top: formatPercent(y),
});

const RING_STYLE = {
  inset: formatPercent(
    LAYOUT.center - LAYOUT.ringRadius - LAYOUT.ringWidth / 2,
  ),
  background: `conic-gradient(${HUE_STOPS})`,
};
const RING_HOLE_STYLE = {
  inset: formatPercent(
    LAYOUT.center - LAYOUT.ringRadius + LAYOUT.ringWidth / 2,
  ),
};

function getLayoutPoint(event) {
  const {x, y} = getLocalPoint(event);
  const scale = LAYOUT_SIZE / event.currentTarget.clientWidth;
  return {x: x * scale, y: y * scale};
}

export default function ColorWheel({hsv, onChange}) {
  const regionRef = useRef(null);
  const {hue, saturation, brightness} = hsv;
  const hueHex = convertHsvToHex({hue, saturation: 100, brightness: 100});

  function continueDrag(event) {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      onChange(
        applyWheelPoint(hsv, regionRef.current, getLayoutPoint(event), LAYOUT),
      );
    }
  }

  function startDrag(event) {
    event.currentTarget.setPointerCapture(event.pointerId);
    regionRef.current = getWheelRegion(getLayoutPoint(event), LAYOUT);
    continueDrag(event);
  }

  const stepHue = ({x, y}) => onChange({hue: (hue + x - y + 360) % 360});
  const stepSquare = ({x, y}) =>
    onChange({
      saturation: clamp(saturation + x, 0, 100),
      brightness: clamp(brightness - y, 0, 100),
    });

  return (
    <div
      aria-label="Color wheel"
      className={styles.wheel}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      role="group">
      <div className={styles.ring} style={RING_STYLE} />
      <div className={styles.ringHole} style={RING_HOLE_STYLE} />
      <div
        className={styles.square}
        style={{
          inset: formatPercent(LAYOUT.squareOffset),
          backgroundColor: hueHex,
        }}
      />
      <div
        aria-label="Hue"
        aria-valuemax={360}
        aria-valuemin={0}
        aria-valuenow={Math.round(hue)}
        className={styles.hueThumb}
        onKeyDown={createArrowKeyHandler(stepHue)}
        role="slider"
        style={{...getPosition(getRingPoint(hsv, LAYOUT)), background: hueHex}}
        tabIndex={0}
      />
      <div
        aria-label="Shade"
        aria-valuenow={Math.round(saturation)}
        aria-valuetext={`Saturation ${Math.round(saturation)}%, brightness ${Math.round(brightness)}%`}
        className={styles.thumb}
        onKeyDown={createArrowKeyHandler(stepSquare)}
        role="slider"
        style={{
          ...getPosition(getSquarePoint(hsv, LAYOUT)),
          background: convertHsvToHex(hsv),
        }}
        tabIndex={0}
      />
    </div>
  );
}
