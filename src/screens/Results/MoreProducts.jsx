import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {nextPageRequested} from '@huelark/core/search/slice';
import {SEARCH_ERROR_TITLES} from '@huelark/core/search/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import SectionNotice from './SectionNotice';
import Button from '../../components/Button';
import {spacing} from '../../theme/theme';

export default function MoreProducts({colorHex, pagingStatus, errorCode}) {
  const dispatch = useDispatch();
  const requestNextPage = () => dispatch(nextPageRequested(colorHex));

  if (pagingStatus === 'failed') {
    return (
      <SectionNotice
        message={getRequestErrorMessage(errorCode)}
        title={SEARCH_ERROR_TITLES.page}>
        <Button label="Retry" onPress={requestNextPage} variant="secondary" />
      </SectionNotice>
    );
  }
  return (
    <Button
      icon={ChevronDown}
      isBusy={pagingStatus === 'loading'}
      label="More in this color"
      onPress={requestNextPage}
      style={styles.button}
      variant="secondary"
    />
  );
}

const styles = StyleSheet.create({
  button: {marginBottom: spacing.xl, marginHorizontal: spacing.md},
});
