import {useCallback, useState} from 'react';

const valuesByKey = new Map();

/** State that outlives its page until the tab closes. It stays in memory, so it can hold a photo. */
export default function useRetainedState(key, initialValue) {
  const [value, setValue] = useState(valuesByKey.get(key) ?? initialValue);

  const retainValue = useCallback(
    nextValue => {
      valuesByKey.set(key, nextValue);
      setValue(nextValue);
    },
    [key],
  );

  return [value, retainValue];
}
