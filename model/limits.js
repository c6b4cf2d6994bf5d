/** Line length in UTF-16 code units. */
export const MAX_LINE_LENGTH = 10_000;
/** Lines and subnotes of all three pads together. */
export const MAX_LINE_COUNT = 100_000;
export const MAX_UNDO_COUNT = 100;

/** Name and password lengths in code points. */
export const MAX_PAD_NAME_LENGTH = 24;
export const MAX_BACKUP_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 6;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_SAVE_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_TEXT_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;

export function countCodePoints(text) {
    return Array.from(text).length;
}
