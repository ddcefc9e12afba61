import {analysisReset, selectAnalysisJob} from '@huelark/core/analysis/slice';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import AnalysisFailure from './AnalysisFailure';
import AnalysisForm from './AnalysisForm';
import AnalysisProgress from './AnalysisProgress';
import AnalysisResult from './AnalysisResult';
import usePageTitle from '../../navigation/usePageTitle';

export default function AnalyzePage() {
  const dispatch = useDispatch();
  const job = useSelector(selectAnalysisJob);
  const [person, setPerson] = useState({subject: 'self', label: ''});
  usePageTitle('Find my colors');

  useEffect(() => () => dispatch(analysisReset()), [dispatch]);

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
