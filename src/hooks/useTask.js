import { useRef, useState } from 'react';

import { useOverlays } from './useOverlays';

/**
 * Wraps the async function `task` for a press handler: a second press is ignored while it runs,
 * and a failure is shown to the user. Returns `[runTask, isRunning]`.
 */
export function useTask(task) {
  const { showError } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the next render, so the state alone cannot guard.
  const isRunningRef = useRef(false);

  async function runTask(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
