import {clamp} from '@huelark/core/picker/clamp';
import {
  createFittedViewport,
  getPixelSize,
  mapPixelToPoint,
  mapPointToPixel,
  MAX_ZOOM,
  transformViewport,
} from '@huelark/core/picker/viewport';
import {ZoomIn, ZoomOut} from 'lucide-react';
import {useCallback, useState} from 'react';

import {createArrowKeyHandler} from './input';
import Loupe from './Loupe';
import styles from './PhotoSampler.module.css';
import useElementSize from './useElementSize';
import usePhotoPointers from './usePhotoPointers';
import IconButton from '../../components/IconButton';

const ZOOM_STEP_FACTOR = 2;
const ORIGIN = {x: 0, y: 0};
const NO_TRANSFORM = {from: ORIGIN, to: ORIGIN, zoomFactor: 1};

/** Shows `bitmap`, an ImageData, and calls `onPick` with each newly picked pixel. */
export default function PhotoSampler({bitmap, pixel, isLoupeShown, onPick}) {
  const [viewSize, observeView] = useElementSize();
  const [zoomedViewport, setZoomedViewport] = useState(null);
  const drawBitmap = useCallback(
    canvas => {
      canvas?.getContext('2d').putImageData(bitmap, 0, 0);
    },
    [bitmap],
  );

  const layout = {
    imageWidth: bitmap.width,
    imageHeight: bitmap.height,
    viewWidth: viewSize?.width ?? 1,
    viewHeight: viewSize?.height ?? 1,
  };
  // Transforming by nothing fits the viewport to a view that has been resized.
  const viewport = transformViewport(
    zoomedViewport ?? createFittedViewport(layout),
    NO_TRANSFORM,
    layout,
  );
  const viewCenter = {x: layout.viewWidth / 2, y: layout.viewHeight / 2};

  function applyTransform(transform) {
    setZoomedViewport(previous =>
      transformViewport(previous ?? viewport, transform, layout),
    );
  }

  function centerPixel(targetPixel, zoomFactor) {
    applyTransform({
      from: mapPixelToPoint(targetPixel, viewport, layout),
      to: viewCenter,
      zoomFactor,
    });
  }

  function stepPixel({x, y}) {
    const nextPixel = {
      x: clamp(pixel.x + x, 0, bitmap.width - 1),
      y: clamp(pixel.y + y, 0, bitmap.height - 1),
    };
    onPick(nextPixel);
    centerPixel(nextPixel, 1);
  }

  const pointerHandlers = usePhotoPointers({
    onPick: point => onPick(mapPointToPixel(point, viewport, layout)),
    onTransform: applyTransform,
  });

  return (
    <>
      <div
        aria-label="Photo. Arrow keys move the picked point."
        className={styles.view}
        onKeyDown={createArrowKeyHandler(stepPixel)}
        ref={observeView}
        role="application"
        tabIndex={0}
        {...pointerHandlers}>
        <canvas
          className={styles.photo}
          height={bitmap.height}
          ref={drawBitmap}
          style={{
            left: viewport.x,
            top: viewport.y,
            width: bitmap.width * getPixelSize(viewport.zoom, layout),
          }}
          width={bitmap.width}
        />
        {isLoupeShown && (
          <Loupe
            bitmap={bitmap}
            layout={layout}
            pixel={pixel}
            point={mapPixelToPoint(pixel, viewport, layout)}
          />
        )}
      </div>
      <div className={styles.controls}>
        <p className={styles.touchHint}>
          Tap or drag to pick. Two fingers zoom and move.
        </p>
        <p className={styles.mouseHint}>
          Click or drag to pick. Hold Shift to move the photo.
        </p>
        <IconButton
          disabled={viewport.zoom === 1}
          label="Zoom out"
          onClick={() => centerPixel(pixel, 1 / ZOOM_STEP_FACTOR)}>
          <ZoomOut size={22} />
        </IconButton>
        <IconButton
          disabled={viewport.zoom === MAX_ZOOM}
          label="Zoom in"
          onClick={() => centerPixel(pixel, ZOOM_STEP_FACTOR)}>
          <ZoomIn size={22} />
        </IconButton>
      </div>
    </>
  );
}
