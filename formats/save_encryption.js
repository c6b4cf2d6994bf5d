import { fromByteArray, toByteArray } from 'base64-js';
import { secretbox } from 'tweetnacl';

import { AppError, ErrorCode } from '../model/errors';
import { deriveKey } from './key_derivation';

export const KDF_NAME = 'pbkdf2-sha256';
export const MIN_ITERATIONS = 100_000;
export const MAX_ITERATIONS = 5_000_000;
export const EXPORT_ITERATIONS = 600_000;

/** Lengths in bytes. */
export const SALT_LENGTH = 16;
export const NONCE_LENGTH = secretbox.nonceLength;
export const AUTHENTICATION_TAG_LENGTH = secretbox.overheadLength;

/** Returns the length of the base64 body that `encryptBody` produces for `plaintext`. */
export function getEncryptedBodyLength(plaintext) {
    return 4 * Math.ceil((plaintext.length + AUTHENTICATION_TAG_LENGTH) / 3);
}

/**
 * @param {Uint8Array} plaintext
 * @returns {Promise<{headerFields: object, body: string}>} The base64 body, and the fields that
 *     only the header of a protected file has.
 */
export async function encryptBody(plaintext, password, crypto) {
    const salt = await crypto.getRandomBytes(SALT_LENGTH);
    const nonce = await crypto.getRandomBytes(NONCE_LENGTH);
    const key = await deriveKey({ password, salt, iterations: EXPORT_ITERATIONS }, crypto);
    const body = fromByteArray(secretbox(plaintext, nonce, key));
    const headerFields = {
        kdf: KDF_NAME,
        iterations: EXPORT_ITERATIONS,
        salt: fromByteArray(salt),
        nonce: fromByteArray(nonce),
        checksum: await crypto.computeSha256(body),
    };
    return { headerFields, body };
}

/**
 * @param {SaveFile} saveFile A protected file whose checksum has been verified.
 * @returns {Promise<Uint8Array>} The plaintext.
 * @throws {AppError} PASSWORD_INCORRECT.
 */
export async function decryptBody({ header, body }, password, crypto) {
    const salt = toByteArray(header.salt);
    const key = await deriveKey({ password, salt, iterations: header.iterations }, crypto);
    const plaintext = secretbox.open(toByteArray(body), toByteArray(header.nonce), key);
    if (plaintext === null) {
        throw new AppError(ErrorCode.PASSWORD_INCORRECT, 'secretbox authentication failed');
    }
    return plaintext;
}
