function savePermission(store, notificationsGranted) {
  const { loadStatus, data } = store.getState();
  if (loadStatus === 'ready' && data.settings.notificationsGranted !== notificationsGranted) {
    store.actions.updateSettings({ notificationsGranted });
  }
}

export async function refreshNotificationPermission(store) {
  const { granted } = await store.services.notifications.getPermission();
  savePermission(store, granted);
}

export async function requestNotificationPermission(store) {
  const { granted } = await store.services.notifications.requestPermission();
  savePermission(store, granted);
}

/** Shows the system prompt while the system still allows it, and the app's settings otherwise. */
export async function enableNotifications(store) {
  const { canAskAgain } = await store.services.notifications.getPermission();
  if (canAskAgain) await requestNotificationPermission(store);
  else await store.services.device.openSettings();
}
