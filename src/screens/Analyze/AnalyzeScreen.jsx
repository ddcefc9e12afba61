import {
  analysisReset,
  analysisRetried,
  analysisStarted,
  selectAnalysisJob,
} from '@huelark/core/analysis/slice';
import {OFFLINE_MESSAGE} from '@huelark/core/analysis/text';
import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import AnalysisFailure from './AnalysisFailure';
import AnalysisForm from './AnalysisForm';
import AnalysisProgress from './AnalysisProgress';
import AnalysisResult from './AnalysisResult';
import FaceGuide from './FaceGuide';
import CameraView from '../../components/CameraView';
import ModalHeader from '../../components/ModalHeader';
import OfflineBanner from '../../components/OfflineBanner';
import PhotoButtons from '../../components/PhotoButtons';
import usePhotoSource from '../../components/usePhotoSource';

const CAMERA_LABELS = {self: 'Take selfie', friend: 'Take photo'};

export default function AnalyzeScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const job = useSelector(selectAnalysisJob);
  const isOnline = useSelector(selectIsOnline);
  const [person, setPerson] = useState({subject: 'self', label: ''});
  const photoSource = usePhotoSource(photo => dispatch(analysisStarted(photo)));
  const resetAnalysis = () => dispatch(analysisReset());

  // Leaving the screen cancels the upload and releases the photo.
  useEffect(
    () => () => {
      dispatch(analysisReset());
    },
    [dispatch],
  );

  if (photoSource.isCameraOpen) {
    return (
      <CameraView
        {...photoSource.cameraProps}
        hint="Fill the oval, facing the light"
        initialFacing={person.subject === 'self' ? 'front' : 'back'}>
        <FaceGuide />
      </CameraView>
    );
  }

  if (job.status === 'done') {
    return <AnalysisResult job={job} person={person} />;
  }

  // After a refused photo, the reset returns to the form, which shows any permission notice.
  function requestPhoto(openSource) {
    resetAnalysis();
    openSource();
  }

  const photoButtons = (
    <PhotoButtons
      cameraLabel={CAMERA_LABELS[person.subject]}
      disabled={!isOnline}
      onChoosePhoto={() => requestPhoto(photoSource.choosePhoto)}
      onOpenCamera={() => requestPhoto(photoSource.openCamera)}
    />
  );

  return (
    <>
      <ModalHeader onClose={navigation.goBack} title="Analyze" />
      {!isOnline && <OfflineBanner message={OFFLINE_MESSAGE} />}
      {job.status === 'idle' && (
        <AnalysisForm
          onPersonChange={setPerson}
          person={person}
          photoButtons={photoButtons}
          photoErrorCode={photoSource.errorCode}
        />
      )}
      {(job.status === 'uploading' || job.status === 'analyzing') && (
        <AnalysisProgress job={job} onCancel={resetAnalysis} />
      )}
      {job.status === 'failed' && (
        <AnalysisFailure
          errorCode={job.errorCode}
          isOnline={isOnline}
          onReset={resetAnalysis}
          onRetry={() => dispatch(analysisRetried())}
          photoButtons={photoButtons}
        />
      )}
    </>
  );
}
