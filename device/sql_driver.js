import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { AppError, ErrorCode } from '../model/errors';

export const sqlDriver = {
    async openConnection(path) {
        // A shared connection would carry the key and the transaction of its previous user.
        const options = { useNewConnection: true };
        const database = await openDatabaseAsync(path, options, Paths.document.uri);

        // Plain SQLite accepts `PRAGMA key` and then writes plaintext. `cipher_version` returns a
        // constant and reads no page, so the connection can still be keyed afterwards.
        const versionRow = await database.getFirstAsync('PRAGMA cipher_version');
        if (versionRow === null) {
            await database.closeAsync();
            throw new AppError(
                ErrorCode.STORAGE_FAILED,
                'SQLCipher is not linked: PRAGMA cipher_version returned no row',
            );
        }
        return createConnection(database);
    },

    resolvePath(path) {
        const { uri } = new File(Paths.document, path);
        return decodeURIComponent(new URL(uri).pathname);
    },
};

function createConnection(database) {
    const statementsBySql = new Map();

    return {
        execute: (sql) => database.execAsync(sql),

        // `executeAsync` resets the statement and discards the error of its previous run, whereas
        // `resetAsync` would throw that error again.
        async query(sql, parameters = []) {
            if (!statementsBySql.has(sql)) {
                statementsBySql.set(sql, await database.prepareAsync(sql));
            }
            const cursor = await statementsBySql.get(sql).executeAsync(parameters);
            return cursor.getAllAsync();
        },

        // `closeAsync` finalizes the cached statements. `finalizeAsync` would throw for each one
        // whose last run failed.
        close: () => database.closeAsync(),
    };
}
