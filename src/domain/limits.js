export const MAX_VEHICLE_NAME_LENGTH = 40;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_CATEGORY_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 80;
export const MAX_PLATE_LENGTH = 15;
export const MAX_NOTE_LENGTH = 500;
export const MAX_STORAGE_LOCATION_LENGTH = 40;
export const MAX_QUANTITY = 999;
export const MAX_ITEM_WEIGHT_GRAMS = 999_000;
export const MAX_ITEMS_PER_LIST = 3000;
export const MAX_DOCUMENT_PHOTOS = 5;
export const MAX_IMPORT_BYTES = 5_000_000;

// Android's AsyncStorage writes a value over about 2 MB and then cannot read it.
export const MAX_STORED_VALUE_BYTES = 1_800_000;
