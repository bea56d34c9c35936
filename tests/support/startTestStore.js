import { createAppStore } from '../../src/store/createAppStore';
import { startStore } from '../../src/store/startStore';
import { installFakeClock, SETTLE_MS } from './clock';
import { createSeededServices } from './seedData';

let stopStore;

installFakeClock();
afterEach(() => stopStore?.());

export function waitForSubscribers() {
  return jest.advanceTimersByTimeAsync(SETTLE_MS);
}

/** Starts a store with its subscribers on `services`. A store that is running stops first. */
export async function startTestStore(services) {
  stopStore?.();
  const store = createAppStore(services);
  stopStore = startStore(store);
  await waitForSubscribers();
  return store;
}

export async function startSeededStore(seed) {
  return startTestStore(await createSeededServices(seed));
}
