import { AppError, ErrorCode } from '../model/errors';
import { runTransaction } from './connection';
import { MIGRATIONS } from './migrations';
import { upsertRecords } from './records';

/** Resolves with 0 for an empty file. Rejects for a file that a later release wrote. */
export async function readSchemaVersion(connection) {
    const [{ user_version: userVersion }] = await connection.query('PRAGMA user_version');
    if (userVersion > MIGRATIONS.length) {
        throw new AppError(
            ErrorCode.SCHEMA_UNSUPPORTED,
            `Unsupported schema: userVersion=${userVersion}, maxVersion=${MIGRATIONS.length}`,
        );
    }
    return userVersion;
}

async function applyMigrations(connection, userVersion) {
    for (const migration of MIGRATIONS.slice(userVersion)) await connection.execute(migration);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Gives an empty file its schema and its first records in one transaction. */
export function initializeDatabase(connection, recordsByTableName) {
    return runTransaction(connection, async () => {
        await applyMigrations(connection, 0);
        await upsertRecords(connection, recordsByTableName);
    });
}

export async function migrateDatabase(connection, userVersion) {
    if (userVersion === MIGRATIONS.length) return;
    await runTransaction(connection, () => applyMigrations(connection, userVersion));
}
