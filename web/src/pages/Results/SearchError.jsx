import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {selectSearchErrorCode} from '@huelark/core/search/selectors';
import {refreshRequested} from '@huelark/core/search/slice';
import {SEARCH_ERROR_TITLES} from '@huelark/core/search/text';
import {CloudOff} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import StateMessage from '../../components/StateMessage';

/** A failed request with nothing cached, for the search or (`isCompact`) one color. */
export default function SearchError({isCompact = false}) {
  const dispatch = useDispatch();
  const message = getRequestErrorMessage(useSelector(selectSearchErrorCode));
  const retrySearch = () => dispatch(refreshRequested());

  return isCompact ? (
    <Notice
      icon={CloudOff}
      message={message}
      title={SEARCH_ERROR_TITLES.section}>
      <Button onClick={retrySearch} variant="text">
        Retry
      </Button>
    </Notice>
  ) : (
    <StateMessage
      icon={CloudOff}
      isError
      message={message}
      title={SEARCH_ERROR_TITLES.search}>
      <Button onClick={retrySearch}>Retry</Button>
    </StateMessage>
  );
}
