import Pipette from 'lucide-react-native/icons/pipette';
import {ScrollView, StyleSheet, View} from 'react-native';

import Button from '../../components/Button';
import PhotoSourceNotice from '../../components/PhotoSourceNotice';
import StateMessage from '../../components/StateMessage';
import {spacing} from '../../theme/theme';

/** The Photo tab before a photo is open. */
export default function PhotoPrompt({photoSource}) {
  const {errorCode, choosePhoto, openCamera} = photoSource;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {errorCode ? (
        <PhotoSourceNotice errorCode={errorCode} />
      ) : (
        <StateMessage
          icon={Pipette}
          message="Tap any point in a photo to shop its color. It stays on your phone."
          style={styles.message}
          title="Match something you own"
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Choose photo"
          onPress={choosePhoto}
          style={styles.button}
          variant="secondary"
        />
        <Button
          label="Take photo"
          onPress={openCamera}
          style={styles.button}
          variant="secondary"
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  message: {flexGrow: 0, paddingHorizontal: 0, paddingVertical: 0},
  buttons: {flexDirection: 'row', gap: spacing.xs},
  button: {flex: 1, paddingHorizontal: spacing.xs},
});
