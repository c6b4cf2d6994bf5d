import { ErrorCode } from '../model/errors';
import { DEFAULT_SETTINGS } from '../model/settings';
import { createBackupFile } from './backup_file';
import { runWithConnection } from './connection';
import {
    BACKUP_DIRECTORY,
    DATABASE_PATH,
    deleteDatabaseFiles,
    listBackupPaths,
    moveDatabaseFiles,
    REPLACEMENT_DATABASE_PATH,
    UNREADABLE_DIRECTORY,
} from './database_files';
import { createDatabaseKey, readDatabaseKey } from './database_key';
import { initializeDatabase } from './schema';

/** `readableFiles` holds `{backup, settings}` for each file that opens, newest first. */
async function scanBackupFiles(services, hexKey) {
    const readableFiles = [];
    const unreadablePaths = [];
    for (const filePath of await listBackupPaths(services.fileSystem)) {
        try {
            const file = createBackupFile({ services, hexKey, filePath });
            readableFiles.push(await file.readVerifiedMetadata());
        } catch (error) {
            if (error.code !== ErrorCode.BACKUP_UNREADABLE) throw error;
            unreadablePaths.push(filePath);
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
 * Replaces a database that does not open. The old database and any unreadable backups are moved,
 * never deleted. The settings come from `source.backup`, or else from the newest readable backup,
 * so that the app lock and the retention period still apply to the backups that are listed again.
 *
 * @param {{backup: Backup}|{content: Content}} source
 */
export async function recoverDatabase(services, { backup, content }) {
    const { fileSystem, sqlDriver } = services;
    const hexKey = (await readDatabaseKey(services)) ?? (await createDatabaseKey(services));
    const { readableFiles, unreadablePaths } = await scanBackupFiles(services, hexKey);
    const settingsFile = readableFiles.find((file) => !backup || file.backup.id === backup.id);
    const { pads, lines } =
        content ??
        (await createBackupFile({ services, hexKey, filePath: backup.filePath }).readContent());

    await fileSystem.createDirectory(BACKUP_DIRECTORY);
    await deleteDatabaseFiles(fileSystem, REPLACEMENT_DATABASE_PATH);
    await runWithConnection(sqlDriver, REPLACEMENT_DATABASE_PATH, hexKey, (connection) =>
        initializeDatabase(connection, {
            pads,
            lines,
            settings: [settingsFile?.settings ?? DEFAULT_SETTINGS],
            backups: readableFiles.map((file) => file.backup),
        }),
    );
    await moveUnreadableFiles(services, [...unreadablePaths, DATABASE_PATH]);
    await fileSystem.moveFile(REPLACEMENT_DATABASE_PATH, DATABASE_PATH);
}

async function moveUnreadableFiles({ fileSystem, crypto }, paths) {
    const targetDirectory = `${UNREADABLE_DIRECTORY}/${crypto.createUuid()}`;
    await fileSystem.createDirectory(targetDirectory);
    for (const path of paths) await moveDatabaseFiles(fileSystem, path, targetDirectory);
}
