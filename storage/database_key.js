import { AppError, ErrorCode } from '../model/errors';

const KEY_BYTE_COUNT = 32;

function createKeystoreError(methodName) {
    return new AppError(
        ErrorCode.KEYSTORE_UNAVAILABLE,
        `Keystore call failed: method=${methodName}`,
    );
}

/** Resolves with null only if the keystore answers that it has no key. */
export async function readDatabaseKey({ keystore }) {
    try {
        return await keystore.readKey();
    } catch {
        throw createKeystoreError('readKey');
    }
}

/** Call only after `readDatabaseKey` has resolved with null. */
export async function createDatabaseKey({ keystore, crypto }) {
    const keyBytes = await crypto.getRandomBytes(KEY_BYTE_COUNT);
    const hexKey = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    try {
        await keystore.writeKey(hexKey);
    } catch {
        throw createKeystoreError('writeKey');
    }
    return hexKey;
}
