import { resolvePoolPath } from './pool_path';

export function createBrowserFileSystem(callWorker) {
    return {
        hasFile: (path) => callWorker('hasFile', resolvePoolPath(path)),
        // A directory of the pool is only a prefix of its file names.
        createDirectory: async () => {},
        listFileNames: (path) => callWorker('listFileNames', resolvePoolPath(path)),
        moveFile: (sourcePath, targetPath) =>
            callWorker('moveFile', resolvePoolPath(sourcePath), resolvePoolPath(targetPath)),
        deleteFile: (path) => callWorker('deleteFile', resolvePoolPath(path)),
    };
}
