import fc from 'fast-check';

import { getProgressPercent } from '../../src/domain/progress';
import { assertProperty } from '../support/assertProperty';

test.each([
  [40, 64, 63],
  [199, 200, 99],
  [0, 0, 0],
])('%d of %d packed is %d percent', (packed, total, expectedPercent) => {
  expect(getProgressPercent({ packed, total })).toBe(expectedPercent);
});

test('reads 100 percent exactly when nothing is unpacked', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 3000 }), fc.nat(3), (packed, unpackedCount) => {
      expect(getProgressPercent({ packed, total: packed + unpackedCount }) === 100).toBe(
        unpackedCount === 0,
      );
    }),
  );
});
