import {getProfileLabel} from '@huelark/core/analysis/profileDraft';
import {getEntryTitle} from '@huelark/core/history/selectors';
import {selectProfileById} from '@huelark/core/profiles/slice';
import {selectIsOffline, selectSections} from '@huelark/core/search/selectors';
import {describeOfflineResults} from '@huelark/core/search/text';
import {useSelector} from 'react-redux';

import SearchResults from './SearchResults';
import useSearchFromLocation from './useSearchFromLocation';
import useUnsavedPerson from './useUnsavedPerson';
import OfflineBanner from '../../components/OfflineBanner';
import usePageTitle from '../../navigation/usePageTitle';

export default function ResultsPage({colors}) {
  const search = useSearchFromLocation(colors);
  const sections = useSelector(selectSections);
  const isOffline = useSelector(selectIsOffline);
  const savedProfile = useSelector(state =>
    selectProfileById(state, search?.sourceProfileId),
  );
  const unsavedPerson = useUnsavedPerson(search);
  const profile = unsavedPerson
    ? {label: getProfileLabel(unsavedPerson)}
    : savedProfile;
  const title = getEntryTitle({search: {colors}, profile});
  usePageTitle(title);

  if (!search) {
    return null;
  }

  return (
    <>
      {isOffline && (
        <OfflineBanner message={describeOfflineResults(sections)} />
      )}
      <SearchResults
        colors={search.colors}
        key={search.id}
        sections={sections}
        title={title}
        unsavedPerson={unsavedPerson}
      />
    </>
  );
}
