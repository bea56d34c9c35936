import { CATEGORIES, translateCategory } from './categories';
import { ITEMS_BY_CATEGORY } from './items';

/** A template's name is the translation `catalog.templates.<id>`. */
export const TEMPLATES = [
  { id: 'alwaysOnBoard', icon: 'cube', listType: 'inventory', isAddOn: false },
  { id: 'summerHoliday', icon: 'sunny', listType: 'packing', isAddOn: false },
  { id: 'weekendAway', icon: 'bonfire', listType: 'packing', isAddOn: false },
  { id: 'winterCamping', icon: 'snow', listType: 'packing', isAddOn: false },
  { id: 'withChildren', icon: 'happy', listType: 'packing', isAddOn: true },
  { id: 'withDog', icon: 'paw', listType: 'packing', isAddOn: true },
];

const ITEMS_IN_CATEGORY_ORDER = CATEGORIES.flatMap((category) =>
  ITEMS_BY_CATEGORY[category.id].map((item) => ({ ...item, category })),
);

function createItemDraft(item, quantity, t) {
  const category = translateCategory(item.category, t);
  return {
    name: t(`catalog.items.${item.id}`),
    categoryName: category.name,
    categoryIcon: category.icon,
    quantity,
    weightGrams: item.weightGrams,
  };
}

/** Returns the quantity of `item` in each template of `templateIds` that contains it. */
function getTemplateQuantities(item, templateIds) {
  return templateIds
    .filter((templateId) => item.templateIds.includes(templateId))
    .map((templateId) => item.quantityByTemplate?.[templateId] ?? item.quantity);
}

/**
 * Returns the item drafts of the templates in `templateIds`, in category order.
 * An item that is in several of them appears once, with the largest quantity.
 */
export function getTemplateItems(templateIds, t) {
  return ITEMS_IN_CATEGORY_ORDER.flatMap((item) => {
    const quantities = getTemplateQuantities(item, templateIds);
    return quantities.length > 0 ? [createItemDraft(item, Math.max(...quantities), t)] : [];
  });
}

/** Returns every catalogue item as a draft, in category order. */
export function getCatalogItems(t) {
  return ITEMS_IN_CATEGORY_ORDER.map((item) => createItemDraft(item, item.quantity, t));
}
