import fc from 'fast-check';

import { parseDimension, parseVehicleWeight } from '../../src/domain/dimensions';
import { addDistances, convertFromKm, convertToKm, parseDistance } from '../../src/domain/distance';
import { assertProperty } from '../support/assertProperty';

test('every whole mileage survives storage in kilometers', () => {
  assertProperty(
    fc.property(fc.nat(1_000_000), (miles) => {
      expect(convertFromKm(convertToKm(miles, 'mi'), 'mi')).toBe(miles);
    }),
  );
});

test('two mileages add up exactly', () => {
  assertProperty(
    fc.property(fc.nat(500_000), fc.nat(50_000), (reading, interval) => {
      const sumKm = addDistances(convertToKm(reading, 'mi'), convertToKm(interval, 'mi'), 'mi');
      expect(convertFromKm(sumKm, 'mi')).toBe(reading + interval);
    }),
  );
});

test.each([
  ['52.400', 52400],
  ['52 400 km', 52400],
  ['50,000 miles', 80467],
  ['52,4', null],
])('reads the distance "%s" as %s km', (text, expectedKm) => {
  expect(parseDistance(text, 'km')).toBe(expectedKm);
});

test.each([
  ['2,85', 285],
  ['2.85 m', 285],
  ['285', 285],
  ['2850 mm', 285],
  ['2.851', 286],
  ['28.5', null],
])('reads the dimension "%s" as %s cm', (text, expectedCm) => {
  expect(parseDimension(text)).toBe(expectedCm);
});

test.each([
  ['3.500', 3500],
  ['3,500', 3500],
  ['3500 kg', 3500],
  ['3,5', null],
  ['35', null],
])('reads the vehicle weight "%s" as %s kg', (text, expectedKg) => {
  expect(parseVehicleWeight(text)).toBe(expectedKg);
});
