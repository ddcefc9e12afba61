import {getCenterPixel, sampleColor} from '@huelark/core/picker/sampling';
import {ImageOff, Pipette} from 'lucide-react';
import {useState} from 'react';

import PhotoSampler from './PhotoSampler';
import Notice from '../../components/Notice';
import PhotoSource from '../../components/PhotoSource';
import StateMessage from '../../components/StateMessage';
import {drawDownscaled} from '../../services/photos';

/** `photo` is `{id, bitmap, pixel}`, or null until one is open. */
export default function PhotoTab({photo, colorHex, onPhotoChange, onPick}) {
  const [hasFailed, setHasFailed] = useState(false);

  function samplePhoto(nextPhoto) {
    onPhotoChange(nextPhoto);
    onPick(sampleColor(nextPhoto.bitmap, nextPhoto.pixel));
  }

  async function loadPhoto({blob, uri}) {
    try {
      const canvas = await drawDownscaled(blob);
      const bitmap = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height);
      samplePhoto({id: uri, bitmap, pixel: getCenterPixel(bitmap)});
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    } finally {
      URL.revokeObjectURL(uri);
    }
  }

  return (
    <PhotoSource
      chooseVariant={photo ? 'secondary' : 'primary'}
      onPhoto={loadPhoto}>
      {photo ? (
        <PhotoSampler
          bitmap={photo.bitmap}
          isLoupeShown={sampleColor(photo.bitmap, photo.pixel) === colorHex}
          key={photo.id}
          onPick={pixel => samplePhoto({...photo, pixel})}
          pixel={photo.pixel}
        />
      ) : (
        <StateMessage
          icon={Pipette}
          message="Pick any point in a photo to shop its color. The photo stays on this device."
          title="Match something you own"
        />
      )}
      {hasFailed && (
        <Notice
          icon={ImageOff}
          message="Choose a JPEG, PNG or WebP file."
          title="We couldn’t open that photo"
        />
      )}
    </PhotoSource>
  );
}
