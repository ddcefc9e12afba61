import Pipette from 'lucide-react-native/icons/pipette';
import {ScrollView, StyleSheet} from 'react-native';

import ModalFooter from '../../components/ModalFooter';
import PhotoButtons from '../../components/PhotoButtons';
import PhotoSourceNotice from '../../components/PhotoSourceNotice';
import StateMessage from '../../components/StateMessage';
import {spacing} from '../../theme/theme';

/** The Photo tab before a photo is open. */
export default function PhotoPrompt({photoSource}) {
  const {errorCode, choosePhoto, openCamera} = photoSource;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {errorCode && <PhotoSourceNotice errorCode={errorCode} />}
        <StateMessage
          icon={Pipette}
          message="Tap any point in a photo to shop its color. The photo stays on your phone."
          style={styles.message}
          title="Match something you own"
        />
      </ScrollView>
      <ModalFooter>
        <PhotoButtons onChoosePhoto={choosePhoto} onOpenCamera={openCamera} />
      </ModalFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.md},
  message: {paddingHorizontal: 0},
});
