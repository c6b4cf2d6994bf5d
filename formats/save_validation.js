import { AppError, ErrorCode } from '../model/errors';
import { decodeUtf8 } from './utf8';

/** `reason` must not quote the file, because any part of a corrupted file can be note text. */
export function createInvalidSaveError(reason) {
    return new AppError(ErrorCode.SAVE_FILE_INVALID, `Invalid save file: ${reason}`);
}

export function parseJsonBytes(bytes) {
    const text = decodeUtf8(bytes, ErrorCode.SAVE_FILE_INVALID);
    try {
        return JSON.parse(text);
    } catch {
        // The message of a SyntaxError quotes the input.
        throw createInvalidSaveError(`malformed JSON, byteCount=${bytes.length}`);
    }
}

/** Returns the output of the zod `schema`. `rootPath` locates `value` in the error message. */
export function parseWithSchema(schema, value, rootPath) {
    const result = schema.safeParse(value);
    if (!result.success) {
        const { code, path } = result.error.issues[0];
        throw createInvalidSaveError(`code=${code}, path=${[rootPath, ...path].join('.')}`);
    }
    return result.data;
}
