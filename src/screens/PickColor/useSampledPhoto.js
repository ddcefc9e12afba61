import {preparePhoto} from '@huelark/core/analysis/preparePhoto';
import {getCenterPixel, sampleColor} from '@huelark/core/picker/sampling';
import {useCallback, useState} from 'react';

import decodePhoto from './decodePhoto';
import {useServices} from '../../services/ServicesContext';

/**
 * Holds the open photo and its latest `sample`, `{pixel, colorHex}`, and passes
 * each sampled color to `onSample`. A new photo is sampled at its center.
 */
export default function useSampledPhoto(onSample) {
  const services = useServices();
  const [isLoading, setIsLoading] = useState(false);
  const [photo, setPhoto] = useState(null);
  const [sample, setSample] = useState(null);

  const samplePixel = useCallback(
    (bitmap, pixel) => {
      const colorHex = sampleColor(bitmap, pixel);
      setSample({pixel, colorHex});
      onSample(colorHex);
    },
    [onSample],
  );

  async function openPhoto(file) {
    setIsLoading(true);
    try {
      const decodedPhoto = await preparePhoto(services, file, decodePhoto);
      const {bitmap} = decodedPhoto;
      setPhoto(decodedPhoto);
      samplePixel(bitmap, getCenterPixel(bitmap));
    } finally {
      setIsLoading(false);
    }
  }

  return {isLoading, photo, sample, openPhoto, samplePixel};
}
