/** Catalogue categories, in the order in which a list created from a template shows them. */
export const CATEGORIES = [
  { id: 'documents', icon: 'document-text' },
  { id: 'kitchen', icon: 'restaurant' },
  { id: 'food', icon: 'nutrition' },
  { id: 'powerAndWater', icon: 'flash' },
  { id: 'outdoor', icon: 'bonfire' },
  { id: 'clothes', icon: 'shirt' },
  { id: 'bathroom', icon: 'water' },
  { id: 'sleeping', icon: 'bed' },
  { id: 'health', icon: 'medkit' },
  { id: 'cleaning', icon: 'sparkles' },
  { id: 'electronics', icon: 'phone-portrait' },
  { id: 'leisure', icon: 'bicycle' },
  { id: 'tools', icon: 'construct' },
  { id: 'safety', icon: 'shield-checkmark' },
  { id: 'children', icon: 'happy' },
  { id: 'dog', icon: 'paw' },
];

export function translateCategory({ id, icon }, t) {
  return { name: t(`catalog.categories.${id}`), icon };
}

/** Returns every category as `{ name, icon }`, named in the language of `t`. */
export function getCatalogCategories(t) {
  return CATEGORIES.map((category) => translateCategory(category, t));
}
