import { ErrorCode } from '../model/errors';
import {
    BYTES_PER_MEGABYTE,
    MAX_LINE_COUNT,
    MAX_SAVE_FILE_BYTES,
    MAX_TEXT_FILE_BYTES,
} from '../model/limits';
import { formatCount } from '../model/display_text';

const formatMegabytes = (byteCount) => `${byteCount / BYTES_PER_MEGABYTE} MB`;

const MESSAGES_BY_CODE = {
    [ErrorCode.STORAGE_FULL]: 'Storage full, change not saved',
    [ErrorCode.KEYSTORE_UNAVAILABLE]: 'The phone’s secure storage did not answer',
    [ErrorCode.SCHEMA_UNSUPPORTED]: 'This needs a newer version of Tercet',
    [ErrorCode.BACKUP_UNREADABLE]: 'This backup is damaged and cannot be opened',
    [ErrorCode.PAD_READ_ONLY]: 'This pad is read-only',
    [ErrorCode.SCREEN_LOCK_MISSING]: 'Set a screen lock in your phone’s settings first',
    [ErrorCode.LINE_LIMIT_EXCEEDED]: `That is over the limit of ${formatCount(MAX_LINE_COUNT, 'line')}. Nothing was changed.`,
    [ErrorCode.SAVE_FILE_INVALID]: 'Not a valid save',
    [ErrorCode.SAVE_FILE_TOO_LARGE]: `That save is over the limit of ${formatMegabytes(MAX_SAVE_FILE_BYTES)}`,
    [ErrorCode.PASSWORD_INCORRECT]: 'Password incorrect',
    [ErrorCode.TEXT_FILE_TOO_LARGE]: `That file is over the limit of ${formatMegabytes(MAX_TEXT_FILE_BYTES)}`,
    [ErrorCode.TEXT_FILE_BINARY]: 'That is not a text file. Choose a .txt or .md file.',
    [ErrorCode.TEXT_FILE_NOT_UTF8]: 'That file is not UTF-8. Save it as UTF-8, then try again.',
    [ErrorCode.TEXT_FILE_EMPTY]: 'That file has no text in it',
};

/** The text that the user reads for `error`. `fallbackMessage` names the action that failed. */
export function getErrorMessage(error, fallbackMessage) {
    return MESSAGES_BY_CODE[error.code] ?? fallbackMessage;
}
