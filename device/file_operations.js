import { AppError, ErrorCode } from '../model/errors';

// Neither platform passes an error number on. Android's message has the text of ENOSPC, and iOS
// has one of two descriptions of NSFileWriteOutOfSpaceError.
const DISK_FULL_PATTERN = /no space left on device|out of space|enough space/i;

/** Runs `writeFile`, and rejects with `STORAGE_FULL` if it fails on a full disk. */
export async function runFileWrite(writeFile) {
    try {
        return await writeFile();
    } catch (error) {
        if (DISK_FULL_PATTERN.test(error.message)) {
            throw new AppError(ErrorCode.STORAGE_FULL, 'File write failed: the disk is full');
        }
        throw error;
    }
}

/** Deletes a `File`, or a `Directory` with its contents, if it exists. */
export function deleteEntry(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** Returns the files and subdirectories of `directory`, or none if it does not exist. */
export function listEntries(directory) {
    return directory.exists ? directory.list() : [];
}
