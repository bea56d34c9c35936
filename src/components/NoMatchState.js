import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

export default function NoMatchState({ query }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="magnifier"
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage', { query: query.trim() })}
    />
  );
}
