// Every value is an Ionicons name that also has an "-outline" variant.

export const LIST_TYPE_TILES = {
  packing: { icon: 'bag-check', tone: 'success' },
  inventory: { icon: 'cube', tone: 'info' },
};

export const DEADLINE_ICONS = {
  inspection: 'car',
  gasCheck: 'flame',
  insurance: 'shield-checkmark',
  registration: 'id-card',
  other: 'document-text',
  service: 'construct',
};

export const CATEGORY_ICONS = [
  'cube',
  'restaurant',
  'nutrition',
  'flash',
  'bonfire',
  'shirt',
  'water',
  'bed',
  'medkit',
  'sparkles',
  'phone-portrait',
  'bicycle',
  'construct',
  'shield-checkmark',
  'document-text',
  'happy',
  'paw',
  'sunny',
  'snow',
  'boat',
  'book',
  'camera',
  'wine',
  'fish',
];

export function getCategoryIcon(category) {
  return CATEGORY_ICONS.includes(category?.icon) ? category.icon : CATEGORY_ICONS[0];
}
