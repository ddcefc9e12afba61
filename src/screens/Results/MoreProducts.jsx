import {nextPageRequested} from '@huelark/core/search/slice';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import SectionNotice from './SectionNotice';
import Button from '../../components/Button';
import {spacing} from '../../theme/theme';

export default function MoreProducts({colorHex, pagingStatus}) {
  const dispatch = useDispatch();
  const requestNextPage = () => dispatch(nextPageRequested(colorHex));

  if (pagingStatus === 'failed') {
    return (
      <SectionNotice
        message="Check your connection, then try again."
        title="We couldn’t load more">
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
