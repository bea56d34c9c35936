import { useState } from 'react';

import { yieldToEventLoop } from '../../domain/promises';
import { useAppStore } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { shareExport } from '../../store/shareLists';

/** Runs one export at a time. Unmounting cancels it. */
export function useExport(onShared) {
  const store = useAppStore();
  const getUnmountSignal = useUnmountSignal();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const [startExport, isExporting] = useTask(async (options) => {
    setProgress(0);
    setHasFailed(false);
    await yieldToEventLoop();
    try {
      await shareExport(store, options, { onProgress: setProgress, signal: getUnmountSignal() });
      onShared();
    } catch {
      setHasFailed(true);
    }
  });

  return { startExport, isExporting, progress, hasFailed };
}
