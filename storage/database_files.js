// Relative to the document directory, whose absolute path changes when iOS updates the app.
const DATA_DIRECTORY = 'tercet';
export const DATABASE_PATH = `${DATA_DIRECTORY}/notes.db`;
// A recovery writes the draft, and renames it to the replacement once it is complete.
export const DRAFT_DATABASE_PATH = `${DATA_DIRECTORY}/draft.db`;
export const REPLACEMENT_DATABASE_PATH = `${DATA_DIRECTORY}/replacement.db`;
export const BACKUP_DIRECTORY = `${DATA_DIRECTORY}/backups`;
export const UNREADABLE_DIRECTORY = `${DATA_DIRECTORY}/unreadable`;

// The main file comes first: left without its WAL, it would open with commits missing.
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export function getBackupPath(backupId) {
    return `${BACKUP_DIRECTORY}/${backupId}.db`;
}

export async function listBackupPaths(fileSystem) {
    const fileNames = await fileSystem.listFileNames(BACKUP_DIRECTORY);
    return fileNames
        .filter((fileName) => fileName.endsWith('.db'))
        .map((fileName) => `${BACKUP_DIRECTORY}/${fileName}`);
}

export async function deleteDatabaseFiles(fileSystem, path) {
    for (const suffix of DATABASE_FILE_SUFFIXES) await fileSystem.deleteFile(path + suffix);
}

/** Moves a database and its journals to a new subdirectory of `UNREADABLE_DIRECTORY`. */
export async function archiveDatabaseFiles({ fileSystem, crypto }, path) {
    const targetDirectory = `${UNREADABLE_DIRECTORY}/${crypto.createUuid()}`;
    const targetPath = `${targetDirectory}/${path.split('/').at(-1)}`;
    await fileSystem.createDirectory(targetDirectory);
    for (const suffix of DATABASE_FILE_SUFFIXES) {
        if (await fileSystem.hasFile(path + suffix)) {
            await fileSystem.moveFile(path + suffix, targetPath + suffix);
        }
    }
}

/** Makes the replacement, if there is one, the database. It can be repeated after a crash. */
export async function installReplacementDatabase(services) {
    if (!(await services.fileSystem.hasFile(REPLACEMENT_DATABASE_PATH))) return;
    await archiveDatabaseFiles(services, DATABASE_PATH);
    await services.fileSystem.moveFile(REPLACEMENT_DATABASE_PATH, DATABASE_PATH);
}
