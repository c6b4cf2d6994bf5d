import { Directory, File, Paths } from 'expo-file-system';

import { deleteEntry, listEntries, runFileWrite } from './file_operations';

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

export const fileSystem = {
    async hasFile(path) {
        return getFile(path).exists;
    },

    async createDirectory(path) {
        const options = { intermediates: true, idempotent: true };
        await runFileWrite(() => getDirectory(path).create(options));
    },

    async listFileNames(path) {
        return listEntries(getDirectory(path))
            .filter((entry) => entry instanceof File)
            .map((file) => file.name);
    },

    async moveFile(sourcePath, targetPath) {
        await runFileWrite(() => getFile(sourcePath).move(getFile(targetPath)));
    },

    async deleteFile(path) {
        deleteEntry(getFile(path));
    },
};
