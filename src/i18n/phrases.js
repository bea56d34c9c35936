import { countDaysUntil } from '../domain/calendarDate';
import { getTimeSpan } from '../domain/deadlines';
import { getProgressPercent } from '../domain/progress';

/** Joins the non-empty `details` into one line. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Returns, for example, "In 20 days" or "3 days ago". */
export function describeRelativeDate(calendarDate, today, t) {
  const { unit, count, isPast } = getTimeSpan(calendarDate, today);
  if (count === 0) return t('time.today');
  return isPast ? t(`time.ago.${unit}`, { count }) : t(`time.in.${unit}`, { count });
}

/** Returns, for example, "20 days left" or "3 days overdue". */
export function describeTimeLeft(calendarDate, today, t) {
  const { unit, count, isPast } = getTimeSpan(calendarDate, today);
  if (count === 0) return t('time.dueToday');
  return isPast ? t(`time.overdue.${unit}`, { count }) : t(`time.left.${unit}`, { count });
}

export function describeDeparture({ departureDate }, today, t) {
  const count = countDaysUntil(departureDate, today);
  if (count < 0) return t('trip.underWay');
  return count === 0 ? t('trip.departureToday') : t('trip.departureIn', { count });
}

export function describeProgress(counts, { t, formatter }) {
  return counts.total === 0
    ? t('lists.itemCount', { count: 0 })
    : formatter.formatPercent(getProgressPercent(counts));
}

export function describePayload({ remainingGrams }, { t, formatter }) {
  const weight = formatter.formatWeight(Math.abs(remainingGrams));
  return remainingGrams < 0 ? t('payload.over', { weight }) : t('payload.left', { weight });
}

/** Returns, for example, "92 items · 10 categories". */
export function describeDrafts(drafts, t) {
  const categoryCount = new Set(drafts.map((draft) => draft.categoryName).filter(Boolean)).size;
  return joinDetails([
    t('lists.itemCount', { count: drafts.length }),
    categoryCount > 0 && t('categories.count', { count: categoryCount }),
  ]);
}
