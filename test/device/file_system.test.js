import { Directory, File, Paths } from 'expo-file-system';

import { fileSystem } from '../../device/file_system';
import { deleteTestFiles, throwDiskFullError, writeTestFile } from './file_helpers';

afterEach(() => {
    jest.restoreAllMocks();
    deleteTestFiles();
});

test('hasFile finds a file under the document directory', async () => {
    writeTestFile(Paths.document, 'tercet/notes.db');

    expect(await fileSystem.hasFile('tercet/notes.db')).toBe(true);
});

test('hasFile is false for a missing file', async () => {
    expect(await fileSystem.hasFile('tercet/notes.db')).toBe(false);
});

test('createDirectory creates missing parents', async () => {
    await fileSystem.createDirectory('tercet/backups');

    expect(new Directory(Paths.document, 'tercet/backups').exists).toBe(true);
});

test('createDirectory keeps the files of an existing directory', async () => {
    const file = writeTestFile(Paths.document, 'tercet/notes.db');

    await fileSystem.createDirectory('tercet');

    expect(file.exists).toBe(true);
});

test('listFileNames omits subdirectories', async () => {
    writeTestFile(Paths.document, 'tercet/notes.db');
    writeTestFile(Paths.document, 'tercet/backups/first.db');

    expect(await fileSystem.listFileNames('tercet')).toEqual(['notes.db']);
});

test('listFileNames is empty for a missing directory', async () => {
    expect(await fileSystem.listFileNames('tercet/backups')).toEqual([]);
});

test('moveFile renames the file', async () => {
    writeTestFile(Paths.document, 'tercet/notes.db');

    await fileSystem.moveFile('tercet/notes.db', 'tercet/old.db');

    expect(await fileSystem.listFileNames('tercet')).toEqual(['old.db']);
});

test('moveFile never overwrites the target', async () => {
    writeTestFile(Paths.document, 'tercet/notes.db', 'source');
    const targetFile = writeTestFile(Paths.document, 'tercet/old.db', 'target');

    const moving = fileSystem.moveFile('tercet/notes.db', 'tercet/old.db');

    await expect(moving).rejects.toThrow('already exists');
    expect(await targetFile.text()).toBe('target');
});

test('moveFile rejects with STORAGE_FULL on a full disk', async () => {
    jest.spyOn(File.prototype, 'move').mockImplementation(throwDiskFullError);

    const moving = fileSystem.moveFile('tercet/notes.db', 'tercet/old.db');

    await expect(moving).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});

test('deleteFile deletes the file', async () => {
    const file = writeTestFile(Paths.document, 'tercet/notes.db');

    await fileSystem.deleteFile('tercet/notes.db');

    expect(file.exists).toBe(false);
});

test('deleteFile accepts a missing file', async () => {
    await expect(fileSystem.deleteFile('tercet/notes.db')).resolves.toBeUndefined();
});
