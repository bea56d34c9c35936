import { parseDecimal, parseWholeNumber } from './numbers';

export const DIMENSION_FIELDS = ['heightCm', 'widthCm', 'lengthCm'];

const MIN_DIMENSION_CM = 100;
const MAX_DIMENSION_CM = 2000;
const MIN_MILLIMETER_VALUE = 1500;
const MAX_VEHICLE_WEIGHT_KG = 60_000;
const MIN_VEHICLE_WEIGHT_KG = 300;

function convertToMillimeters(value) {
  if (value >= MIN_MILLIMETER_VALUE) return value;
  return value >= MIN_DIMENSION_CM ? value * 10 : value * 1000;
}

/**
 * Parses a vehicle dimension and returns centimeters, or null. The magnitude gives the unit: 2.85,
 * 285 and 2850 are equal. The result is rounded up, so that a height is never understated.
 */
export function parseDimension(text) {
  const value = parseDecimal(text.replace(/[cm]?m\s*$/i, ''));
  if (value === null) return null;
  const centimeters = Math.ceil(Math.round(convertToMillimeters(value)) / 10);
  return centimeters >= MIN_DIMENSION_CM && centimeters <= MAX_DIMENSION_CM ? centimeters : null;
}

/** Parses a vehicle weight in whole kilograms, or returns null. */
export function parseVehicleWeight(text) {
  const kilograms = parseWholeNumber(text.replace(/kg\s*$/i, ''));
  return kilograms >= MIN_VEHICLE_WEIGHT_KG && kilograms <= MAX_VEHICLE_WEIGHT_KG
    ? kilograms
    : null;
}
