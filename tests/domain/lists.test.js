import { getListInProgress } from '../../src/domain/lists';
import { getDateFromToday, NOW } from '../support/clock';

/** Each list has one item of `status`, and a later list was changed more recently. */
function getIdInProgress(listOverrides) {
  const lists = listOverrides.map((overrides, index) => ({
    type: 'packing',
    updatedAt: `2027-05-0${index + 1}`,
    departureDate: null,
    returnDate: null,
    ...overrides,
  }));
  const itemsByListId = Object.fromEntries(
    lists.map(({ id, status = 'open' }) => [id, [{ status }]]),
  );
  return getListInProgress({ lists, itemsByListId }, NOW).id;
}

test('prefers the most recently changed list', () => {
  expect(getIdInProgress([{ id: 'older' }, { id: 'newer' }])).toBe('newer');
});

test.each([{ type: 'inventory' }, { archived: true }, { status: 'packed' }])(
  'passes over a newer list with %j',
  (overrides) => {
    expect(getIdInProgress([{ id: 'older' }, { id: 'newer', ...overrides }])).toBe('older');
  },
);

test('prefers the nearest departure', () => {
  expect(
    getIdInProgress([
      { id: 'near', departureDate: getDateFromToday(3) },
      { id: 'far', departureDate: getDateFromToday(30) },
      { id: 'undated' },
    ]),
  ).toBe('near');
});

test('ignores the dates of a trip that is over', () => {
  expect(
    getIdInProgress([
      { id: 'past', departureDate: getDateFromToday(-9), returnDate: getDateFromToday(-1) },
      { id: 'undated' },
    ]),
  ).toBe('undated');
});
