import { useState } from 'react';

import { MAX_IMPORT_BYTES } from '../../domain/limits';
import { useServices } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { ImportError } from '../../import/ImportError';
import { parseListFile } from '../../import/parseListFile';
import { parseListText } from '../../import/parseListText';

/**
 * Parses pasted text or a picked file. `preview` is null, or the parser's result with its `source`.
 * A source that fails to parse shows its error and leaves the preview as it was.
 */
export function useImportSource() {
  const { files } = useServices();
  const [preview, setPreview] = useState(null);

  function parseSource(source) {
    const result = source.bytes ? parseListFile(source) : parseListText(source);
    setPreview({ ...result, source });
  }

  const [previewSource] = useTask(parseSource);

  const [pickFile, isReading] = useTask(async () => {
    const file = await files.pickFile();
    if (!file) return;
    try {
      if (file.size > MAX_IMPORT_BYTES) throw new ImportError('fileTooLarge');
      parseSource({ fileName: file.name, bytes: await file.readAllBytes() });
    } finally {
      file.deleteCopy();
    }
  });

  return { preview, previewSource, pickFile, isReading, clearPreview: () => setPreview(null) };
}
