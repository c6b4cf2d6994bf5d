import { deriveKey } from '../../formats/key_derivation';
import { createNodeCrypto } from '../support/node_crypto';

const PARAMETERS = {
    password: ' caf\u00E9 🔑',
    salt: Uint8Array.from({ length: 16 }, (value, index) => 240 + index),
    iterations: 1000,
};
// Computed from PARAMETERS with Python's hashlib.pbkdf2_hmac.
const EXPECTED_KEY = '6f8193d6559e3938514bedb6db1c53d4dc8a527031b0ce1092309a955cd460d0';

async function deriveHexKey(parameters, crypto) {
    return Buffer.from(await deriveKey(parameters, crypto)).toString('hex');
}

test('the native implementation gives the known key', async () => {
    expect(await deriveHexKey(PARAMETERS, createNodeCrypto())).toBe(EXPECTED_KEY);
});

test('crypto-es gives the known key if the native module does not load', async () => {
    const crypto = {
        loadPbkdf2: () => {
            throw new Error('Native module not found');
        },
    };

    expect(await deriveHexKey(PARAMETERS, crypto)).toBe(EXPECTED_KEY);
});

test('a failure of the loaded native module does not fall back to crypto-es', async () => {
    const crypto = { loadPbkdf2: () => () => Promise.reject(new Error('Derivation failed')) };

    await expect(deriveKey(PARAMETERS, crypto)).rejects.toThrow('Derivation failed');
});

test('a decomposed password gives the same key', async () => {
    const parameters = { ...PARAMETERS, password: PARAMETERS.password.normalize('NFD') };

    expect(await deriveHexKey(parameters, createNodeCrypto())).toBe(EXPECTED_KEY);
});
