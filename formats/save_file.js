import { getDayKey } from '../model/backups';
import { assertLineCount, assertSaveFileSize } from './limit_checks';
import { parseContent } from './save_content';
import { decryptBody, encryptBody, getEncryptedBodyLength } from './save_encryption';
import {
    contentSchema,
    encryptedBodySchema,
    FORMAT_NAME,
    FORMAT_VERSION,
    saveFileSchema,
} from './save_schema';
import { createInvalidSaveError, parseJsonBytes, parseWithSchema } from './save_validation';
import { encodeUtf8 } from './utf8';

/**
 * @typedef {object} SaveFile
 * @property {{protected: boolean, createdAt: number}} header Also holds the encryption parameters.
 * @property {string|object} body Base64 ciphertext if protected, and otherwise unvalidated content.
 */

/** Returns the file name for the local date of `createdAt`. */
export function getSaveFileName(createdAt) {
    return `tercet-${getDayKey(createdAt)}.padsave`;
}

async function protectSaveFile(saveFile, password, crypto) {
    const plaintext = encodeUtf8(JSON.stringify(saveFile.body));
    // secretbox runs at about 2 MB/s without a JIT, so an oversized body is refused before it.
    assertSaveFileSize(getEncryptedBodyLength(plaintext));
    const { headerFields, body } = await encryptBody(plaintext, password, crypto);
    return { header: { ...saveFile.header, protected: true, ...headerFields }, body };
}

/**
 * @param {{content: Content, password: ?string, createdAt: number}} options A null `password`
 *     gives an unprotected file.
 * @param {Crypto} crypto
 * @returns {Promise<string>} The text of the file.
 * @throws {AppError} LINE_LIMIT_EXCEEDED or SAVE_FILE_TOO_LARGE.
 */
export async function encodeSaveFile({ content, password, createdAt }, crypto) {
    assertLineCount(content.lines.length);
    const unprotectedFile = {
        header: { format: FORMAT_NAME, version: FORMAT_VERSION, protected: false, createdAt },
        body: { pads: content.pads, lines: content.lines },
    };
    const saveFile =
        password === null
            ? unprotectedFile
            : await protectSaveFile(unprotectedFile, password, crypto);
    const text = JSON.stringify(saveFile);
    assertSaveFileSize(encodeUtf8(text).length);
    return text;
}

/**
 * Reads a file and validates its header and checksum, neither of which needs the password.
 * @param {PickedFile} pickedFile
 * @param {Crypto} crypto
 * @returns {Promise<SaveFile>}
 * @throws {AppError} SAVE_FILE_TOO_LARGE or SAVE_FILE_INVALID.
 */
export async function readSaveFile(pickedFile, crypto) {
    assertSaveFileSize(pickedFile.size);
    const json = parseJsonBytes(await pickedFile.readBytes());
    const { header } = parseWithSchema(saveFileSchema, json, 'file');
    const bodySchema = header.protected ? encryptedBodySchema : contentSchema;
    const body = parseWithSchema(bodySchema, json.body, 'body');
    if (header.protected && (await crypto.computeSha256(body)) !== header.checksum) {
        throw createInvalidSaveError(`checksum mismatch, bodyLength=${body.length}`);
    }
    return { header, body };
}

/**
 * @param {SaveFile} saveFile The result of `readSaveFile`. It is not modified.
 * @param {?string} password Ignored for an unprotected file.
 * @param {Crypto} crypto
 * @returns {Promise<Content>}
 * @throws {AppError} PASSWORD_INCORRECT, SAVE_FILE_INVALID or LINE_LIMIT_EXCEEDED.
 */
export async function decodeSaveContent(saveFile, password, crypto) {
    if (!saveFile.header.protected) {
        return parseContent(saveFile.body);
    }
    return parseContent(parseJsonBytes(await decryptBody(saveFile, password, crypto)));
}
