import { createBackupMetadata, PRERESTORE_BACKUP } from '../model/backups';
import { ErrorCode } from '../model/errors';
import { PAD_IDS } from '../model/pads';
import { DEFAULT_SETTINGS } from '../model/settings';
import { createBackupFile } from './backup_file';
import { runWithConnection } from './connection';
import {
    archiveDatabaseFiles,
    BACKUP_DIRECTORY,
    deleteDatabaseFiles,
    DRAFT_DATABASE_PATH,
    listBackupPaths,
    REPLACEMENT_DATABASE_PATH,
} from './database_files';
import { createDatabaseKey, readDatabaseKey } from './database_key';
import { openNoteStore } from './open_note_store';
import { initializeDatabase } from './schema';

const UNREADABLE_DATABASE_CODES = [
    ErrorCode.KEY_MISSING,
    ErrorCode.DATABASE_MISSING,
    ErrorCode.DATABASE_CORRUPTED,
    ErrorCode.STORAGE_FAILED,
];

/**
 * `readableFiles` holds `{backup, settings}` for each file that opens, newest first. A file from a
 * later release is in neither list.
 */
async function scanBackupFiles(services, hexKey) {
    const readableFiles = [];
    const unreadablePaths = [];
    for (const filePath of await listBackupPaths(services.fileSystem)) {
        try {
            const file = createBackupFile({ services, hexKey, filePath });
            readableFiles.push(await file.readVerifiedMetadata());
        } catch (error) {
            if (error.code === ErrorCode.BACKUP_UNREADABLE) unreadablePaths.push(filePath);
            else if (error.code !== ErrorCode.SCHEMA_UNSUPPORTED) throw error;
        }
    }
    readableFiles.sort((a, b) => b.backup.createdAt - a.backup.createdAt);
    return { readableFiles, unreadablePaths };
}

/** The backups that open without the database, newest first. */
export async function listRecoverableBackups(services) {
    const hexKey = await readDatabaseKey(services);
    if (!hexKey) return [];
    const { readableFiles } = await scanBackupFiles(services, hexKey);
    return readableFiles.map((file) => file.backup);
}

/**
 * Replaces a database that did not open, from the next `openNoteStore` on. A backup also brings
 * back its settings.
 *
 * @param {{backup: Backup}|{content: Content}} source
 */
export async function recoverDatabase(services, { backup, content }) {
    const records = content ?? (await readBackupRecords(services, backup));
    // After a transient failure, such as a locked keystore, the old lines are still readable.
    await backUpDatabase(services).catch((error) => {
        if (!UNREADABLE_DATABASE_CODES.includes(error.code)) throw error;
    });
    await writeReplacementDatabase(services, records);
}

async function readBackupRecords(services, { filePath }) {
    const file = createBackupFile({ services, hexKey: await readDatabaseKey(services), filePath });
    const { settings } = await file.readVerifiedMetadata();
    return { ...(await file.readContent()), settings };
}

async function backUpDatabase(services) {
    const noteStore = await openNoteStore(services);
    try {
        const linesByPad = await Promise.all(PAD_IDS.map(noteStore.readLines));
        if (linesByPad.every((lines) => lines.length === 0)) return;
        await noteStore.backups.createBackup(createBackupMetadata(PRERESTORE_BACKUP, services));
    } finally {
        await noteStore.close();
    }
}

/**
 * Writes the database that the next `openNoteStore` installs. The old database and any unreadable
 * backups are moved, never deleted. `settings` defaults to those of the newest readable backup, so
 * that the app lock and the retention period still apply to the backups that are listed again.
 */
export async function writeReplacementDatabase(services, { pads, lines, history, settings }) {
    const { fileSystem, sqlDriver } = services;
    const hexKey = (await readDatabaseKey(services)) ?? (await createDatabaseKey(services));
    const { readableFiles, unreadablePaths } = await scanBackupFiles(services, hexKey);

    await fileSystem.createDirectory(BACKUP_DIRECTORY);
    await deleteDatabaseFiles(fileSystem, DRAFT_DATABASE_PATH);
    await runWithConnection(sqlDriver, DRAFT_DATABASE_PATH, hexKey, (connection) =>
        initializeDatabase(connection, {
            pads,
            lines,
            history,
            settings: [settings ?? readableFiles[0]?.settings ?? DEFAULT_SETTINGS],
            backups: readableFiles.map((file) => file.backup),
        }),
    );
    for (const path of unreadablePaths) await archiveDatabaseFiles(services, path);
    await fileSystem.moveFile(DRAFT_DATABASE_PATH, REPLACEMENT_DATABASE_PATH);
}
