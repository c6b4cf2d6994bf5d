import { createHash, pbkdf2, randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

async function computePbkdf2({ password, salt, iterations, keyLength }) {
    return new Uint8Array(await promisify(pbkdf2)(password, salt, iterations, keyLength, 'sha256'));
}

/** @returns {Crypto} The crypto service on `node:crypto`. */
export function createNodeCrypto() {
    return {
        getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
        createUuid: () => randomUUID(),
        computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
        loadPbkdf2: () => computePbkdf2,
    };
}
