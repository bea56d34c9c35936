import { getPhotoFileNames } from '../../src/domain/photoReferences';
import { createAppStore } from '../../src/store/createAppStore';
import { getDateFromToday } from './clock';
import { createTestServices, PHOTO_BASE64 } from './createTestServices';

/** `items` are names or item drafts. The list's id is its name in lower case. */
export function buildList({ name = 'Trip', items = [], ...fields } = {}) {
  const drafts = items.map((item) => (typeof item === 'string' ? { name: item } : item));
  return {
    listId: name.toLowerCase().replace(/\W/g, '-'),
    name,
    type: 'packing',
    drafts,
    ...fields,
  };
}

export function buildDocument({ title = 'Insurance', expiresInDays = 100, ...fields } = {}) {
  return {
    id: title.toLowerCase().replace(/\W/g, '-'),
    type: 'insurance',
    title,
    issueDate: null,
    expiryDate: getDateFromToday(expiresInDays),
    reminderLeadDays: [14],
    photoFileNames: [],
    note: '',
    ...fields,
  };
}

export function buildServiceEntry(fields) {
  return {
    id: 'entry',
    date: '2027-04-22',
    description: 'Oil change',
    odometerKm: null,
    costMinorUnits: null,
    currency: 'EUR',
    ...fields,
  };
}

export function buildNextService(fields) {
  return {
    dueDate: getDateFromToday(125),
    dueOdometerKm: null,
    intervalMonths: null,
    intervalKm: null,
    reminderLeadDays: [30],
    ...fields,
  };
}

/** Returns test services whose storage holds an onboarded app with the given records. */
export async function createSeededServices({
  vehicle,
  settings,
  lists = [],
  documents = [],
  serviceEntries = [],
  nextService = null,
  ...serviceOptions
} = {}) {
  const services = createTestServices(serviceOptions);
  const { actions, loadData, flushWrites, getState } = createAppStore(services);
  await loadData();
  actions.completeOnboarding({ name: 'Sunny' });
  actions.updateVehicle(vehicle);
  actions.updateSettings({ notificationsGranted: true, hasSeenAppPauseHint: true, ...settings });
  for (const { drafts, ...list } of lists) {
    actions.createList({ ...list, drafts });
    actions.updateList(list);
  }
  documents.forEach(actions.saveDocument);
  serviceEntries.forEach(actions.saveServiceEntry);
  actions.setNextService(nextService);
  for (const fileName of getPhotoFileNames(getState().data))
    await services.photos.writeBase64(fileName, PHOTO_BASE64);
  await flushWrites();
  return services;
}

/** Returns the data that a restart would load. */
export async function readStoredData(services) {
  const store = createAppStore(services);
  await store.loadData();
  return store.getState().data;
}
