const LOCK_NAME = 'tercet-file-pool';
const LOCK_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 25;

/** The lock is held until the worker terminates. */
function acquireWebLock() {
    return new Promise((resolve) => {
        navigator.locks.request(LOCK_NAME, () => {
            resolve();
            return new Promise(() => {});
        });
    });
}

async function isFileLocked(fileHandle) {
    try {
        const accessHandle = await fileHandle.createSyncAccessHandle();
        accessHandle.close();
        return false;
    } catch (error) {
        if (error.name === 'NoModificationAllowedError') {
            return true;
        }
        throw error;
    }
}

async function waitUntilFilesUnlocked(directoryHandle) {
    for await (const handle of directoryHandle.values()) {
        if (handle.kind === 'directory') {
            await waitUntilFilesUnlocked(handle);
            continue;
        }
        while (await isFileLocked(handle)) {
            await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        }
    }
}

/**
 * Resolves once no other worker uses the pool, and calls `onBlocked` after `LOCK_TIMEOUT_MS`.
 * A terminating worker can release its web lock before its files, and `installOpfsSAHPoolVfs`
 * deletes the pool if a file is still locked, so both are awaited.
 */
export async function acquirePoolLock(onBlocked) {
    const timeoutId = setTimeout(onBlocked, LOCK_TIMEOUT_MS);
    try {
        await acquireWebLock();
        await waitUntilFilesUnlocked(await navigator.storage.getDirectory());
    } finally {
        clearTimeout(timeoutId);
    }
}
