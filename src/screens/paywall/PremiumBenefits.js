import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Landscape from '../../components/illustrations/Landscape';
import Row from '../../components/Row';
import { getSceneryColors } from '../../theme/illustrationColors';
import { useIsDark } from '../../theme/useColors';

const BENEFIT_ICONS = {
  lists: 'infinite',
  reminders: 'notifications',
  export: 'grid',
  future: 'sparkles',
};

// On a shorter screen the picture would push the prices out of view.
const MIN_HEIGHT_FOR_PICTURE = 760;

export default function PremiumBenefits({ leadingBenefit }) {
  const { t } = useTranslation();
  const { sky } = getSceneryColors(useIsDark());
  const { height, fontScale } = useWindowDimensions();
  const benefits = [...new Set([leadingBenefit, ...Object.keys(BENEFIT_ICONS)])];
  return (
    <>
      {height / fontScale >= MIN_HEIGHT_FOR_PICTURE && (
        <View style={[styles.picture, { backgroundColor: sky }]}>
          <Landscape scene="cover" height={124} />
        </View>
      )}
      <View>
        {benefits.map((benefit) => (
          <Row
            key={benefit}
            icon={BENEFIT_ICONS[benefit]}
            tone="success"
            title={t(`paywall.benefits.${benefit}.title`)}
            subtitle={t(`paywall.benefits.${benefit}.text`)}
            style={styles.benefit}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: 20, overflow: 'hidden' },
  benefit: { paddingHorizontal: 0, paddingVertical: 6 },
});
