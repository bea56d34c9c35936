import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { layout } from '../../theme/layout';
import { photoViewerColors, radii, spacing } from '../../theme/tokens';
import { IsDarkContext } from '../../theme/useColors';
import IconButton from '../IconButton';
import Typography from '../Typography';
import ZoomablePhoto from './ZoomablePhoto';

export default function PhotoViewer({ fileNames, initialIndex = 0, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  useBackButton(onClose);
  const label = t('photos.position', { number: index + 1, total: fileNames.length });
  return (
    <IsDarkContext value>
      <StatusBar style="light" />
      <View onAccessibilityEscape={() => onClose()} style={styles.viewer}>
        <ZoomablePhoto key={fileNames[index]} fileName={fileNames[index]} label={label} />
        <View style={[styles.controls, { top: insets.top + spacing.sm, left: spacing.md }]}>
          <IconButton icon="close" size={28} label={t('common.close')} onPress={onClose} />
        </View>
        {fileNames.length > 1 && (
          <View style={[layout.row, styles.controls, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-back"
              label={t('photos.previous')}
              disabled={index === 0}
              isRepeatable
              onPress={() => setIndex(index - 1)}
            />
            <Typography variant="label">{label}</Typography>
            <IconButton
              icon="chevron-forward"
              label={t('photos.next')}
              disabled={index === fileNames.length - 1}
              isRepeatable
              onPress={() => setIndex(index + 1)}
            />
          </View>
        )}
      </View>
    </IsDarkContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: photoViewerColors.background },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: photoViewerColors.control,
  },
});
