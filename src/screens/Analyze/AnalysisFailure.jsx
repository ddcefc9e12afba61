import {describeAnalysisError} from '@huelark/core/analysis/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import {ScrollView, StyleSheet} from 'react-native';

import Button from '../../components/Button';
import ModalFooter from '../../components/ModalFooter';
import StateMessage from '../../components/StateMessage';
import useAnnouncement from '../../components/useAnnouncement';
import {drawingColors} from '../../theme/theme';

export default function AnalysisFailure({
  errorCode,
  isOnline,
  onRetry,
  onReset,
  photoButtons,
}) {
  const {title, message, canRetry} = describeAnalysisError(errorCode);
  useAnnouncement(message);

  return (
    <>
      <ScrollView
        accessibilityLiveRegion="polite"
        contentContainerStyle={styles.content}>
        <StateMessage
          colorHexes={drawingColors.muted}
          icon={canRetry ? CloudOff : ScanFace}
          message={message}
          title={title}
        />
      </ScrollView>
      <ModalFooter>
        {canRetry ? (
          <>
            <Button disabled={!isOnline} label="Retry" onPress={onRetry} />
            <Button
              label="Try another photo"
              onPress={onReset}
              variant="secondary"
            />
          </>
        ) : (
          photoButtons
        )}
      </ModalFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
