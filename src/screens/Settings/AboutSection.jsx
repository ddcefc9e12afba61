import ExternalLink from 'lucide-react-native/icons/external-link';
import {View} from 'react-native';

import {listStyles} from './listStyles';
import Section from './Section';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import useOpenInBrowser from '../../components/useOpenInBrowser';
import {useConfig} from '../../services/ConfigContext';
import {colors} from '../../theme/theme';

export default function AboutSection() {
  const {version, webUrl} = useConfig();
  const openInBrowser = useOpenInBrowser();

  return (
    <Section title="About">
      <View style={listStyles.list}>
        <Touchable
          onPress={() => openInBrowser(webUrl)}
          role="link"
          style={listStyles.row}>
          <AppText
            color={colors.accent}
            style={listStyles.label}
            variant="bodyMedium">
            Open web version
          </AppText>
          <Icon color={colors.accent} icon={ExternalLink} size={20} />
        </Touchable>
        <View accessible style={[listStyles.row, listStyles.divider]}>
          <AppText style={listStyles.label} variant="bodyMedium">
            Version
          </AppText>
          <AppText color={colors.textSecondary}>{version}</AppText>
        </View>
      </View>
    </Section>
  );
}
