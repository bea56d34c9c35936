import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { PDF_PAGE } from '../export/pdfPage';
import { createCacheFile, deleteIfExists } from './fileSystem';

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

export const sharingService = {
  /** Resolves to the bytes of the PDF. `margins` applies on iOS; Android reads the CSS `@page`. */
  async printToPdf(html) {
    const { width, height, margin } = PDF_PAGE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  },

  /** The receiver may read the file later, so it stays in the cache until the next start. */
  async shareFile({ fileName, bytes, format }) {
    const file = createCacheFile(fileName);
    file.write(bytes);
    await shareAsync(file.uri, FILE_TYPES[format]);
  },

  shareText: (message) => Share.share({ message }),
};
