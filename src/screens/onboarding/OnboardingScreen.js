import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import Button from '../../components/Button';
import Caption from '../../components/Caption';
import OptionField from '../../components/form/OptionField';
import TextField from '../../components/form/TextField';
import Icon from '../../components/Icon';
import Landscape from '../../components/illustrations/Landscape';
import LinkButton from '../../components/LinkButton';
import FormContent from '../../components/screen/FormContent';
import Typography from '../../components/Typography';
import { MAX_VEHICLE_NAME_LENGTH } from '../../domain/limits';
import { ignoreError } from '../../domain/promises';
import { createTextSchema } from '../../forms/fieldSchemas';
import { useSavedForm } from '../../forms/useSavedForm';
import { useAppStore, useSelector } from '../../hooks/useAppStore';
import { getLanguageOptions } from '../../i18n/languages';
import { requestNotificationPermission } from '../../store/notificationPermission';
import { selectLanguage } from '../../store/selectors';
import { getSceneryColors } from '../../theme/illustrationColors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useIsDark } from '../../theme/useColors';
import { useRestoreFlow } from '../backup/useRestoreFlow';

const MAX_LANDSCAPE_HEIGHT = 220;

function Cover() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { sky } = getSceneryColors(useIsDark());
  return (
    <View style={[styles.cover, { backgroundColor: sky, paddingTop: insets.top + height * 0.03 }]}>
      <Landscape scene="cover" height={Math.min(MAX_LANDSCAPE_HEIGHT, height / 2 - 180)} />
    </View>
  );
}

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const language = useSelector(selectLanguage);
  const startRestore = useRestoreFlow();
  const { form, submitForm } = useSavedForm({
    schema: z.object({ name: createTextSchema(t, MAX_VEHICLE_NAME_LENGTH) }),
    defaultValues: { name: '' },
    onSave: store.actions.completeOnboarding,
    onSaved: () => requestNotificationPermission(store).catch(ignoreError),
  });

  const footer = <Button label={t('common.continue')} onPress={submitForm} />;

  return (
    <View style={[layout.fill, { paddingBottom: insets.bottom }]}>
      <FormContent form={form} header={<Cover />} footer={footer}>
        <View style={styles.introduction}>
          <Typography role="heading" variant="display">
            {t('onboarding.title')}
          </Typography>
          <Typography color="textMuted">{t('onboarding.message')}</Typography>
        </View>
        <OptionField
          label={t('settings.language')}
          options={getLanguageOptions()}
          value={language}
          onChange={(code) => store.actions.updateSettings({ language: code })}
        />
        <TextField
          name="name"
          label={t('onboarding.vehicleName')}
          placeholder={t('onboarding.vehicleNameExample')}
          autoCapitalize="words"
          onSubmitEditing={submitForm}
        />
        <View style={[layout.inline, layout.center]}>
          <Icon name="lock-closed-outline" size={15} color="textMuted" />
          <Caption style={layout.shrink}>{t('onboarding.privacy')}</Caption>
        </View>
        <LinkButton label={t('backup.restore')} onPress={startRestore} />
      </FormContent>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: spacing.lg },
  introduction: { gap: spacing.xs, marginBottom: spacing.xs },
});
