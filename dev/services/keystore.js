const STORAGE_KEY = 'tercet.databaseKey';

export function createBrowserKeystore() {
    return {
        readKey: async () => localStorage.getItem(STORAGE_KEY),
        writeKey: async (hexKey) => localStorage.setItem(STORAGE_KEY, hexKey),
    };
}

export function deleteKey() {
    localStorage.removeItem(STORAGE_KEY);
}
