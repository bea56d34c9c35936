import { buildFileName } from '../../src/export/buildFileName';

test.each([
  ['Spain [2027]', 'Spain-2027'],
  ['Italien 07/27', 'Italien-07-27'],
  ['Łódź_Küche', 'Łódź_Küche'],
  ['Ku\u0308che', 'Küche'],
  ['../../notes', 'notes'],
  ['🚐', 'Roadstow'],
  ['a'.repeat(60), 'a'.repeat(60)],
])('builds a valid file name for the list "%s"', (name, expectedStem) => {
  const fileName = buildFileName({ name, date: '2027-04-17', extension: 'pdf' });

  expect(fileName).toBe(`${expectedStem}_2027-04-17.pdf`);
});
