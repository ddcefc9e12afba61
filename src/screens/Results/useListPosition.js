import {useEffect, useMemo, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

// A section becomes active once its heading is within this distance of the top.
const ACTIVE_SECTION_MARGIN = 120;

/**
 * Follows and moves the scroll position of the results list.
 *
 * A position is `{index, viewOffset, sectionIndex}`: the first visible row, the
 * distance scrolled into it, and the active section. Row heights are measured
 * again on each mount, so a row restores more exactly than an offset. Null is the top.
 */
export default function useListPosition({
  rows,
  queryKey,
  getInitialPosition,
  onPositionChange,
}) {
  const listRef = useRef(null);
  const shownQueryKeyRef = useRef(queryKey);
  const isAnimated = !useReducedMotion();
  const [restoredPosition] = useState(getInitialPosition);

  const headingIndexes = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'heading' ? index : [])),
    [rows],
  );

  // New filters mean new products, which are read from the top.
  useEffect(() => {
    if (shownQueryKeyRef.current !== queryKey) {
      shownQueryKeyRef.current = queryKey;
      listRef.current.scrollToTop({animated: false});
      onPositionChange(null);
    }
  }, [onPositionChange, queryKey]);

  function handleScroll({nativeEvent}) {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const list = listRef.current;
    const top = contentOffset.y - list.getFirstItemOffset();
    const getRowTop = rowIndex => list.getLayout(rowIndex)?.y ?? 0;

    // A short last section never reaches the top.
    const isAtEnd =
      top > 0 &&
      contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const passedHeadingCount = headingIndexes.filter(
      rowIndex => isAtEnd || getRowTop(rowIndex) <= top + ACTIVE_SECTION_MARGIN,
    ).length;
    const index = Math.max(0, list.getFirstVisibleIndex());

    onPositionChange({
      index,
      viewOffset: top - getRowTop(index),
      sectionIndex: Math.max(0, passedHeadingCount - 1),
    });
  }

  return {
    scrollToTop: () => listRef.current.scrollToTop({animated: isAnimated}),
    scrollToSection: sectionIndex =>
      listRef.current.scrollToIndex({
        index: headingIndexes[sectionIndex] ?? 0,
        animated: isAnimated,
      }),
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      ...(restoredPosition?.index < rows.length && {
        initialScrollIndex: restoredPosition.index,
        initialScrollIndexParams: {viewOffset: restoredPosition.viewOffset},
      }),
    },
  };
}
