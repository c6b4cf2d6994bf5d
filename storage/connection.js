import { AppError, ErrorCode } from '../model/errors';

// expo-sqlite reports no usable error number, so errors are identified by SQLite's message.
const ERROR_PATTERNS = [
    [/database or disk is full/, ErrorCode.STORAGE_FULL],
    [/file is not a database|disk image is malformed/, ErrorCode.DATABASE_CORRUPTED],
    // SQLCipher 4.7, which expo-sqlite ships, zeroes a page that fails authentication. The call that
    // reads it can fail with either of the first two messages, and each later call with the third.
    [/SQL logic error|malformed JSON|out of memory/, ErrorCode.DATABASE_CORRUPTED],
];

/** Drops the driver's message, which can quote an argument: note text or the key. */
function throwStorageError(error, sql) {
    if (error instanceof AppError) throw error;
    const matchedPattern = ERROR_PATTERNS.find(([pattern]) => pattern.test(error.message));
    const code = matchedPattern?.[1] ?? ErrorCode.STORAGE_FAILED;
    const statement = sql.trim().split(/\s+/, 2).join(' ');
    throw new AppError(code, `SQL call failed: code=${code}, statement=${statement}`);
}

/** Runs `task`. If it fails, runs `cleanUp` and rejects with the first error. */
export async function cleanUpOnError(task, cleanUp) {
    try {
        return await task();
    } catch (error) {
        await Promise.allSettled([cleanUp()]);
        throw error;
    }
}

/** The `x'…'` form makes SQLCipher use `hexKey` as the raw key instead of as a passphrase. */
export function formatRawKey(hexKey) {
    return `x'${hexKey}'`;
}

/** @returns {Promise<SqlConnection>} A keyed connection whose SQL calls reject with `AppError`. */
export async function openConnection(sqlDriver, path, hexKey) {
    const driverConnection = await sqlDriver
        .openConnection(path)
        .catch((error) => throwStorageError(error, 'open'));
    const connection = {
        execute: (sql) =>
            driverConnection.execute(sql).catch((error) => throwStorageError(error, sql)),
        query: (sql, parameters) =>
            driverConnection.query(sql, parameters).catch((error) => throwStorageError(error, sql)),
        close: () => driverConnection.close().catch((error) => throwStorageError(error, 'close')),
    };
    await cleanUpOnError(async () => {
        await connection.execute(`PRAGMA key = "${formatRawKey(hexKey)}"`);
        // PRAGMA key accepts a wrong key. The first read detects it.
        await connection.query('SELECT count(*) FROM sqlite_master');
        // SQLCipher does not encrypt temporary files, so sorting must stay in memory.
        await connection.execute(
            'PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY',
        );
    }, connection.close);
    return connection;
}

/** Opens a connection for the duration of `task`. */
export async function runWithConnection(sqlDriver, path, hexKey, task) {
    const connection = await openConnection(sqlDriver, path, hexKey);
    const result = await cleanUpOnError(() => task(connection), connection.close);
    await connection.close();
    return result;
}

export function runTransaction(connection, task) {
    // After a disk-full error SQLite has rolled back already, and ROLLBACK itself fails.
    return cleanUpOnError(
        async () => {
            await connection.query('BEGIN');
            await task();
            await connection.query('COMMIT');
        },
        () => connection.execute('ROLLBACK'),
    );
}
