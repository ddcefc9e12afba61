import {
  selectIsRefreshing,
  selectQueryKey,
  selectSections,
} from '@huelark/core/search/selectors';
import {nextPageRequested, refreshRequested} from '@huelark/core/search/slice';
import {FlashList} from '@shopify/flash-list';
import {useImperativeHandle, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {createRows} from './createRows';
import useImagePrefetch from './useImagePrefetch';
import useListPosition from './useListPosition';

// The next page is requested this many screen heights before the end.
const NEXT_PAGE_THRESHOLD = 2;
const VIEWABILITY_CONFIG = {minimumViewTime: 0};

const getRowKey = row => row.key;
const getRowType = row => row.type;

/** Every section of the current search. `ref` has `scrollToTop` and `scrollToSection`. */
export default function ResultsList({
  ref,
  header,
  renderRow,
  getInitialPosition,
  onPositionChange,
}) {
  const dispatch = useDispatch();
  const sections = useSelector(selectSections);
  const queryKey = useSelector(selectQueryKey);
  const isRefreshing = useSelector(selectIsRefreshing);
  const rows = useMemo(() => createRows(sections), [sections]);

  const prefetchImages = useImagePrefetch(rows);
  const {listProps, scrollToTop, scrollToSection} = useListPosition({
    rows,
    queryKey,
    getInitialPosition,
    onPositionChange,
  });
  useImperativeHandle(ref, () => ({scrollToTop, scrollToSection}));

  function requestNextPage() {
    const section = sections.at(-1);
    // A failed page waits for Retry or for the network, rather than looping.
    if (section?.hasMore && section.pagingStatus === 'idle') {
      dispatch(nextPageRequested(section.colorHex));
    }
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      getItemType={getRowType}
      keyExtractor={getRowKey}
      ListHeaderComponent={header}
      onEndReached={requestNextPage}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      onRefresh={() => dispatch(refreshRequested())}
      onViewableItemsChanged={prefetchImages}
      refreshing={isRefreshing}
      renderItem={renderRow}
      testID="results-list"
      viewabilityConfig={VIEWABILITY_CONFIG}
    />
  );
}
