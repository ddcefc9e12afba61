import {useRef, useState} from 'react';

/**
 * Remembers the list position (see `useListPosition`) of each search until the
 * app closes. Only a change of the active section causes a render.
 */
export default function useSearchPositions(searchId) {
  const positionsRef = useRef(new Map());
  const [sectionIndexBySearchId, setSectionIndexBySearchId] = useState({});
  const activeSectionIndex = sectionIndexBySearchId[searchId] ?? 0;

  function savePosition(position) {
    positionsRef.current.set(searchId, position);
    if (position.sectionIndex !== activeSectionIndex) {
      setSectionIndexBySearchId(indexes => ({
        ...indexes,
        [searchId]: position.sectionIndex,
      }));
    }
  }

  return {
    activeSectionIndex,
    getPosition: () => positionsRef.current.get(searchId),
    savePosition,
  };
}
