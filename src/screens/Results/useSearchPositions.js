import {selectQueryKey} from '@huelark/core/search/selectors';
import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';

/**
 * Remembers the list position (see `useListPosition`) of each search until the
 * app closes. Only a change of the active section causes a render.
 */
export default function useSearchPositions(searchId) {
  // Under other filters the same search has other rows, and so another position.
  const key = `${searchId}/${useSelector(selectQueryKey)}`;
  const positionsRef = useRef(new Map());
  const [sectionIndexByKey, setSectionIndexByKey] = useState({});
  const activeSectionIndex = sectionIndexByKey[key] ?? 0;

  function savePosition(position) {
    positionsRef.current.set(key, position);
    const sectionIndex = position?.sectionIndex ?? 0;
    if (sectionIndex !== activeSectionIndex) {
      setSectionIndexByKey(indexes => ({...indexes, [key]: sectionIndex}));
    }
  }

  return {
    activeSectionIndex,
    getPosition: () => positionsRef.current.get(key),
    savePosition,
  };
}
