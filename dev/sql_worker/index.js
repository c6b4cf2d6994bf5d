import initializeSqlite from '@evolu/sqlite-wasm';
import wasmUrl from '@evolu/sqlite-wasm/sqlite3.wasm';
import { Mutex } from 'async-mutex';

import { createConnectionMethods } from './connection_methods';
import { createFileMethods } from './file_methods';
import { acquirePoolLock } from './pool_lock';

// The pool cannot grow during a statement, which may create a database and its journals.
const SPARE_FILE_COUNT = 6;

async function openEngine() {
    const [sqlite3] = await Promise.all([
        initializeSqlite({ locateFile: () => wasmUrl }),
        acquirePoolLock(() => self.postMessage({ isBlocked: true })),
    ]);
    const pool = await sqlite3.installOpfsSAHPoolVfs({ name: 'tercet' });
    const methods = {
        ...createConnectionMethods(sqlite3, pool),
        ...createFileMethods(sqlite3, pool),
    };
    return { pool, methods };
}

// Without cross-origin isolation, SQLite warns about its other OPFS VFS, which is not used here.
self.sqlite3ApiConfig = { warn: () => {} };

const enginePromise = openEngine();
const requestMutex = new Mutex();

async function handleRequest({ requestId, methodName, args }) {
    try {
        const { pool, methods } = await enginePromise;
        await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
        self.postMessage({ requestId, result: methods[methodName](...args) });
    } catch (error) {
        self.postMessage({ requestId, errorMessage: error.message });
    }
}

self.onmessage = (event) => requestMutex.runExclusive(() => handleRequest(event.data));
