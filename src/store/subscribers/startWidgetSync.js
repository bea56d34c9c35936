import { buildWidgetSnapshot } from '../../domain/widgetSnapshot';
import { createTaskQueue, ignoreError } from '../../domain/promises';
import { selectLocale, selectLocalization } from '../selectors';
import { subscribeDebounced } from './subscribeDebounced';

const PUBLISH_DELAY_MS = 1000;

export function startWidgetSync(store) {
  const enqueueTask = createTaskQueue();

  async function publishSnapshot() {
    const state = store.getState();
    if (state.loadStatus !== 'ready') return;
    const snapshot = buildWidgetSnapshot({
      data: state.savedData,
      now: new Date(),
      ...selectLocalization(state),
    });
    await store.services.widgets.publish(snapshot);
  }

  return subscribeDebounced(store, {
    selectInputs: (state) => [state.savedData, state.today, selectLocale(state)],
    delayMs: PUBLISH_DELAY_MS,
    task: () => enqueueTask(publishSnapshot).catch(ignoreError),
  });
}
