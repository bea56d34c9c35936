import { addDays } from 'date-fns/addDays';

import { getTemplateItems } from '../../src/catalog/templates';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { selectLocalization } from '../../src/store/selectors';

const LOCATIONS_BY_CATEGORY_ICON = {
  'document-text': 'Glove box',
  restaurant: 'Kitchen locker',
  nutrition: 'Kitchen locker',
  sparkles: 'Kitchen locker',
  flash: 'Rear garage',
  bonfire: 'Rear garage',
  bicycle: 'Rear garage',
  shirt: 'Wardrobe',
  water: 'Washroom',
  medkit: 'Washroom',
  construct: 'Under driver seat',
  'shield-checkmark': 'Cab',
};

const SERVICE_ENTRIES = [
  { dayOffset: -4, odometerKm: 52400, description: 'Two front tyres', costMinorUnits: 43800 },
  { dayOffset: -67, odometerKm: 51150, description: 'Leisure battery', costMinorUnits: 32650 },
  { dayOffset: -240, odometerKm: 45020, description: 'Oil and filters', costMinorUnits: 44990 },
  {
    dayOffset: -600,
    odometerKm: 33800,
    description: 'Brake pads and fluid',
    costMinorUnits: 61240,
  },
  { dayOffset: -960, odometerKm: 21300, description: 'Roof vent seal', costMinorUnits: 28900 },
];

function getDateFromToday(dayOffset) {
  return toCalendarDate(addDays(new Date(), dayOffset));
}

function addDocuments(actions, t) {
  const documents = [
    { type: 'gasCheck', dayOffset: -3 },
    { type: 'insurance', dayOffset: 20 },
    { type: 'inspection', dayOffset: 322 },
    { type: 'other', dayOffset: 415, title: t('documents.suggestions.fireExtinguisher') },
  ];
  for (const { type, dayOffset, title = t(`documents.types.${type}`) } of documents) {
    actions.saveDocument({
      id: type,
      type,
      title,
      issueDate: null,
      expiryDate: getDateFromToday(dayOffset),
      reminderLeadDays: [14, 30],
      photoFileNames: [],
      note: '',
    });
  }
}

/** Adds the vehicle with its documents, service log and load, dated relative to today. */
export function addSampleVehicleRecords({ actions, getState }) {
  actions.completeOnboarding({ name: 'Sunny' });
  actions.updateSettings({ distanceUnit: 'km' });
  actions.updateVehicle({
    plate: 'RS 2027',
    heightCm: 295,
    widthCm: 232,
    lengthCm: 699,
    maxWeightKg: 3500,
    readyWeightKg: 2820,
  });
  actions.updatePayload({
    passengerGrams: 125_000,
    waterGrams: 40_000,
    gasGrams: 24_000,
    extras: [
      { name: 'Awning', weightGrams: 28_000 },
      { name: 'Bikes', weightGrams: 46_000 },
    ],
  });
  addDocuments(actions, selectLocalization(getState()).t);
  for (const [index, { dayOffset, ...entry }] of SERVICE_ENTRIES.entries()) {
    actions.saveServiceEntry({
      ...entry,
      id: `entry-${index}`,
      date: getDateFromToday(dayOffset),
      currency: 'EUR',
    });
  }
  actions.setNextService({
    dueDate: getDateFromToday(125),
    dueOdometerKm: 60000,
    intervalMonths: 12,
    intervalKm: 15000,
    reminderLeadDays: [30],
  });
}

function getTripStatus(index) {
  if (index % 37 === 4) return 'missing';
  return index % 3 === 1 ? 'open' : 'packed';
}

/** A family motorhome three days before its summer holiday. */
export function addSampleData(store) {
  const { actions } = store;
  const { t } = selectLocalization(store.getState());

  function addList({ templateIds, getOverrides, ...list }) {
    const drafts = getTemplateItems(templateIds, t).map((draft, index) => ({
      ...draft,
      storageLocation: LOCATIONS_BY_CATEGORY_ICON[draft.categoryIcon] ?? 'Overhead locker',
      status: 'packed',
      ...getOverrides?.(draft, index),
    }));
    actions.createList({
      name: t(`catalog.templates.${templateIds[0]}`),
      type: 'packing',
      ...list,
      drafts,
    });
  }

  addSampleVehicleRecords(store);
  addList({ listId: 'weekend', templateIds: ['weekendAway'] });
  actions.updateList({ listId: 'weekend', archived: true });
  addList({ listId: 'inventory', type: 'inventory', templateIds: ['alwaysOnBoard'] });
  addList({
    listId: 'trip',
    name: 'Lake Garda',
    templateIds: ['summerHoliday', 'withChildren'],
    getOverrides: (draft, index) => ({
      status: getTripStatus(index),
      weightGrams: index % 13 === 6 ? null : draft.weightGrams,
    }),
  });
  actions.updateList({
    listId: 'trip',
    departureDate: getDateFromToday(3),
    returnDate: getDateFromToday(24),
  });
}
