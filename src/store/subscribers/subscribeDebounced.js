import { shallow } from 'zustand/vanilla/shallow';

import { createDebouncer } from '../createDebouncer';

/**
 * Runs `task` once after each burst of changes to the array `selectInputs(state)`, and before the
 * app goes to the background. Returns the cleanup functions.
 */
export function subscribeDebounced(store, { selectInputs, delayMs, task }) {
  const debouncer = createDebouncer(task, delayMs);

  async function flushTask() {
    await store.flushWrites();
    debouncer.flush();
  }

  return [
    store.subscribe(selectInputs, debouncer.schedule, { equalityFn: shallow }),
    store.services.device.subscribeToBackground(flushTask),
    debouncer.cancel,
  ];
}
