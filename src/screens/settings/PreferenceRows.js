import { useTranslation } from 'react-i18next';

import OptionSheet from '../../components/overlay/OptionSheet';
import RowGroup from '../../components/RowGroup';
import { DISTANCE_UNITS } from '../../domain/distance';
import { APPEARANCES } from '../../domain/records';
import { useActions, useSelector } from '../../hooks/useAppStore';
import { useDistanceUnit } from '../../hooks/useDistanceUnit';
import { useOverlays } from '../../hooks/useOverlays';
import { getLanguageOptions } from '../../i18n/languages';
import { selectLanguage } from '../../store/selectors';
import DefaultReminderSheet from './DefaultReminderSheet';
import SettingRow from './SettingRow';

function ChoiceRow({ settingName, icon, title, options, value }) {
  const { updateSettings } = useActions();
  const { openOverlay } = useOverlays();

  async function chooseOption() {
    const option = await openOverlay(OptionSheet, { title, options, value });
    if (option) updateSettings({ [settingName]: option.value });
  }

  return (
    <SettingRow
      icon={icon}
      title={title}
      value={options.find((option) => option.value === value).label}
      onPress={chooseOption}
    />
  );
}

function describeLeadDays(leadDays, t) {
  if (leadDays.length === 0) return t('settings.onTheDay');
  return [...leadDays.slice(0, -1), t('time.days', { count: leadDays.at(-1) })].join(', ');
}

export default function PreferenceRows() {
  const { t } = useTranslation();
  const { openOverlay } = useOverlays();
  const { appearance, defaultLeadDays } = useSelector((state) => state.data.settings);
  const language = useSelector(selectLanguage);
  const distanceUnit = useDistanceUnit();
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));
  const unitOptions = DISTANCE_UNITS.map((value) => ({
    value,
    label: t(`settings.distanceUnits.${value}`),
  }));

  return (
    <RowGroup>
      <ChoiceRow
        settingName="language"
        icon="language"
        title={t('settings.language')}
        options={getLanguageOptions()}
        value={language}
      />
      <ChoiceRow
        settingName="appearance"
        icon="contrast"
        title={t('settings.appearance')}
        options={appearanceOptions}
        value={appearance}
      />
      <SettingRow
        icon="notifications"
        title={t('settings.defaultReminder')}
        value={describeLeadDays(defaultLeadDays, t)}
        onPress={() => openOverlay(DefaultReminderSheet)}
      />
      <ChoiceRow
        settingName="distanceUnit"
        icon="speedometer"
        title={t('settings.distance')}
        options={unitOptions}
        value={distanceUnit}
      />
    </RowGroup>
  );
}
