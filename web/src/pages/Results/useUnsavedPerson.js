import {selectAnalysisJob} from '@huelark/core/analysis/slice';
import {selectHasUnsavedResult} from '@huelark/core/analysis/thunks';
import {useSelector} from 'react-redux';

import useAnalysisPerson from '../../analysis/useAnalysisPerson';

/** Returns the `{subject, label}` of the unsaved analysis that `search` shops, or null. */
export default function useUnsavedPerson(search) {
  const [person] = useAnalysisPerson();
  const hasUnsavedResult = useSelector(selectHasUnsavedResult);
  const {id, result} = useSelector(selectAnalysisJob);
  // An adjustment keeps the job's id and changes its palette.
  const isResultShown =
    hasUnsavedResult &&
    search?.sourceProfileId === id &&
    search.colors.join() === result.palette.join();
  return isResultShown ? person : null;
}
