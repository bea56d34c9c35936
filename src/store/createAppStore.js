import { startOfDay } from 'date-fns/startOfDay';
import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { FREE_ENTITLEMENT } from '../domain/premium';
import { createEmptyData } from '../domain/records';
import { createActions } from './createActions';
import { createPersistence } from './persistence/createPersistence';

function createInitialState(services) {
  const data = createEmptyData();
  const now = new Date();
  return {
    data,
    savedData: data,
    loadStatus: 'loading',
    loadError: null,
    recoveryCopy: null,
    saveError: null,
    reminderError: null,
    entitlement: FREE_ENTITLEMENT,
    isEntitlementChecked: false,
    editorDraft: null,
    deviceLocale: services.device.getLocale(),
    now,
    today: startOfDay(now),
  };
}

export function createAppStore(services) {
  const stateStore = createStore(subscribeWithSelector(() => createInitialState(services)));
  return {
    ...stateStore,
    ...createPersistence(stateStore, services),
    actions: createActions(stateStore, services.device.createId),
    services,
  };
}
