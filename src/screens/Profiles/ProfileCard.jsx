import {describeProfile} from '@huelark/core/profiles/text';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import DeleteBackdrop from './DeleteBackdrop';
import RenameField from './RenameField';
import AppText from '../../components/AppText';
import ColorStrip from '../../components/ColorStrip';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme/theme';

const DELETE_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

function renderDeleteBackdrop() {
  return <DeleteBackdrop />;
}

export default function ProfileCard({profile, onShop, onRename, onDelete}) {
  const [isRenaming, setIsRenaming] = useState(false);
  const details = describeProfile(profile);
  const strip = (
    <ColorStrip colorHexes={profile.palette} style={styles.strip} />
  );

  function finishRenaming(text) {
    setIsRenaming(false);
    onRename(text);
  }

  return (
    <Swipeable
      childrenContainerStyle={styles.card}
      containerStyle={styles.container}
      enabled={!isRenaming}
      onSwipeableOpen={onDelete}
      overshootRight={false}
      renderRightActions={renderDeleteBackdrop}
      rightThreshold={DELETE_DISTANCE}>
      {isRenaming ? (
        <>
          {strip}
          <RenameField initialText={profile.label} onFinish={finishRenaming} />
        </>
      ) : (
        <>
          <Touchable
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            accessibilityHint="Shops these colors"
            aria-label={`${profile.label}, ${details}`}
            onAccessibilityAction={onDelete}
            onPress={onShop}>
            {strip}
            <View style={styles.text}>
              <AppText numberOfLines={2} variant="price">
                {profile.label}
              </AppText>
              <AppText variant="footnote">{details}</AppText>
            </View>
          </Touchable>
          <IconButton
            color={colors.textSecondary}
            icon={Pencil}
            label={`Rename ${profile.label}`}
            onPress={() => setIsRenaming(true)}
            style={styles.renameButton}
          />
        </>
      )}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: {borderRadius: radii.sheet, marginTop: spacing.sm},
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  strip: {height: 72, marginHorizontal: spacing.xs, marginTop: spacing.xs},
  text: {
    padding: spacing.sm,
    paddingRight: sizes.touchTarget + spacing.xs,
  },
  renameButton: {bottom: 10, position: 'absolute', right: spacing.xxs},
});
