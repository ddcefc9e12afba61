import {useCallback, useState} from 'react';

/** Returns an element's last non-zero size, or null before it has one, and its ref callback. */
export default function useElementSize() {
  const [size, setSize] = useState(null);

  const observeElement = useCallback(element => {
    const observer = new ResizeObserver(
      ([
        {
          contentRect: {width, height},
        },
      ]) => {
        if (width > 0) {
          setSize({width, height});
        }
      },
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return [size, observeElement];
}
