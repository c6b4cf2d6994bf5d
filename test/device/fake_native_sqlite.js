import path from 'node:path';

import { Database } from '@signalapp/sqlcipher';

/** The native module of expo-sqlite, as its Swift and Kotlin behave, on real SQLCipher files. */
export const nativeSqlite = {
    /** Starts a test. Databases are opened by their base name in `directory`. */
    reset(directory) {
        Object.assign(this, { directory, hasSqlCipher: true, databases: [], callNames: [] });
    },

    async ensureDatabasePathExistsAsync() {},

    NativeDatabase: class {
        constructor(uri, options) {
            this.uri = uri;
            this.options = options;
            this.isClosed = false;
            this.engine = new Database(path.join(nativeSqlite.directory, path.basename(uri)));
            nativeSqlite.databases.push(this);
        }

        async initAsync() {}

        async execAsync(sql) {
            this.engine.exec(sql);
        }

        async prepareAsync(statement, sql) {
            nativeSqlite.callNames.push('prepareAsync');
            const isUnknownPragma = !nativeSqlite.hasSqlCipher && sql.startsWith('PRAGMA cipher');
            statement.prepared = this.engine.prepare(isUnknownPragma ? 'PRAGMA unknown' : sql);
        }

        async closeAsync() {
            this.engine.close();
            this.isClosed = true;
        }
    },

    NativeStatement: class {
        async runAsync(database, parametersByIndex) {
            nativeSqlite.callNames.push('runAsync');
            this.lastError = null;
            try {
                this.rows = this.prepared.all(Object.values(parametersByIndex));
            } catch (error) {
                this.lastError = new Error(error.message);
                throw this.lastError;
            }
            return { firstRowValues: Object.values(this.rows[0] ?? {}) };
        }

        async getColumnNamesAsync() {
            nativeSqlite.callNames.push('getColumnNamesAsync');
            return Object.keys(this.rows[0] ?? {});
        }

        async getAllAsync() {
            nativeSqlite.callNames.push('getAllAsync');
            return this.rows.slice(1).map(Object.values);
        }

        async stepAsync() {
            return null;
        }

        // sqlite3_finalize returns the error of the statement's last run.
        async finalizeAsync() {
            nativeSqlite.callNames.push('finalizeAsync');
            if (this.lastError) {
                throw this.lastError;
            }
        }
    },
};
