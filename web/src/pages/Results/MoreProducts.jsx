import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {nextPageRequested} from '@huelark/core/search/slice';
import {SEARCH_ERROR_TITLES} from '@huelark/core/search/text';
import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';

import styles from './MoreProducts.module.css';
import Button from '../../components/Button';

// The next page is requested one and a half screens before the end.
const PRELOAD_MARGIN = '0px 0px 150% 0px';

const LABELS = {
  idle: 'More in this color',
  loading: 'Loading more…',
  failed: 'Retry',
};

export default function MoreProducts({
  section: {colorHex, pagingStatus, pagingErrorCode},
  loadsOnScroll,
}) {
  const dispatch = useDispatch();
  const containerRef = useRef(null);

  useEffect(() => {
    if (!loadsOnScroll || pagingStatus !== 'idle') {
      return undefined;
    }
    const observer = new IntersectionObserver(
      ([entry]) =>
        entry.isIntersecting && dispatch(nextPageRequested(colorHex)),
      {rootMargin: PRELOAD_MARGIN},
    );
    observer.observe(containerRef.current);
    return () => observer.disconnect();
  }, [colorHex, dispatch, loadsOnScroll, pagingStatus]);

  return (
    <div className={styles.more} ref={containerRef}>
      {pagingStatus === 'failed' && (
        <div role="alert">
          <h3>{SEARCH_ERROR_TITLES.page}</h3>
          <p className="secondary">{getRequestErrorMessage(pagingErrorCode)}</p>
        </div>
      )}
      <Button
        onClick={() => dispatch(nextPageRequested(colorHex))}
        variant="secondary">
        {LABELS[pagingStatus]}
      </Button>
    </div>
  );
}
