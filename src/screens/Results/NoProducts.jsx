import {listAlternativeColors} from '@huelark/core/color/scheme';
import {selectActiveCategory} from '@huelark/core/search/selectors';
import {chooseCategory} from '@huelark/core/search/thunks';
import SearchX from 'lucide-react-native/icons/search-x';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ColorLinks from './ColorLinks';
import SectionNotice from './SectionNotice';
import StateMessage from '../../components/StateMessage';
import TextButton from '../../components/TextButton';
import {spacing} from '../../theme/theme';

const TITLE = 'No products close to this color';
const MESSAGE = 'Try one of its related colors.';

export default function NoProducts({colorHex, isCompact, onShopColors}) {
  const dispatch = useDispatch();
  const activeCategory = useSelector(selectActiveCategory);
  const alternatives = listAlternativeColors(colorHex);

  if (isCompact) {
    return (
      <SectionNotice message={MESSAGE} title={TITLE}>
        <ColorLinks colorHexes={alternatives} onShopColors={onShopColors} />
      </SectionNotice>
    );
  }
  return (
    <StateMessage
      colorHexes={[alternatives[0], alternatives.at(-1), colorHex]}
      icon={SearchX}
      message={MESSAGE}
      title={TITLE}>
      <ColorLinks
        colorHexes={alternatives}
        onShopColors={onShopColors}
        style={styles.links}
      />
      {activeCategory && (
        <TextButton
          label="Search all categories"
          onPress={() => dispatch(chooseCategory(null))}
          style={styles.allCategories}
        />
      )}
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  links: {marginTop: spacing.lg},
  allCategories: {marginTop: spacing.sm},
});
