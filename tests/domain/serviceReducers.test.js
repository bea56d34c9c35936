import {
  completeService,
  deleteServiceEntry,
  saveServiceEntry,
} from '../../src/domain/reducers/serviceReducers';
import { buildNextService, buildServiceEntry } from '../support/seedData';

const DATA = {
  vehicle: { odometerKm: 52_400, odometerDate: '2027-04-22' },
  serviceEntries: [buildServiceEntry({ id: 'source', date: '2027-04-22', odometerKm: 52_400 })],
  nextService: buildNextService(),
};

test.each([
  ['a newer, higher entry', { date: '2027-05-01', odometerKm: 53_000 }, 53_000],
  ['an older entry', { date: '2026-05-01', odometerKm: 99_000 }, 52_400],
  ['a newer, lower entry', { date: '2027-05-01', odometerKm: 5300 }, 52_400],
  ['an entry without a reading', { date: '2027-05-01' }, 52_400],
  ['a correction of the entry that set it', { id: 'source', odometerKm: 42_400 }, 42_400],
])('the odometer after %s', (description, fields, expectedKm) => {
  expect(saveServiceEntry(DATA, buildServiceEntry(fields)).vehicle.odometerKm).toBe(expectedKm);
});

test('a service without an interval has no following one', () => {
  expect(
    completeService(DATA, { entry: buildServiceEntry(), distanceUnit: 'km' }).nextService,
  ).toBeNull();
});

test('deleting the entry that set the odometer falls back to the previous reading', () => {
  const data = saveServiceEntry(
    DATA,
    buildServiceEntry({ id: 'typo', date: '2027-05-01', odometerKm: 525_000 }),
  );

  expect(deleteServiceEntry(data, { entryId: 'typo' }).vehicle).toEqual(DATA.vehicle);
});

test('correcting the reading of a completed service moves the next due distance', () => {
  const entry = buildServiceEntry({ date: '2027-05-01', odometerKm: 526_000 });
  const data = completeService(
    { ...DATA, nextService: buildNextService({ intervalMonths: 12, intervalKm: 15_000 }) },
    { entry, distanceUnit: 'km' },
  );

  const { nextService } = saveServiceEntry(data, { ...entry, odometerKm: 52_600 });

  expect(nextService.dueOdometerKm).toBe(67_600);
});
