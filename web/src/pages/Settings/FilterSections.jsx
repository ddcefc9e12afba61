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

import MissingOptions from './MissingOptions';
import Section from './Section';
import SwitchList from './SwitchList';
import useShowToast from '../../components/useShowToast';

/** The store and category filters. Stored options stay usable without the server. */
export default function FilterSections() {
  const dispatch = useDispatch();
  const retailers = useSelector(selectRetailerToggles);
  const categories = useSelector(selectCategoryToggles);
  const showToast = useShowToast();

  function dispatchToggle(toggleThunk, refusalMessage) {
    if (!dispatch(toggleThunk)) {
      showToast({message: refusalMessage});
    }
  }

  return (
    <>
      {retailers.length > 0 ? (
        <Section description={describeToggles(retailers)} title="Stores">
          <SwitchList
            onToggle={slug =>
              dispatchToggle(toggleRetailer(slug), LAST_RETAILER_MESSAGE)
            }
            toggles={retailers}
          />
        </Section>
      ) : (
        <Section title="Stores">
          <MissingOptions />
        </Section>
      )}
      {categories.length > 0 && (
        <Section description={describeToggles(categories)} title="Categories">
          <SwitchList
            onToggle={slug =>
              dispatchToggle(toggleCategory(slug), LAST_CATEGORY_MESSAGE)
            }
            toggles={categories}
          />
        </Section>
      )}
    </>
  );
}
