import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {selectSearchErrorCode} from '@huelark/core/search/selectors';
import {refreshRequested} from '@huelark/core/search/slice';
import {SEARCH_ERROR_TITLES} from '@huelark/core/search/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import SectionNotice from './SectionNotice';
import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';
import {drawingColors, spacing} from '../../theme/theme';

/** A failed request with nothing cached, for the search or (`isCompact`) one color. */
export default function SearchError({isCompact = false}) {
  const dispatch = useDispatch();
  const message = getRequestErrorMessage(useSelector(selectSearchErrorCode));
  const retrySearch = () => dispatch(refreshRequested());

  if (isCompact) {
    return (
      <SectionNotice message={message} title={SEARCH_ERROR_TITLES.section}>
        <Button label="Retry" onPress={retrySearch} variant="secondary" />
      </SectionNotice>
    );
  }
  return (
    <StateMessage
      actionLabel="Retry"
      colorHexes={drawingColors.muted}
      icon={CloudOff}
      message={message}
      onAction={retrySearch}
      style={styles.message}
      title={SEARCH_ERROR_TITLES.search}
    />
  );
}

const styles = StyleSheet.create({
  message: {marginTop: spacing.lg},
});
