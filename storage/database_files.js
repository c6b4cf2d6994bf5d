// Relative to the document directory, whose absolute path changes when iOS updates the app.
const DATA_DIRECTORY = 'tercet';
export const DATABASE_PATH = `${DATA_DIRECTORY}/notes.db`;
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

export async function moveDatabaseFiles(fileSystem, path, targetDirectory) {
    const targetPath = `${targetDirectory}/${path.split('/').at(-1)}`;
    for (const suffix of DATABASE_FILE_SUFFIXES) {
        if (await fileSystem.hasFile(path + suffix)) {
            await fileSystem.moveFile(path + suffix, targetPath + suffix);
        }
    }
}
