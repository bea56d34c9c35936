import { ignoreError } from '../../domain/promises';
import { subscribeDebounced } from './subscribeDebounced';

// The write starts in a task of its own, so serializing a list never delays the frame of the tap.
const SAVE_DELAY_MS = 0;
const RECOVERY_COPY_DELAY_MS = 10_000;

export function startAutosave(store) {
  return [
    ...subscribeDebounced(store, {
      selectInputs: (state) => [state.data],
      delayMs: SAVE_DELAY_MS,
      task: store.flushWrites,
    }),
    ...subscribeDebounced(store, {
      selectInputs: (state) => [state.savedData],
      delayMs: RECOVERY_COPY_DELAY_MS,
      task: () => store.saveRecoveryCopy().catch(ignoreError),
    }),
  ];
}
