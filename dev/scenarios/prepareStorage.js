import { createAppStore } from '../../src/store/createAppStore';
import { addGeneratedData, LARGE_SIZE } from './generatedData';
import { addSampleData } from './sampleData';

const SCENARIOS = {
  empty() {},
  sample: addSampleData,
  large: (store) => addGeneratedData(store, LARGE_SIZE),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Replaces the stored data with `scenario` and sets `language`. Both are optional. */
export async function prepareStorage(services, { scenario, language }) {
  if (!scenario && !language) return;
  if (scenario && !SCENARIO_NAMES.includes(scenario)) {
    throw new Error(`Unknown scenario "${scenario}"; expected one of ${SCENARIO_NAMES.join(', ')}`);
  }
  const store = createAppStore(services);
  await store.loadData();
  if (scenario) await store.deleteAllData();
  if (store.getState().loadStatus !== 'ready') return;
  if (language) store.actions.updateSettings({ language });
  SCENARIOS[scenario]?.(store);
  await store.flushWrites();
}
