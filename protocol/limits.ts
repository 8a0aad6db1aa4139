/** Applies to display names, topic names, field names, aliases and units. */
export const MAX_NAME_LENGTH = 40;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_FIELD_COUNT = 50;
export const MAX_ALIAS_COUNT = 20;
export const MAX_CHOICE_COUNT = 100;
export const MAX_FORMULA_TOKEN_COUNT = 60;
export const MAX_CARD_VALUE_COUNT = 3;
/** Keeps integers exact and sums finite. */
export const MAX_NUMBER_MAGNITUDE = 1e15;
export const MAX_PHOTO_BYTE_LENGTH = 5 * 1024 * 1024;

export const MIN_TIMESTAMP = Date.UTC(1900, 0, 1);
export const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);
