import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Field from '../../components/form/Field';
import TextBox from '../../components/form/TextBox';
import PromptCard from '../../components/PromptCard';
import ScrollContent from '../../components/screen/ScrollContent';
import { layout } from '../../theme/layout';

export default function ImportSourceForm({
  text,
  isReading,
  onChangeText,
  onPickFile,
  onPreviewText,
}) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <Field label={t('import.pasteLabel')} hint={t('import.pasteHint')}>
          <TextBox
            multiline
            aria-label={t('import.pasteLabel')}
            placeholder={t('import.pasteExample')}
            value={text}
            onChangeText={onChangeText}
            style={styles.input}
          />
        </Field>
        <PromptCard
          icon="document-attach"
          message={t('import.fileMessage')}
          action={{
            icon: 'folder-open-outline',
            label: t('import.chooseFile'),
            isBusy: isReading,
            onPress: onPickFile,
          }}
        />
      </ScrollContent>
      <View style={layout.footer}>
        <Button
          label={t('templates.preview')}
          disabled={text.trim() === ''}
          onPress={onPreviewText}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140, maxHeight: 240 },
});
