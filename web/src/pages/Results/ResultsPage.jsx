import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {getEntryTitle} from '@huelark/core/history/selectors';
import {selectProfileById} from '@huelark/core/profiles/slice';
import {
  selectIsOffline,
  selectSearchErrorCode,
  selectSections,
} from '@huelark/core/search/selectors';
import {refreshRequested} from '@huelark/core/search/slice';
import {CloudOff, WifiOff} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import SearchResults from './SearchResults';
import useSearchFromLocation from './useSearchFromLocation';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import StateMessage from '../../components/StateMessage';
import usePageTitle from '../../navigation/usePageTitle';

export default function ResultsPage({colors}) {
  const dispatch = useDispatch();
  const search = useSearchFromLocation(colors);
  const sections = useSelector(selectSections);
  const errorCode = useSelector(selectSearchErrorCode);
  const isOffline = useSelector(selectIsOffline);
  const profile = useSelector(state =>
    selectProfileById(state, search?.sourceProfileId),
  );
  const title = getEntryTitle({search: {colors}, profile});
  usePageTitle(title);

  if (!search) {
    return null;
  }

  if (sections.every(section => section.status === 'failed')) {
    return (
      <StateMessage
        heading="h1"
        icon={CloudOff}
        isError
        message={getRequestErrorMessage(errorCode)}
        title="We couldn’t load products">
        <Button onClick={() => dispatch(refreshRequested())}>Retry</Button>
      </StateMessage>
    );
  }

  return (
    <>
      <h1 className="visually-hidden">{title}</h1>
      {isOffline && (
        <Notice icon={WifiOff} title="Offline.">
          These are your last results. They update when you’re back.
        </Notice>
      )}
      <SearchResults
        colors={search.colors}
        key={search.id}
        sections={sections}
      />
    </>
  );
}
