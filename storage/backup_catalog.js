import { createBackupFile } from './backup_file';
import { cleanUpOnError } from './connection';
import {
    BACKUP_DIRECTORY,
    deleteDatabaseFiles,
    getBackupPath,
    listBackupPaths,
} from './database_files';
import { countLines, createDeletion, createUpsert } from './records';

/**
 * Keeps the `backups` table and the backup files consistent. Calls must not overlap.
 *
 * @typedef {object} BackupCatalog
 * @property {() => Promise<Backup[]>} listBackups Complete backups, newest first.
 * @property {(metadata: object, content?: Content) => Promise<Backup>} createBackup `metadata` is
 *     a `Backup` without `lineCount` and `filePath`. `content` defaults to the database's own.
 * @property {(backup: Backup) => Promise<Content>} readContent
 * @property {(backup: Backup) => Promise<void>} updateBackup
 * @property {(backup: Backup) => Promise<void>} deleteBackup
 */

/** @returns {BackupCatalog} */
export function createBackupCatalog({ database, hexKey, services }) {
    const getFile = ({ filePath }) => createBackupFile({ services, hexKey, filePath });
    const upsertRecord = (backup) => database.commitWrites([createUpsert('backups', backup)]);

    /** A record is incomplete if a crash interrupted the creation or the deletion of its file. */
    async function partitionRecords() {
        const records = await database.selectRecords(
            'backups',
            'ORDER BY createdAt DESC, rowid DESC',
        );
        const filePaths = new Set(await listBackupPaths(services.fileSystem));
        const isComplete = (record) => record.lineCount !== null && filePaths.has(record.filePath);
        return {
            completeRecords: records.filter(isComplete),
            incompleteRecords: records.filter((record) => !isComplete(record)),
        };
    }

    /** @returns {Promise<number>} The line count. */
    async function copyDatabase(file) {
        await file.initialize({});
        return database.runExclusive(async (connection) => {
            await file.copyRowsFrom(connection);
            return countLines(connection);
        });
    }

    /** @returns {Promise<number>} The line count. */
    async function writeContent(file, { pads, lines }) {
        await file.initialize({ pads, lines, settings: await database.selectRecords('settings') });
        return lines.length;
    }

    async function createBackup(metadata, content) {
        const { incompleteRecords } = await partitionRecords();
        for (const record of incompleteRecords) await deleteBackup(record);
        await services.fileSystem.createDirectory(BACKUP_DIRECTORY);

        // The record precedes the file, so cleanup never has to delete a file that it does not know.
        const record = { ...metadata, lineCount: null, filePath: getBackupPath(metadata.id) };
        await upsertRecord(record);
        return cleanUpOnError(
            async () => {
                const file = getFile(record);
                const lineCount = await (content
                    ? writeContent(file, content)
                    : copyDatabase(file));
                const backup = { ...record, lineCount };
                await file.writeMetadata(backup);
                await file.readVerifiedMetadata();
                await upsertRecord(backup);
                return backup;
            },
            () => deleteBackup(record),
        );
    }

    async function updateBackup(backup) {
        await getFile(backup).writeMetadata(backup);
        await upsertRecord(backup);
    }

    // The file goes first: on a full disk, that frees the space which the commit needs.
    async function deleteBackup(backup) {
        await deleteDatabaseFiles(services.fileSystem, backup.filePath);
        await database.commitWrites([createDeletion('backups', backup)]);
    }

    return {
        listBackups: async () => (await partitionRecords()).completeRecords,
        createBackup,
        readContent: (backup) => getFile(backup).readContent(),
        updateBackup,
        deleteBackup,
    };
}
