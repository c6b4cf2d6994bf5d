import path from 'node:path';

import { Database } from '@signalapp/sqlcipher';

/** The `SqlDriver` service on real SQLCipher. */
export function createNodeSqlDriver(documentDirectory) {
    const resolvePath = (relativePath) => path.join(documentDirectory, relativePath);

    async function openConnection(relativePath) {
        const database = new Database(resolvePath(relativePath), { cacheStatements: true });
        // SQLCipher would print each page that a test has corrupted.
        database.exec('PRAGMA cipher_log_level = NONE');
        return {
            execute: async (sql) => database.exec(sql),
            query: async (sql, parameters = []) => database.prepare(sql).all(parameters),
            close: async () => database.close(),
        };
    }

    return { openConnection, resolvePath };
}
