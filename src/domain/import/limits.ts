export const MAX_ROW_COUNT = 10_000;
/** Leaves room for the rows above the header, which do not count towards `MAX_ROW_COUNT`. */
export const MAX_GRID_ROW_COUNT = MAX_ROW_COUNT + 1000;
export const MAX_COLUMN_COUNT = 200;
export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTE_LENGTH = 20 * MEGABYTE;
export const MAX_UNZIPPED_BYTE_LENGTH = 40 * MEGABYTE;
