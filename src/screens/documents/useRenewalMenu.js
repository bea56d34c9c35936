import { useTranslation } from 'react-i18next';

import { addCalendarMonths } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';

const RENEWAL_YEARS = [1, 2];

/** Returns `openRenewalMenu(document, onRenew)`. `onRenew` receives the editor's draft values. */
export function useRenewalMenu() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { openMenu } = useOverlays();

  return function openRenewalMenu(document, onRenew) {
    const actions = RENEWAL_YEARS.map((count) => {
      const expiryDate = addCalendarMonths(document.expiryDate, 12 * count);
      return {
        icon: 'calendar',
        title: `+${t('time.years', { count })}`,
        subtitle: t('documents.until', { date: formatter.formatDate(expiryDate) }),
        hasChevron: true,
        onPress: () => onRenew({ expiryDate, issueDate: null, isRenewal: true }),
      };
    });
    openMenu({ title: document.title, message: t('documents.renewMessage'), actions });
  };
}
