import { AppError, ErrorCode } from '../model/errors';
import { DEFAULT_PADS } from '../model/pads';
import { DEFAULT_SETTINGS } from '../model/settings';
import { cleanUpOnError, openConnection } from './connection';
import {
    BACKUP_DIRECTORY,
    DATABASE_PATH,
    DRAFT_DATABASE_PATH,
    installReplacementDatabase,
    listBackupPaths,
} from './database_files';
import { createDatabaseKey, readDatabaseKey } from './database_key';
import { createNoteStore } from './note_store';
import { initializeDatabase, migrateDatabase, readSchemaVersion } from './schema';

/**
 * Opens the database, and creates it and its key on the first launch. A failure deletes no
 * file and overwrites no key.
 *
 * @returns {Promise<NoteStore>}
 */
export async function openNoteStore(services) {
    const { fileSystem, sqlDriver } = services;
    const storedKey = await readDatabaseKey(services);
    await installReplacementDatabase(services);
    const hasDatabase = await fileSystem.hasFile(DATABASE_PATH);
    // SQLite deletes a WAL that it finds beside a new database.
    const isFirstLaunch =
        !hasDatabase &&
        !(await fileSystem.hasFile(`${DATABASE_PATH}-wal`)) &&
        !(await hasOtherDataFiles(fileSystem));

    if (isFirstLaunch) await fileSystem.createDirectory(BACKUP_DIRECTORY);
    else if (!storedKey)
        throw new AppError(ErrorCode.KEY_MISSING, 'Data files exist without a key');
    else if (!hasDatabase) throw createDatabaseMissingError();

    const hexKey = storedKey ?? (await createDatabaseKey(services));
    const connection = await openConnection(sqlDriver, DATABASE_PATH, hexKey);
    await cleanUpOnError(() => prepareDatabase(connection, fileSystem), connection.close);
    return createNoteStore({ connection, hexKey, services });
}

async function prepareDatabase(connection, fileSystem) {
    const userVersion = await readSchemaVersion(connection);
    const isEmptyFile = userVersion === 0;
    if (isEmptyFile && (await hasOtherDataFiles(fileSystem))) throw createDatabaseMissingError();

    await connection.execute('PRAGMA journal_mode = WAL');
    if (isEmptyFile) {
        await initializeDatabase(connection, { pads: DEFAULT_PADS, settings: [DEFAULT_SETTINGS] });
    } else {
        await migrateDatabase(connection, userVersion);
    }
}

/** A backup or an unfinished recovery proves an earlier launch. A key can outlive an uninstall. */
async function hasOtherDataFiles(fileSystem) {
    const backupPaths = await listBackupPaths(fileSystem);
    return backupPaths.length > 0 || fileSystem.hasFile(DRAFT_DATABASE_PATH);
}

function createDatabaseMissingError() {
    return new AppError(ErrorCode.DATABASE_MISSING, `Missing or empty file: path=${DATABASE_PATH}`);
}
