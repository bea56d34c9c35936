import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import Icon from '../Icon';
import IconButton from '../IconButton';
import StatusMessage from '../StatusMessage';
import Touchable from '../Touchable';
import Typography from '../Typography';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';
import { usePhotoPicker } from './usePhotoPicker';

function SourceButton({ icon, label, isBusy, onPress }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.center, styles.source, { borderColor: colors.inputBorder }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
      <Typography variant="label" color="primary" align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

function PhotoTile({ fileName, number, onOpen, onRemove }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Touchable aria-label={t('photos.view', { number })} onPress={onOpen} style={layout.fill}>
        <Photo fileName={fileName} style={styles.photo} />
      </Touchable>
      <IconButton
        icon="trash-outline"
        size={20}
        color="danger"
        label={t('photos.remove', { number })}
        onPress={onRemove}
      />
    </View>
  );
}

/** Edits the form value `photoFileNames`. A photo that is never saved is deleted with the draft. */
export default function PhotoField({ maxCount }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { openOverlay } = useOverlays();
  const { pickPhoto, openSettings, isPicking, isDenied } = usePhotoPicker();
  const { value: fileNames, onChange } = useController({ name: 'photoFileNames' }).field;

  useEffect(() => store.retainPhotos(fileNames), [store, fileNames]);

  return (
    <View style={layout.stack}>
      {fileNames.length > 0 && (
        <View style={styles.tiles}>
          {fileNames.map((fileName, index) => (
            <PhotoTile
              key={fileName}
              fileName={fileName}
              number={index + 1}
              onOpen={() => openOverlay(PhotoViewer, { fileNames, initialIndex: index })}
              onRemove={() => onChange(fileNames.filter((other) => other !== fileName))}
            />
          ))}
        </View>
      )}
      {isDenied && (
        <StatusMessage
          tone="warning"
          title={t('photos.deniedTitle')}
          message={t('photos.deniedMessage')}
          actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
        />
      )}
      {fileNames.length < maxCount && (
        <View style={layout.columns}>
          <SourceButton
            icon="camera-outline"
            label={t('photos.take')}
            isBusy={isPicking}
            onPress={() => pickPhoto('camera')}
          />
          <SourceButton
            icon="images-outline"
            label={t('photos.choose')}
            isBusy={isPicking}
            onPress={() => pickPhoto('library')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    minHeight: 84,
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '45%',
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  photo: { height: 104 },
});
