import {analysisReset, selectAnalysisJob} from '@huelark/core/analysis/slice';
import {selectIsAnalysisSaved} from '@huelark/core/analysis/thunks';
import {TOOL_TEXT} from '@huelark/core/search/text';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';

import AnalysisFailure from './AnalysisFailure';
import AnalysisForm from './AnalysisForm';
import AnalysisProgress from './AnalysisProgress';
import AnalysisResult from './AnalysisResult';
import useFocusRecovery from '../../navigation/useFocusRecovery';
import usePageTitle from '../../navigation/usePageTitle';
import useRetainedState, {
  clearRetainedState,
} from '../../navigation/useRetainedState';
import useUnloadWarning from '../../navigation/useUnloadWarning';

const PERSON_KEY = 'analysisPerson';
const DEFAULT_PERSON = {subject: 'self', label: ''};

const selectHasUnsavedResult = state =>
  selectAnalysisJob(state).status === 'done' && !selectIsAnalysisSaved(state);

export default function AnalyzePage() {
  const store = useStore();
  const job = useSelector(selectAnalysisJob);
  const [person, setPerson] = useRetainedState(PERSON_KEY, DEFAULT_PERSON);
  usePageTitle(TOOL_TEXT.analyze.title);
  useFocusRecovery(job.status);
  useUnloadWarning(useSelector(selectHasUnsavedResult));

  // Leaving cancels the upload and releases the photo. An unsaved result stays for a return.
  useEffect(
    () => () => {
      if (!selectHasUnsavedResult(store.getState())) {
        store.dispatch(analysisReset());
        clearRetainedState(PERSON_KEY);
      }
    },
    [store],
  );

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
