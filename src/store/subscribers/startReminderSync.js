import { shallow } from 'zustand/vanilla/shallow';

import { DataError } from '../../domain/DataError';
import { getDeadlines } from '../../domain/deadlines';
import { buildReminderPlan } from '../../domain/reminders';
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

function selectPlan(state) {
  if (selectReminderBlocker(state)) return [];
  const { t, formatter } = selectLocalization(state);
  const deadlines = getDeadlines(state.savedData, t);
  return buildReminderPlan({ deadlines, now: new Date(), t, formatter });
}

async function applyPlan(notifications, plan) {
  const plannedIds = new Set(plan.map((reminder) => reminder.id));
  for (const id of await notifications.getScheduledIds()) {
    if (!plannedIds.has(id)) await notifications.cancelReminder(id);
  }
  // Android can list alarms that no longer exist, so every reminder is scheduled again.
  for (const reminder of plan) await notifications.scheduleReminder(reminder);
}

export function startReminderSync(store) {
  const enqueueTask = createTaskQueue();

  async function syncReminders() {
    if (!selectIsPlanKnown(store.getState())) return;
    try {
      await applyPlan(store.services.notifications, selectPlan(store.getState()));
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
