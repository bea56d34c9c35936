import { getDeadlineState } from '../domain/deadlines';
import { getFormatter } from '../i18n/formatter';
import { getTranslator } from '../i18n/i18n';

const APP_NAME = 'Roadstow';

const URLS = {
  cockpit: 'roadstow://cockpit',
  openItems: 'roadstow://lists/open',
  missingItems: 'roadstow://lists/missing',
  documents: 'roadstow://documents',
};

const DEADLINE_COLOR_NAMES = { valid: 'success', dueSoon: 'warning', expired: 'danger' };

/**
 * Returns the translated texts and links that both platforms' layouts show on `today`.
 * iOS stores the result as a property list, so it must hold no null or undefined.
 */
export function buildWidgetContent(snapshot, today) {
  const { openCount, missingCount, nextDeadlines, language, locale } = snapshot;
  const t = getTranslator(language);
  const formatter = getFormatter(locale);

  return {
    appName: APP_NAME,
    hasItems: openCount + missingCount > 0,
    hasMissingItems: missingCount > 0,
    openCountText: formatter.formatNumber(openCount),
    openLabel: t('widget.openItems', { count: openCount }),
    missingLabel: t('widget.missingItems', {
      count: missingCount,
      formattedCount: formatter.formatNumber(missingCount),
    }),
    noItemsLabel: t('widget.noOpenItems'),
    noDeadlinesLabel: t('widget.noDeadlines'),
    deadlines: nextDeadlines.map((deadline) => describeDeadline(deadline, today, { t, formatter })),
    urls: { ...URLS, summary: getSummaryUrl(snapshot) },
  };
}

function describeDeadline(deadline, today, { t, formatter }) {
  const state = getDeadlineState(deadline, today);
  const date = formatter.formatShortDate(deadline.expiryDate, today);
  return {
    title: deadline.title,
    label: t(getDeadlineLabelKey(deadline, state), { date }),
    colorName: DEADLINE_COLOR_NAMES[state],
  };
}

function getDeadlineLabelKey({ remainingKm }, state) {
  if (state !== 'expired') return 'widget.due';
  // A service that is overdue by distance can still have a future expiryDate.
  return remainingKm !== null && remainingKm < 0 ? 'widget.overdue' : 'widget.expired';
}

function getSummaryUrl({ openCount, missingCount }) {
  if (openCount > 0) return URLS.openItems;
  return missingCount > 0 ? URLS.missingItems : URLS.cockpit;
}
