import {
  filterOptionsRequested,
  selectFilterOptionsStatus,
} from '@huelark/core/settings/filterOptionsSlice';
import {
  selectCategoryToggles,
  selectRetailerToggles,
} from '@huelark/core/settings/selectors';
import {toggleCategory, toggleRetailer} from '@huelark/core/settings/thunks';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useDispatch, useSelector} from 'react-redux';

import CategoryChips from './CategoryChips';
import RetailerList from './RetailerList';
import RetailerListSkeleton from './RetailerListSkeleton';
import Section from './Section';
import Notice from '../../components/Notice';
import useShowToast from '../../components/useShowToast';

function describeToggles(toggles) {
  const enabledCount = toggles.filter(toggle => toggle.isEnabled).length;
  return `Searching ${enabledCount} of ${toggles.length}`;
}

/** The store and category filters. Stored options stay usable without the server. */
export default function FilterSections({isOnline}) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const status = useSelector(selectFilterOptionsStatus);
  const retailers = useSelector(selectRetailerToggles);
  const categories = useSelector(selectCategoryToggles);

  function handleRetailerToggle(slug) {
    if (!dispatch(toggleRetailer(slug))) {
      showToast('Keep at least one store on.');
    }
  }

  function handleCategoryToggle(slug) {
    if (!dispatch(toggleCategory(slug))) {
      showToast('Keep at least one category on.');
    }
  }

  function renderMissingRetailers() {
    if (status === 'ready') {
      return (
        <Notice
          icon={Store}
          message="They appear here as soon as they join Huelark."
          title="No stores yet"
        />
      );
    }
    if (!isOnline) {
      return (
        <Notice
          icon={WifiOff}
          message="They load as soon as you’re back online."
          title="Stores and categories need a connection"
        />
      );
    }
    if (status === 'failed') {
      return (
        <Notice
          actionLabel="Retry"
          icon={CloudOff}
          message="Huelark isn’t answering right now."
          onAction={() => dispatch(filterOptionsRequested())}
          title="We couldn’t load stores and categories"
        />
      );
    }
    return <RetailerListSkeleton />;
  }

  return (
    <>
      {retailers.length > 0 ? (
        <Section description={describeToggles(retailers)} title="Stores">
          <RetailerList onToggle={handleRetailerToggle} toggles={retailers} />
        </Section>
      ) : (
        <Section title="Stores">{renderMissingRetailers()}</Section>
      )}
      {categories.length > 0 && (
        <Section description={describeToggles(categories)} title="Categories">
          <CategoryChips onToggle={handleCategoryToggle} toggles={categories} />
        </Section>
      )}
    </>
  );
}
