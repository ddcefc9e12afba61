import {Image} from 'expo-image';
import {useRef} from 'react';

// About two screens of products.
const PREFETCH_ROW_COUNT = 6;

/** Returns an `onViewableItemsChanged` that downloads the images just below the screen. */
export default function useImagePrefetch(rows) {
  const requestedUrlsRef = useRef(new Set());

  return ({viewableItems}) => {
    const startIndex = (viewableItems.at(-1)?.index ?? 0) + 1;
    const urls = rows
      .slice(startIndex, startIndex + PREFETCH_ROW_COUNT)
      .flatMap(row => row.products ?? [])
      .map(product => product.imageUrl)
      .filter(url => !requestedUrlsRef.current.has(url));

    if (urls.length > 0) {
      urls.forEach(url => requestedUrlsRef.current.add(url));
      // A disk-only prefetch does not decode full-size images into memory.
      Image.prefetch(urls, 'disk');
    }
  };
}
