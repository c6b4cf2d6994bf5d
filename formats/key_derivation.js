import { encodeUtf8 } from './utf8';

const KEY_LENGTH = 32;
const BYTES_PER_WORD = 4;

/** @type {Pbkdf2} */
async function computePbkdf2InJavaScript({ password, salt, iterations, keyLength }) {
    // crypto-es builds its cipher tables when it loads, so a static import would delay each launch.
    const { PBKDF2, SHA256Algo, WordArray } = require('crypto-es');
    const wordCount = keyLength / BYTES_PER_WORD;
    const { words } = PBKDF2(WordArray.create(password), WordArray.create(salt), {
        hasher: SHA256Algo,
        iterations,
        keySize: wordCount,
    });
    const keyView = new DataView(new ArrayBuffer(keyLength));
    for (let wordIndex = 0; wordIndex < wordCount; wordIndex += 1) {
        keyView.setInt32(wordIndex * BYTES_PER_WORD, words[wordIndex]);
    }
    return new Uint8Array(keyView.buffer);
}

function selectPbkdf2(crypto) {
    try {
        return crypto.loadPbkdf2();
    } catch {
        // crypto-es blocks for about a minute at 600,000 iterations without a JIT, but an import
        // may be the only remaining copy of the notes.
        return computePbkdf2InJavaScript;
    }
}

/**
 * PBKDF2-HMAC-SHA256 over the UTF-8 of the NFC-normalized, untrimmed `password`.
 * @param {{password: string, salt: Uint8Array, iterations: number}} parameters
 * @param {Crypto} crypto
 * @returns {Promise<Uint8Array>} A 32-byte key.
 */
export function deriveKey({ password, salt, iterations }, crypto) {
    const computePbkdf2 = selectPbkdf2(crypto);
    return computePbkdf2({
        password: encodeUtf8(password.normalize('NFC')),
        salt,
        iterations,
        keyLength: KEY_LENGTH,
    });
}
