import { useTranslation } from 'react-i18next';

import Sheet from '../../components/overlay/Sheet';
import PrivacyStatement from './PrivacyStatement';

export default function PrivacySheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('privacy.title')} onClose={onClose}>
      <PrivacyStatement />
    </Sheet>
  );
}
