import {analysisReset, analysisRetried} from '@huelark/core/analysis/slice';
import {describeAnalysisError} from '@huelark/core/analysis/text';
import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {CloudOff, ScanFace} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import Button from '../../components/Button';
import StateMessage from '../../components/StateMessage';

export default function AnalysisFailure({errorCode}) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {title, message, canRetry} = describeAnalysisError(errorCode);

  return (
    <StateMessage
      heading="h1"
      icon={canRetry ? CloudOff : ScanFace}
      isError
      message={message}
      title={title}>
      {canRetry && (
        <Button
          disabled={!isOnline}
          onClick={() => dispatch(analysisRetried())}>
          Retry
        </Button>
      )}
      <Button
        onClick={() => dispatch(analysisReset())}
        variant={canRetry ? 'secondary' : 'primary'}>
        Try another photo
      </Button>
    </StateMessage>
  );
}
