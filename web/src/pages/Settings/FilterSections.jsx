import {
  filterOptionsRequested,
  selectFilterOptionsStatus,
} from '@huelark/core/settings/filterOptionsSlice';
import {
  selectCategoryToggles,
  selectRetailerToggles,
} from '@huelark/core/settings/selectors';
import {toggleCategory, toggleRetailer} from '@huelark/core/settings/thunks';
import {CloudOff} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import Section from './Section';
import SwitchList from './SwitchList';
import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';
import useShowToast from '../../components/useShowToast';

export default function FilterSections() {
  const dispatch = useDispatch();
  const status = useSelector(selectFilterOptionsStatus);
  const retailers = useSelector(selectRetailerToggles);
  const categories = useSelector(selectCategoryToggles);
  const showToast = useShowToast();
  const isLoading = status === 'loading' && categories.length === 0;

  function dispatchToggle(toggleThunk, refusalMessage) {
    if (!dispatch(toggleThunk)) {
      showToast({message: refusalMessage});
    }
  }

  if (status === 'failed' && categories.length === 0) {
    return (
      <StateMessage
        icon={CloudOff}
        isError
        message="Check your connection and try again."
        title="We couldn’t load the stores">
        <Button
          onClick={() => dispatch(filterOptionsRequested())}
          variant="secondary">
          Retry
        </Button>
      </StateMessage>
    );
  }

  return (
    <>
      <Section
        description="Results come from the stores that are on."
        title="Stores">
        <SwitchList
          isLoading={isLoading}
          onToggle={slug =>
            dispatchToggle(toggleRetailer(slug), 'Keep at least one store on.')
          }
          toggles={retailers}
        />
      </Section>
      <Section
        description="Turn off what you never shop for."
        title="Categories">
        <SwitchList
          isLoading={isLoading}
          onToggle={slug =>
            dispatchToggle(
              toggleCategory(slug),
              'Keep at least one category on.',
            )
          }
          toggles={categories}
        />
      </Section>
    </>
  );
}
