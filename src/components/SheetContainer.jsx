import {StyleSheet, View} from 'react-native';

/** `aria-modal` hides only its siblings from VoiceOver, so it wraps the whole sheet. */
export default function SheetContainer({children}) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'box-none'},
});
