import { checkEntitlement } from '../entitlement';
import { createTaskQueue } from '../../domain/promises';

/** Checks after the load, on each return to the foreground, and when the store reports a change. */
export function startEntitlementChecks(store) {
  const enqueueTask = createTaskQueue();
  const enqueueCheck = () => enqueueTask(() => checkEntitlement(store));
  return [
    store.subscribe((state) => state.loadStatus, enqueueCheck),
    store.services.device.subscribeToForeground(enqueueCheck),
    store.services.billing.subscribe(enqueueCheck),
  ];
}
