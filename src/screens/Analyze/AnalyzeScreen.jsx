import {
  analysisReset,
  analysisRetried,
  analysisStarted,
  selectAnalysisJob,
} from '@huelark/core/analysis/slice';
import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {useNavigation} from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import AnalysisFailure from './AnalysisFailure';
import AnalysisForm from './AnalysisForm';
import AnalysisProgress from './AnalysisProgress';
import AnalysisResult from './AnalysisResult';
import FaceGuide from './FaceGuide';
import CameraView from '../../components/CameraView';
import IconButton from '../../components/IconButton';
import ModalHeader from '../../components/ModalHeader';
import OfflineBanner from '../../components/OfflineBanner';
import usePhotoSource from '../../components/usePhotoSource';
import {colors} from '../../theme/theme';

const RESULT_TITLES = {self: 'Your colors', friend: 'Their colors'};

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

  const isDone = job.status === 'done';

  return (
    <View style={styles.screen}>
      <ModalHeader
        action={
          isDone && (
            <IconButton
              icon={RotateCcw}
              label="Start over"
              onPress={resetAnalysis}
            />
          )
        }
        onClose={() => navigation.goBack()}
        title={isDone ? RESULT_TITLES[person.subject] : 'Analyze'}
      />
      {!isOnline && !isDone && (
        <OfflineBanner message="Analyze needs a connection." />
      )}
      {job.status === 'idle' && (
        <AnalysisForm
          isOnline={isOnline}
          onPersonChange={setPerson}
          person={person}
          photoSource={photoSource}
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
        />
      )}
      {isDone && <AnalysisResult job={job} person={person} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.surface, flex: 1},
});
