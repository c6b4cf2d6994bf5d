export const ErrorCode = {
    STORAGE_FULL: 'STORAGE_FULL',
    STORAGE_FAILED: 'STORAGE_FAILED',
    KEYSTORE_UNAVAILABLE: 'KEYSTORE_UNAVAILABLE',
    KEY_MISSING: 'KEY_MISSING',
    DATABASE_MISSING: 'DATABASE_MISSING',
    DATABASE_CORRUPTED: 'DATABASE_CORRUPTED',
    SCHEMA_UNSUPPORTED: 'SCHEMA_UNSUPPORTED',
    BACKUP_UNREADABLE: 'BACKUP_UNREADABLE',
    PAD_READ_ONLY: 'PAD_READ_ONLY',
    SCREEN_LOCK_MISSING: 'SCREEN_LOCK_MISSING',
    LINE_LIMIT_EXCEEDED: 'LINE_LIMIT_EXCEEDED',
    SAVE_FILE_INVALID: 'SAVE_FILE_INVALID',
    SAVE_FILE_TOO_LARGE: 'SAVE_FILE_TOO_LARGE',
    PASSWORD_INCORRECT: 'PASSWORD_INCORRECT',
    TEXT_FILE_TOO_LARGE: 'TEXT_FILE_TOO_LARGE',
    TEXT_FILE_BINARY: 'TEXT_FILE_BINARY',
    TEXT_FILE_NOT_UTF8: 'TEXT_FILE_NOT_UTF8',
    TEXT_FILE_EMPTY: 'TEXT_FILE_EMPTY',
};

/**
 * An expected failure. `code` selects the text that the user reads. `message` is for developers,
 * and never contains note text, a password or a key.
 */
export class AppError extends Error {
    constructor(code, message) {
        super(message);
        this.name = 'AppError';
        this.code = code;
    }
}
