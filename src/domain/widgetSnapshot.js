import { getDeadlines, NEXT_DEADLINE_COUNT } from './deadlines';
import { countActiveItems } from './progress';

export function buildWidgetSnapshot({ data, language, locale, now, t }) {
  const deadlines = getDeadlines(data, t).slice(0, NEXT_DEADLINE_COUNT);
  return {
    openCount: countActiveItems(data, 'open'),
    missingCount: countActiveItems(data, 'missing'),
    nextDeadlines: deadlines.map(({ title, expiryDate, reminderLeadDays, remainingKm = null }) => ({
      title,
      expiryDate,
      reminderLeadDays,
      remainingKm,
    })),
    language,
    locale,
    updatedAt: now.toISOString(),
  };
}
