import {
  selectCategoryToggles,
  selectRetailerToggles,
} from '@huelark/core/settings/selectors';
import {
  describeToggles,
  LAST_CATEGORY_MESSAGE,
  LAST_RETAILER_MESSAGE,
} from '@huelark/core/settings/text';
import {toggleCategory, toggleRetailer} from '@huelark/core/settings/thunks';
import {useDispatch, useSelector} from 'react-redux';

import CategoryChips from './CategoryChips';
import MissingOptions from './MissingOptions';
import RetailerList from './RetailerList';
import Section from './Section';
import useShowToast from '../../components/useShowToast';

/** The store and category filters. Stored options stay usable without the server. */
export default function FilterSections({isOnline}) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const retailers = useSelector(selectRetailerToggles);
  const categories = useSelector(selectCategoryToggles);

  function handleRetailerToggle(slug) {
    if (!dispatch(toggleRetailer(slug))) {
      showToast(LAST_RETAILER_MESSAGE);
    }
  }

  function handleCategoryToggle(slug) {
    if (!dispatch(toggleCategory(slug))) {
      showToast(LAST_CATEGORY_MESSAGE);
    }
  }

  return (
    <>
      {retailers.length > 0 ? (
        <Section description={describeToggles(retailers)} title="Stores">
          <RetailerList onToggle={handleRetailerToggle} toggles={retailers} />
        </Section>
      ) : (
        <Section title="Stores">
          <MissingOptions isOnline={isOnline} />
        </Section>
      )}
      {categories.length > 0 && (
        <Section description={describeToggles(categories)} title="Categories">
          <CategoryChips onToggle={handleCategoryToggle} toggles={categories} />
        </Section>
      )}
    </>
  );
}
