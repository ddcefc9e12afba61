import {getTextColor} from '@huelark/core/color/contrast';
import {createShareUrl} from '@huelark/core/links/shareLink';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ColorStrip from '../../components/ColorStrip';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import SheetAction from '../../components/SheetAction';
import Swatch from '../../components/Swatch';
import useShareLink from '../../components/useShareLink';
import useShowToast from '../../components/useShowToast';
import {useConfig} from '../../services/ConfigContext';
import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme/theme';

/** The dot beside the logo, and its sheet with the link to `colorHexes`. */
export default function ShareSearchButton({colorHexes, dotColorHex}) {
  const {clipboard} = useServices();
  const {webUrl} = useConfig();
  const shareLink = useShareLink();
  const showToast = useShowToast();
  const sheetRef = useRef(null);

  const url = createShareUrl(webUrl, colorHexes);
  const subject = colorHexes.length === 1 ? 'this color' : 'these colors';

  function shareSearch() {
    sheetRef.current.close(() =>
      shareLink({url, title: `Shop ${subject} on Huelark`}),
    );
  }

  function copyLink() {
    clipboard.copyText(url);
    sheetRef.current.close(() => showToast('Link copied'));
  }

  return (
    <>
      <IconButton
        label="Share this search"
        onPress={() => sheetRef.current.open()}>
        <Swatch colorHex={dotColorHex} size={28}>
          <Icon color={getTextColor(dotColorHex)} icon={Share} size={15} />
        </Swatch>
      </IconButton>
      <Sheet ref={sheetRef} title={`Share ${subject}`}>
        <View style={styles.preview}>
          <ColorStrip colorHexes={colorHexes} style={styles.strip} />
          <AppText numberOfLines={2} variant="footnote">
            {url}
          </AppText>
        </View>
        <SheetAction icon={Share} label="Share link" onPress={shareSearch} />
        <SheetAction icon={Link} label="Copy link" onPress={copyLink} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingTop: spacing.xxs,
  },
  strip: {height: 72},
});
