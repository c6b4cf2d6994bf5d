import * as ExpoCrypto from 'expo-crypto';
import { TurboModuleRegistry } from 'react-native';

export const crypto = {
    // The synchronous `getRandomBytes` returns `Math.random` bytes in development builds.
    getRandomBytes: (byteCount) => ExpoCrypto.getRandomBytesAsync(byteCount),

    createUuid: () => ExpoCrypto.randomUUID(),

    computeSha256: (text) =>
        ExpoCrypto.digestStringAsync(ExpoCrypto.CryptoDigestAlgorithm.SHA256, text),

    loadPbkdf2() {
        // quick-crypto looks up these modules while it loads. Metro reports an error inside a
        // deferred `require` as fatal, so they are looked up first, where the caller can catch it.
        TurboModuleRegistry.getEnforcing('NitroModules');
        TurboModuleRegistry.getEnforcing('QuickBase64');
        const { pbkdf2 } = require('react-native-quick-crypto');

        return ({ password, salt, iterations, keyLength }) =>
            new Promise((resolve, reject) => {
                pbkdf2(password, salt, iterations, keyLength, 'sha256', (error, key) =>
                    error ? reject(error) : resolve(new Uint8Array(key)),
                );
            });
    },
};
