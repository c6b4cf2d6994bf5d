import { AppError, ErrorCode } from '../model/errors';
import { cleanUpOnError, formatRawKey, runTransaction, runWithConnection } from './connection';
import { countLines, selectRecords, upsertRecords } from './records';
import { initializeDatabase, migrateDatabase, readSchemaVersion } from './schema';

/**
 * A backup file has the schema and the key of the database. Its `backups` table holds one record,
 * which describes the file itself and is written last.
 */
export function createBackupFile({ services, hexKey, filePath }) {
    const { sqlDriver, fileSystem } = services;

    function createUnreadableError(reason) {
        return new AppError(
            ErrorCode.BACKUP_UNREADABLE,
            `Unreadable backup: filePath=${filePath}, reason=${reason}`,
        );
    }

    async function runWithExistingFile(task) {
        if (!(await fileSystem.hasFile(filePath))) throw createUnreadableError('missing file');
        try {
            return await runWithConnection(sqlDriver, filePath, hexKey, async (connection) => {
                const userVersion = await readSchemaVersion(connection);
                if (userVersion === 0) throw createUnreadableError('empty file');
                await migrateDatabase(connection, userVersion);
                return task(connection);
            });
        } catch (error) {
            const isCorrupted = error.code === ErrorCode.DATABASE_CORRUPTED;
            throw isCorrupted ? createUnreadableError('wrong key or corrupted page') : error;
        }
    }

    function initialize(recordsByTableName) {
        return runWithConnection(sqlDriver, filePath, hexKey, (connection) =>
            initializeDatabase(connection, recordsByTableName),
        );
    }

    /** Copies the rows inside SQLite, so no line passes through JavaScript. */
    function copyRowsFrom(connection) {
        const detachBackup = () => connection.execute('DETACH DATABASE backup');
        return cleanUpOnError(async () => {
            await connection.query('ATTACH DATABASE ? AS backup KEY ?', [
                sqlDriver.resolvePath(filePath),
                formatRawKey(hexKey),
            ]);
            await runTransaction(connection, () =>
                connection.execute(`
                    INSERT INTO backup.pads SELECT * FROM main.pads;
                    INSERT INTO backup.lines SELECT * FROM main.lines;
                    INSERT INTO backup.settings SELECT * FROM main.settings;
                `),
            );
            await detachBackup();
        }, detachBackup);
    }

    function writeMetadata(backup) {
        return runWithExistingFile((connection) =>
            upsertRecords(connection, { backups: [backup] }),
        );
    }

    /** Decrypts and authenticates every page. @returns {Promise<{backup, settings}>} */
    async function verifyFile(connection) {
        const [{ quick_check: checkResult }] = await connection.query('PRAGMA quick_check');
        if (checkResult !== 'ok') throw createUnreadableError('failed quick_check');
        const [backup] = await selectRecords(connection, 'backups');
        const [settings] = await selectRecords(connection, 'settings');
        const isComplete = backup?.lineCount === (await countLines(connection));
        if (!isComplete) throw createUnreadableError('incomplete content');
        return { backup: { ...backup, filePath }, settings };
    }

    function readVerifiedMetadata() {
        return runWithExistingFile(verifyFile);
    }

    function readContent() {
        return runWithExistingFile(async (connection) => {
            // A SELECT reports no error if the corrupted page is the last one that it reads.
            await verifyFile(connection);
            return {
                pads: await selectRecords(connection, 'pads', 'ORDER BY id'),
                lines: await selectRecords(connection, 'lines', 'ORDER BY sortKey'),
            };
        });
    }

    return { initialize, copyRowsFrom, writeMetadata, readVerifiedMetadata, readContent };
}
