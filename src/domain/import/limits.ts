export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 200;
/** Allows for titles and headers, which do not count towards `MAX_ROW_COUNT`. */
export const MAX_GRID_ROW_COUNT = MAX_ROW_COUNT + 1000;
/** Allows for ten years of dates across the top, which become rows. */
export const MAX_GRID_COLUMN_COUNT = 4000;
export const MAX_GRID_CELL_COUNT = MAX_GRID_ROW_COUNT * MAX_COLUMN_COUNT;
/** The rows of a worksheet. A CSV file may have as many lines, blank ones included. */
export const MAX_LINE_COUNT = 1_048_576;
export const MEGABYTE = 1024 * 1024;
/** The characters of one CSV row outside its quoted cells. It bounds the row's cell count. */
export const MAX_UNQUOTED_ROW_LENGTH = 1024 * 1024;
export const MAX_FILE_BYTE_LENGTH = 20 * MEGABYTE;
export const MAX_UNZIPPED_BYTE_LENGTH = 40 * MEGABYTE;
