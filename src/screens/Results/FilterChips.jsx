import {
  selectActiveCategory,
  selectCategoryChips,
} from '@huelark/core/search/selectors';
import {chooseCategory} from '@huelark/core/search/thunks';
import {DEPARTMENTS} from '@huelark/core/settings/departments';
import {selectDepartment} from '@huelark/core/settings/slice';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';
// Unlike React Native's, this scroll view wins its touches from the history swipe.
import {ScrollView} from 'react-native-gesture-handler';
import {useDispatch, useSelector} from 'react-redux';

import Chip from '../../components/Chip';
import {colors, spacing} from '../../theme/theme';

export default function FilterChips({onDepartmentPress}) {
  const dispatch = useDispatch();
  const chips = useSelector(selectCategoryChips);
  const activeCategory = useSelector(selectActiveCategory);
  const department = useSelector(selectDepartment);
  const departmentName = DEPARTMENTS.find(
    ({slug}) => slug === department,
  )?.name;

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}>
      <Chip
        aria-label={`Shopping for: ${departmentName}`}
        isSelected={department !== 'everyone'}
        label={departmentName}
        onPress={onDepartmentPress}
        trailingIcon={ChevronDown}
      />
      {chips.length > 0 && (
        <>
          <View style={styles.divider} />
          {chips.map(({slug, name}) => (
            <Chip
              isSelected={slug === activeCategory}
              key={slug}
              label={name}
              onPress={() => dispatch(chooseCategory(slug))}
            />
          ))}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  divider: {backgroundColor: colors.controlBorder, height: 20, width: 1},
});
