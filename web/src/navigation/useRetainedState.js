import {useState} from 'react';

const valuesByKey = new Map();

/** Makes the next page that uses `key` start from its initial value. */
export function clearRetainedState(key) {
  valuesByKey.delete(key);
}

/** State that outlives its page until the tab closes. It stays in memory, so it can hold a photo. */
export default function useRetainedState(key, initialValue) {
  const [value, setValue] = useState(valuesByKey.get(key) ?? initialValue);

  function retainValue(nextValue) {
    valuesByKey.set(key, nextValue);
    setValue(nextValue);
  }

  return [value, retainValue];
}
