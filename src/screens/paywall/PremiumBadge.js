import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';

export default function PremiumBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="lock-closed" label={t('paywall.premium')} />;
}
