import { findById } from '../domain/collections';
import { groupListItems, mergeGroupsByName } from '../domain/grouping';
import { getActiveLists } from '../domain/lists';
import { getReminderBlocker, hasPremium } from '../domain/premium';
import { getFormatter } from '../i18n/formatter';
import { getTranslator } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/languages';

export function selectLanguage({ data, deviceLocale }) {
  return resolveLanguage([data.settings.language, ...deviceLocale.languageCodes]);
}

/** Returns the app's language with the device's region, as a BCP 47 tag. */
export function selectLocale(state) {
  return [selectLanguage(state), state.deviceLocale.regionCode].filter(Boolean).join('-');
}

export function selectFormatter(state) {
  return getFormatter(selectLocale(state));
}

/** Returns what code outside React needs to produce text. */
export function selectLocalization(state) {
  const language = selectLanguage(state);
  return {
    language,
    locale: selectLocale(state),
    t: getTranslator(language),
    formatter: selectFormatter(state),
  };
}

export function selectDistanceUnit({ data, deviceLocale }) {
  return data.settings.distanceUnit ?? deviceLocale.distanceUnit;
}

export function selectIsPremium({ entitlement, now }) {
  return hasPremium(entitlement, now);
}

export function selectReminderBlocker(state) {
  const { notificationsGranted } = state.data.settings;
  return getReminderBlocker({ isPremium: selectIsPremium(state), notificationsGranted });
}

export function selectList({ data }, listId) {
  return findById(data.lists, listId);
}

export function selectListGroups(state, listId) {
  return groupListItems({
    itemOrder: selectList(state, listId).itemOrder,
    items: state.data.itemsByListId[listId],
    categories: state.data.categoriesByListId[listId],
    locale: selectLocale(state),
  });
}

/** Returns the items of a list that match `predicate`, in screen order, each with its `category`. */
export function selectItemsWithCategory(state, listId, predicate) {
  return selectListGroups(state, listId).flatMap(({ category, items }) =>
    items.filter(predicate).map((item) => ({ ...item, category })),
  );
}

/** Returns the items of every active list, grouped by category name. */
export function selectTravelGroups(state) {
  return mergeGroupsByName(
    getActiveLists(state.data.lists).flatMap((list) => selectListGroups(state, list.id)),
  );
}
