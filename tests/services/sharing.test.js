import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCacheFile } from '../../src/services/fileSystem';
import { sharingService } from '../../src/services/sharing';

jest.mock('expo-print');
jest.mock('expo-sharing');

test('prints on A4', async () => {
  printToFileAsync.mockResolvedValue(createCacheFile('printed.pdf'));

  await sharingService.printToPdf('<p>Kettle</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Kettle</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('shares a named file that outlives the share sheet', async () => {
  await sharingService.shareFile({
    fileName: 'Trip_2027-05-12.pdf',
    bytes: Uint8Array.of(65),
    format: 'pdf',
  });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Trip_2027-05-12\.pdf$/);
  expect(options.mimeType).toBe('application/pdf');
  expect(await new File(uri).text()).toBe('A');
});
