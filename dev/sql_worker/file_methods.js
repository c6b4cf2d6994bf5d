import { writeVfsFile } from './write_vfs_file';

const PAGE_SIZE = 4096;

/** The pool has no directories: it maps absolute paths to files. */
export function createFileMethods(sqlite3, pool) {
    function hasFile(path) {
        return pool.getFileNames().includes(path);
    }

    function listFileNames(directoryPath) {
        const prefix = directoryPath.endsWith('/') ? directoryPath : `${directoryPath}/`;
        return pool
            .getFileNames()
            .filter((path) => path.startsWith(prefix))
            .map((path) => decodeURI(path.slice(prefix.length)))
            .filter((name) => !name.includes('/'));
    }

    function moveFile(sourcePath, targetPath) {
        if (hasFile(targetPath)) {
            throw new Error(`File already exists: targetPath=${targetPath}`);
        }
        writeVfsFile(sqlite3, pool.vfsName, targetPath, pool.exportFile(sourcePath));
        pool.unlink(sourcePath);
    }

    function deleteFile(path) {
        pool.unlink(path);
    }

    function deleteAllFiles() {
        pool.getFileNames().forEach(deleteFile);
    }

    function listAllPaths() {
        return pool.getFileNames().sort();
    }

    function corruptFile(path) {
        const randomPage = crypto.getRandomValues(new Uint8Array(PAGE_SIZE));
        writeVfsFile(sqlite3, pool.vfsName, path, randomPage);
    }

    return {
        hasFile,
        listFileNames,
        moveFile,
        deleteFile,
        deleteAllFiles,
        listAllPaths,
        corruptFile,
    };
}
