import * as ExpoCrypto from 'expo-crypto';
import { TurboModuleRegistry } from 'react-native';
import { pbkdf2 } from 'react-native-quick-crypto';

import { crypto } from '../../device/crypto';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digestStringAsync: jest.fn(),
    getRandomBytesAsync: jest.fn(),
}));
jest.mock('react-native-quick-crypto', () => ({ pbkdf2: jest.fn(require('node:crypto').pbkdf2) }));

const RFC_7914_INPUT = {
    password: Buffer.from('passwd'),
    salt: Buffer.from('salt'),
    iterations: 1,
    keyLength: 32,
};
const RFC_7914_KEY = '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc';

test('getRandomBytes uses the generator that has no Math.random fallback', async () => {
    await crypto.getRandomBytes(32);

    expect(ExpoCrypto.getRandomBytesAsync).toHaveBeenCalledWith(32);
});

test('computeSha256 digests the text with SHA-256', async () => {
    await crypto.computeSha256('body');

    expect(ExpoCrypto.digestStringAsync).toHaveBeenCalledWith('SHA-256', 'body');
});

test('loadPbkdf2 throws when the native module is not linked', () => {
    expect(() => crypto.loadPbkdf2()).toThrow('NitroModules');
});

describe('with the native module linked', () => {
    let registrySpy;

    beforeEach(() => {
        registrySpy = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({});
    });

    afterEach(() => registrySpy.mockRestore());

    test('PBKDF2 derives the test vector of RFC 7914', async () => {
        const key = await crypto.loadPbkdf2()(RFC_7914_INPUT);

        expect(Buffer.from(key).toString('hex')).toBe(RFC_7914_KEY);
    });

    test('PBKDF2 rejects with the native error', async () => {
        pbkdf2.mockImplementationOnce((...parameters) => parameters.at(-1)(new Error('OpenSSL')));

        await expect(crypto.loadPbkdf2()(RFC_7914_INPUT)).rejects.toThrow('OpenSSL');
    });
});
