import { AppError } from '../model/errors';

export function encodeUtf8(text) {
    return new TextEncoder().encode(text);
}

/**
 * Decodes `bytes` and drops a byte order mark.
 * @throws {AppError} `errorCode`, if `bytes` is not valid UTF-8.
 */
export function decodeUtf8(bytes, errorCode) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw new AppError(errorCode, `Invalid UTF-8: byteCount=${bytes.length}`);
    }
}
