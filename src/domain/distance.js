import { parseWholeNumber } from './numbers';

const MAX_DISTANCE = 9_999_999;
const KILOMETERS_PER_UNIT = { km: 1, mi: 1.609344 };

export const DISTANCE_UNITS = Object.keys(KILOMETERS_PER_UNIT);

export function convertToKm(distance, unit) {
  return Math.round(distance * KILOMETERS_PER_UNIT[unit]);
}

export function convertFromKm(kilometers, unit) {
  return Math.round(kilometers / KILOMETERS_PER_UNIT[unit]);
}

/** Adds in `unit`, so that two round mileages give a round mileage. Returns kilometers. */
export function addDistances(firstKm, secondKm, unit) {
  return convertToKm(convertFromKm(firstKm, unit) + convertFromKm(secondKm, unit), unit);
}

/** Parses a whole distance typed in `unit`, or in the unit that it names. Returns km, or null. */
export function parseDistance(text, unit) {
  const [, numberText, typedUnit = unit] = /^(.*?)(?:(km|mi)(?:les?)?)?$/is.exec(text.trim());
  const distance = parseWholeNumber(numberText);
  if (distance === null || distance > MAX_DISTANCE) return null;
  return convertToKm(distance, typedUnit.toLowerCase());
}
