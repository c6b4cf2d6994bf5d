async function computeSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
    );
}

async function derivePbkdf2Key({ password, salt, iterations, keyLength }) {
    const baseKey = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, ['deriveBits']);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(algorithm, baseKey, keyLength * 8));
}

export function createBrowserCrypto() {
    return {
        getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
        createUuid: () => crypto.randomUUID(),
        computeSha256,
        loadPbkdf2: () => derivePbkdf2Key,
    };
}
