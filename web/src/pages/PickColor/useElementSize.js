import {useCallback, useState} from 'react';

/** Returns an element's size, or null before it has one, and its ref callback. */
export default function useElementSize() {
  const [size, setSize] = useState(null);

  const observeElement = useCallback(element => {
    const observer = new ResizeObserver(([entry]) =>
      setSize(entry.contentRect),
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  return [size, observeElement];
}
