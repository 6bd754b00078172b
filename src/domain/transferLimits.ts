export const MAX_TEXT_BYTES = 50_000_000;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 1000;
/** Above the text limit, so that the backup of 100,000 licenses restores. */
export const MAX_BACKUP_JSON_BYTES = 200_000_000;
/** The sum of the files that one import extracts, or one backup holds. */
export const MAX_ARCHIVE_BYTES = 20_000_000_000;
