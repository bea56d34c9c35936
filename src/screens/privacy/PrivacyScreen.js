import { useTranslation } from 'react-i18next';

import Screen from '../../components/screen/Screen';
import ScrollContent from '../../components/screen/ScrollContent';
import PrivacyStatement from './PrivacyStatement';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} exit="back">
      <ScrollContent>
        <PrivacyStatement />
      </ScrollContent>
    </Screen>
  );
}
