import { groupBy, sortBy, sumBy } from './collections';

const CHART_YEAR_COUNT = 4;

/** Returns `{ currency, minorUnits }` for each currency in `entries`. Nothing is converted. */
export function sumCosts(entries) {
  const paidEntries = entries.filter((entry) => entry.costMinorUnits !== null);
  return [...groupBy(paidEntries, (entry) => entry.currency)].map(
    ([currency, currencyEntries]) => ({
      currency,
      minorUnits: sumBy(currencyEntries, (entry) => entry.costMinorUnits),
    }),
  );
}

function getYear(entry) {
  return Number(entry.date.slice(0, 4));
}

/** Returns `{ year, entries }` for each year, newest first. */
export function groupByYear(entries) {
  const newestFirst = sortBy(entries, (entry) => entry.date).reverse();
  return [...groupBy(newestFirst, getYear)].map(([year, yearEntries]) => ({
    year,
    entries: yearEntries,
  }));
}

/**
 * Returns the totals of the latest year with costs, and `bars` for the four years up to it in the
 * most used currency. Returns null if no entry has a cost.
 */
export function summarizeCosts(entries) {
  const paidEntries = entries.filter((entry) => entry.costMinorUnits > 0);
  if (paidEntries.length === 0) return null;
  const [latest] = groupByYear(paidEntries);
  const currencyGroups = [...groupBy(paidEntries, (entry) => entry.currency).values()];
  const [chartEntries] = sortBy(currencyGroups, (group) => -group.length);
  const bars = Array.from({ length: CHART_YEAR_COUNT }, (_, index) => {
    const year = latest.year - CHART_YEAR_COUNT + 1 + index;
    const yearEntries = chartEntries.filter((entry) => getYear(entry) === year);
    return { year, minorUnits: sumBy(yearEntries, (entry) => entry.costMinorUnits) };
  });
  return {
    year: latest.year,
    totals: sumCosts(latest.entries),
    chartCurrency: chartEntries[0].currency,
    bars,
  };
}

export function isSourceOfReading(entry, { odometerKm, odometerDate }) {
  return entry?.odometerKm === odometerKm && entry.date === odometerDate;
}

/** Returns whether `entry` is later than the vehicle's reading and yet shows less. */
export function isBelowEarlierReading(entry, { odometerKm, odometerDate }) {
  if (entry.odometerKm === null || odometerKm === null) return false;
  return entry.date > odometerDate && entry.odometerKm < odometerKm;
}
