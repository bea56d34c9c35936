import { convertFromKm } from '../domain/distance';
import { MINOR_UNITS_PER_UNIT } from '../domain/money';
import { GRAMS_PER_KILOGRAM } from '../domain/weight';

const NO_BREAK_SPACE = '\u00a0';
const MIN_GRAMS_FOR_WHOLE_KILOGRAMS = 20_000;

// Constructing an Intl format is slow on Hermes, so each one is created once.
const instances = new Map();

function getInstance(key, createInstance) {
  if (!instances.has(key)) instances.set(key, createInstance());
  return instances.get(key);
}

function createFormatter(locale) {
  function formatValue(IntlFormat, options, value) {
    const key = locale + JSON.stringify(options);
    return getInstance(key, () => new IntlFormat(locale, options)).format(value);
  }

  // Both sides use UTC, because a cached format would keep the time zone it was created in.
  function formatCalendarDate(calendarDate, options) {
    const utcOptions = { day: 'numeric', month: 'short', timeZone: 'UTC', ...options };
    return formatValue(Intl.DateTimeFormat, utcOptions, new Date(`${calendarDate}T12:00:00Z`));
  }

  function formatNumber(number, options = {}) {
    return formatValue(Intl.NumberFormat, options, number);
  }

  function formatMeasurement(number, unit, options) {
    return formatNumber(number, options) + NO_BREAK_SPACE + unit;
  }

  function formatDate(calendarDate) {
    return formatCalendarDate(calendarDate, { year: 'numeric' });
  }

  /** Returns `number / divisor` as the initial text of an input field; null gives an empty field. */
  function formatInputNumber(number, { divisor = 1, minimumFractionDigits = 0 } = {}) {
    return number === null
      ? ''
      : formatNumber(number / divisor, { useGrouping: false, minimumFractionDigits });
  }

  return {
    formatNumber,
    formatDate,

    /** Leaves the year out if it is the year of `today`. */
    formatShortDate(calendarDate, today) {
      const isCurrentYear = calendarDate.startsWith(String(today.getFullYear()));
      return isCurrentYear ? formatCalendarDate(calendarDate) : formatDate(calendarDate);
    },

    formatInputNumber,
    formatInputWeight: (grams) => formatInputNumber(grams, { divisor: GRAMS_PER_KILOGRAM }),
    formatInputDistance: (kilometers, unit) =>
      formatInputNumber(kilometers && convertFromKm(kilometers, unit)),

    formatPercent: (percent) => formatNumber(percent / 100, { style: 'percent' }),

    formatMoney: (minorUnits, currency) =>
      formatNumber(minorUnits / MINOR_UNITS_PER_UNIT, { style: 'currency', currency }),

    formatDistance: (kilometers, unit) => formatMeasurement(convertFromKm(kilometers, unit), unit),

    formatDimension: (centimeters) =>
      formatMeasurement(centimeters / 100, 'm', { minimumFractionDigits: 2 }),

    formatWeight(grams) {
      if (grams > 0 && grams < GRAMS_PER_KILOGRAM) return formatMeasurement(grams, 'g');
      const maximumFractionDigits = grams < MIN_GRAMS_FOR_WHOLE_KILOGRAMS ? 1 : 0;
      return formatMeasurement(grams / GRAMS_PER_KILOGRAM, 'kg', { maximumFractionDigits });
    },
  };
}

/** Returns the date and number formatting functions of the BCP 47 tag `locale`. */
export function getFormatter(locale) {
  return getInstance(locale, () => createFormatter(locale));
}
