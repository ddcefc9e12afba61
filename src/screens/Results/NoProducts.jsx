import {listAlternativeColors} from '@huelark/core/color/scheme';
import {selectActiveCategory} from '@huelark/core/search/selectors';
import {NO_PRODUCTS_TEXT} from '@huelark/core/search/text';
import {chooseCategory} from '@huelark/core/search/thunks';
import SearchX from 'lucide-react-native/icons/search-x';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import ColorLinks from './ColorLinks';
import SectionNotice from './SectionNotice';
import StateMessage from '../../components/StateMessage';
import TextButton from '../../components/TextButton';
import {spacing} from '../../theme/theme';

export default function NoProducts({colorHex, isCompact, onShopColors}) {
  const dispatch = useDispatch();
  const activeCategory = useSelector(selectActiveCategory);
  const alternatives = listAlternativeColors(colorHex);

  if (isCompact) {
    return (
      <SectionNotice {...NO_PRODUCTS_TEXT}>
        <ColorLinks colorHexes={alternatives} onShopColors={onShopColors} />
      </SectionNotice>
    );
  }
  return (
    <StateMessage
      {...NO_PRODUCTS_TEXT}
      colorHexes={[alternatives[0], alternatives.at(-1), colorHex]}
      icon={SearchX}>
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
