export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 256;
export const MAX_IMPORT_FILE_BYTES = 20 * 1024 * 1024;
/** The sum of an XLSX file's entries after decompression. */
export const MAX_IMPORT_UNPACKED_BYTES = 5 * MAX_IMPORT_FILE_BYTES;
export const MAX_LISTED_ROW_ERROR_COUNT = 200;
export const IMPORT_PREVIEW_ROW_COUNT = 5;
