import {
  selectCanGoBack,
  selectCanGoForward,
} from '@huelark/core/history/selectors';
import {historyStepped} from '@huelark/core/history/slice';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ColorDots from './ColorDots';
import IconButton from '../../components/IconButton';

/** The row under the logo: the search's color dots, then back and forward. */
export default function SearchNavigation({
  colorHexes,
  activeIndex,
  onSelectColor,
}) {
  const dispatch = useDispatch();
  const canGoBack = useSelector(selectCanGoBack);
  const canGoForward = useSelector(selectCanGoForward);

  return (
    <View style={styles.bar}>
      <ColorDots
        activeIndex={activeIndex}
        colorHexes={colorHexes}
        onSelect={onSelectColor}
      />
      <IconButton
        disabled={!canGoBack}
        icon={ChevronLeft}
        label="Previous search"
        onPress={() => dispatch(historyStepped(-1))}
      />
      <IconButton
        disabled={!canGoForward}
        icon={ChevronRight}
        label="Next search"
        onPress={() => dispatch(historyStepped(1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The right padding puts the arrows under the last two toolbar icons.
  bar: {
    flexDirection: 'row',
    paddingBottom: 2,
    paddingRight: 6,
  },
});
