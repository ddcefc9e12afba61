import {analysisReset, selectAnalysisJob} from '@huelark/core/analysis/slice';
import {selectHasUnsavedResult} from '@huelark/core/analysis/thunks';
import {TOOL_TEXT} from '@huelark/core/search/text';
import {useEffect, useLayoutEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import AnalysisFailure from './AnalysisFailure';
import AnalysisForm from './AnalysisForm';
import AnalysisProgress from './AnalysisProgress';
import AnalysisResult from './AnalysisResult';
import useAnalysisPerson, {
  DEFAULT_PERSON,
} from '../../analysis/useAnalysisPerson';
import useFocusRecovery from '../../navigation/useFocusRecovery';
import usePageTitle from '../../navigation/usePageTitle';
import useUnloadWarning from '../../navigation/useUnloadWarning';

export default function AnalyzePage() {
  const store = useStore();
  const job = useSelector(selectAnalysisJob);
  const [person, setPerson] = useAnalysisPerson();
  usePageTitle(TOOL_TEXT.analyze.title);
  useFocusRecovery(job.status);
  useUnloadWarning(useSelector(selectHasUnsavedResult));

  // Only an unsaved result stays between visits, and Results can save it in the meantime.
  // The reset on leaving also cancels the upload and releases the photo.
  useLayoutEffect(() => {
    function resetUnlessUnsaved() {
      if (!selectHasUnsavedResult(store.getState())) {
        store.dispatch(analysisReset());
        setPerson(DEFAULT_PERSON);
      }
    }
    resetUnlessUnsaved();
    return resetUnlessUnsaved;
  }, [setPerson, store]);

  useEffect(() => {
    if (job.status !== 'idle') {
      window.scrollTo(0, 0);
    }
  }, [job.status]);

  switch (job.status) {
    case 'idle':
      return <AnalysisForm onPersonChange={setPerson} person={person} />;
    case 'done':
      return <AnalysisResult person={person} result={job.result} />;
    case 'failed':
      return <AnalysisFailure errorCode={job.errorCode} />;
    default:
      return <AnalysisProgress job={job} />;
  }
}
