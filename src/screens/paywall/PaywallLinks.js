import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LinkButton from '../../components/LinkButton';
import { useServices } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTask } from '../../hooks/useTask';
import { spacing } from '../../theme/tokens';
import PrivacySheet from '../privacy/PrivacySheet';

export default function PaywallLinks({ onRestore }) {
  const { t } = useTranslation();
  const { billing, device } = useServices();
  const { openOverlay } = useOverlays();
  const [openTerms] = useTask(() => device.openUrl(billing.termsUrl));
  return (
    <View style={styles.links}>
      <LinkButton label={t('paywall.restore')} onPress={onRestore} />
      <LinkButton label={t('paywall.terms')} role="link" onPress={openTerms} />
      <LinkButton label={t('privacy.title')} onPress={() => openOverlay(PrivacySheet)} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    marginVertical: -6,
  },
});
