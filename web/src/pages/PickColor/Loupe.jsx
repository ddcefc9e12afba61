import {
  getLoupeCenter,
  LOUPE_PIXEL_SIZE,
  LOUPE_RADIUS,
} from '@huelark/core/picker/loupe';
import {SAMPLE_SIZE, sampleColor} from '@huelark/core/picker/sampling';
import {useLayoutEffect, useRef} from 'react';

import styles from './Loupe.module.css';

const PIXEL_RADIUS = Math.floor(LOUPE_RADIUS / LOUPE_PIXEL_SIZE);
const PIXEL_COUNT = 2 * PIXEL_RADIUS + 1;

/** Marks `point` and magnifies the pixels around `pixel`, inside a ring of the sampled color. */
export default function Loupe({bitmap, pixel, point, layout}) {
  const canvasRef = useRef(null);
  const center = getLoupeCenter(point, layout);

  useLayoutEffect(() => {
    const context = canvasRef.current.getContext('2d');
    context.reset();
    context.putImageData(
      bitmap,
      PIXEL_RADIUS - pixel.x,
      PIXEL_RADIUS - pixel.y,
    );
  }, [bitmap, pixel]);

  return (
    <>
      <div className={styles.marker} style={{left: point.x, top: point.y}} />
      <div
        className={styles.loupe}
        style={{
          left: center.x,
          top: center.y,
          width: PIXEL_COUNT * LOUPE_PIXEL_SIZE,
          '--sample-color': sampleColor(bitmap, pixel),
          '--sample-size': `${SAMPLE_SIZE * LOUPE_PIXEL_SIZE}px`,
        }}>
        <canvas height={PIXEL_COUNT} ref={canvasRef} width={PIXEL_COUNT} />
      </div>
    </>
  );
}
