import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Landscape from '../../components/illustrations/Landscape';
import Typography from '../../components/Typography';
import { getSceneryColors } from '../../theme/illustrationColors';
import { fontFamilies, spacing } from '../../theme/tokens';
import { useIsDark } from '../../theme/useColors';

const MAX_LANDSCAPE_HEIGHT = 132;
const LANDSCAPE_HEIGHT_PER_WIDTH = 0.34;

export default function VehicleBanner({ name, subtitle }) {
  const { sky } = getSceneryColors(useIsDark());
  const height = Math.min(
    MAX_LANDSCAPE_HEIGHT,
    useWindowDimensions().width * LANDSCAPE_HEIGHT_PER_WIDTH,
  );
  return (
    <View style={[styles.banner, { backgroundColor: sky, paddingBottom: height * 0.55 }]}>
      <View style={styles.landscape}>
        <Landscape scene="banner" height={height} />
      </View>
      <Typography role="heading" variant="headline" style={styles.name}>
        {name}
      </Typography>
      <Typography variant="captionStrong" color="success" style={styles.subtitle}>
        {subtitle}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.xs, paddingTop: spacing.md, borderRadius: 20, overflow: 'hidden' },
  landscape: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  name: { marginLeft: spacing.lg, width: '70%', fontFamily: fontFamilies.extraBold },
  subtitle: { marginLeft: spacing.lg, width: '48%' },
});
