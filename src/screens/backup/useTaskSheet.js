import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '../../components/overlay/Sheet';
import TaskProgress from '../../components/progress/TaskProgress';
import { useOverlays } from '../../hooks/useOverlays';

/** Runs `task(onProgress)` while it blocks the app, and closes with `{ value }` or `{ error }`. */
function TaskSheet({ title, task, onClose }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    task(setProgress).then(
      (value) => onClose({ value }),
      (error) => onClose({ error }),
    );
  }, [task, onClose]);

  return (
    <Sheet title={title} isLocked onClose={onClose}>
      <TaskProgress label={t('backup.keepOpen')} progress={progress} />
    </Sheet>
  );
}

/** Returns `runWithProgress(title, task)`, which settles as `task(onProgress)` does. */
export function useTaskSheet() {
  const { openOverlay } = useOverlays();
  return async function runWithProgress(title, task) {
    const { value, error } = await openOverlay(TaskSheet, { title, task });
    if (error) throw error;
    return value;
  };
}
