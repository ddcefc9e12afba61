import {ImageOff, Pipette} from 'lucide-react';
import {useState} from 'react';

import PhotoSampler from './PhotoSampler';
import Notice from '../../components/Notice';
import PhotoSource from '../../components/PhotoSource';
import StateMessage from '../../components/StateMessage';
import {drawDownscaled} from '../../services/photos';

export default function PhotoTab({onPick}) {
  const [photo, setPhoto] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function loadPhoto({blob, uri}) {
    try {
      const canvas = await drawDownscaled(blob);
      const bitmap = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height);
      setPhoto({id: uri, bitmap});
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    } finally {
      URL.revokeObjectURL(uri);
    }
  }

  return (
    <PhotoSource onPhoto={loadPhoto}>
      {photo ? (
        <PhotoSampler bitmap={photo.bitmap} key={photo.id} onPick={onPick} />
      ) : (
        <StateMessage
          icon={Pipette}
          message="Pick any point in a photo to shop its color. The photo stays on this device."
          title="Match something you own"
        />
      )}
      {hasFailed && (
        <Notice icon={ImageOff} title="We couldn’t open that photo.">
          Choose a JPEG, PNG or WebP file.
        </Notice>
      )}
    </PhotoSource>
  );
}
