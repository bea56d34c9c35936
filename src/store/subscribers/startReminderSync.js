import { shallow } from 'zustand/vanilla/shallow';

import { findById } from '../../domain/collections';
import { DataError } from '../../domain/DataError';
import { getDeadlines } from '../../domain/deadlines';
import { buildReminderPlan, isAwaitingDelivery } from '../../domain/reminders';
import { refreshNotificationPermission } from '../notificationPermission';
import { createTaskQueue, ignoreError } from '../../domain/promises';
import {
  selectIsPremium,
  selectLocale,
  selectLocalization,
  selectReminderBlocker,
} from '../selectors';

/** An expired cache cancels nothing until the store has been asked, since subscriptions renew. */
function selectIsPlanKnown(state) {
  const hasExpiredCache = state.entitlement.isPremium && !selectIsPremium(state);
  return state.loadStatus === 'ready' && (state.isEntitlementChecked || !hasExpiredCache);
}

// `now` changes on each return to the foreground, which covers a change of time zone.
function selectPlanInputs(state) {
  const { documents, nextService } = state.savedData;
  return [
    selectIsPlanKnown(state),
    documents,
    nextService,
    selectReminderBlocker(state),
    selectLocale(state),
    state.now,
  ];
}

async function applyPlan(notifications, state) {
  const { t, formatter } = selectLocalization(state);
  const deadlines = selectReminderBlocker(state) ? [] : getDeadlines(state.savedData, t);
  const now = new Date();
  const plan = buildReminderPlan({ deadlines, now, t, formatter });

  for (const reminder of await notifications.getScheduledReminders()) {
    // Android may deliver late, and opening the app meanwhile must not cancel that reminder.
    const isCurrent =
      findById(plan, reminder.id) || isAwaitingDelivery(reminder, { deadlines, now });
    if (!isCurrent) await notifications.cancelReminder(reminder.id);
  }
  // Android can list alarms that no longer exist, so every reminder is scheduled again.
  for (const reminder of plan) await notifications.scheduleReminder(reminder);
}

export function startReminderSync(store) {
  const enqueueTask = createTaskQueue();

  async function syncReminders() {
    if (!selectIsPlanKnown(store.getState())) return;
    try {
      await applyPlan(store.services.notifications, store.getState());
    } catch (cause) {
      store.setState({ reminderError: new DataError('remindersFailed', { cause }) });
    }
  }

  const refreshPermission = () => refreshNotificationPermission(store).catch(ignoreError);

  return [
    store.subscribe(selectPlanInputs, () => enqueueTask(syncReminders), { equalityFn: shallow }),
    store.subscribe(
      (state) => state.data.vehicle?.id,
      (vehicleId) => vehicleId && refreshPermission(),
    ),
    store.services.device.subscribeToForeground(refreshPermission),
  ];
}
