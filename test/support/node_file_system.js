import fs from 'node:fs';
import path from 'node:path';

/** The `FileSystem` service. Its calls are synchronous inside, so they also settle under fake timers. */
export function createNodeFileSystem(documentDirectory) {
    const resolvePath = (relativePath) => path.join(documentDirectory, relativePath);
    const hasPath = (relativePath) => fs.existsSync(resolvePath(relativePath));

    async function moveFile(sourcePath, targetPath) {
        if (hasPath(targetPath)) throw new Error(`File exists: targetPath=${targetPath}`);
        fs.renameSync(resolvePath(sourcePath), resolvePath(targetPath));
    }

    return {
        hasFile: async (filePath) => hasPath(filePath),
        createDirectory: async (directory) =>
            fs.mkdirSync(resolvePath(directory), { recursive: true }),
        listFileNames: async (directory) =>
            hasPath(directory) ? fs.readdirSync(resolvePath(directory)) : [],
        moveFile,
        deleteFile: async (filePath) => fs.rmSync(resolvePath(filePath), { force: true }),
    };
}
