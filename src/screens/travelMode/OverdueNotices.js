import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { getDeadlineState, sortByExpiry } from '../../domain/deadlines';
import { useFormatter, useSelector, useToday } from '../../hooks/useAppStore';

export default function OverdueNotices() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const documents = useSelector((state) => state.data.documents);
  return sortByExpiry(documents)
    .filter((document) => getDeadlineState(document, today) === 'expired')
    .map(({ id, title, expiryDate }) => (
      <Notice
        key={id}
        isLarge
        tone="danger"
        title={t('travel.expiredTitle', { title })}
        message={t('travel.expiredMessage', { date: formatter.formatDate(expiryDate) })}
      />
    ));
}
