import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from '../../device/sharing';
import { deleteTestFiles, throwDiskFullError, writeTestFile } from './file_helpers';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pickedDirectory = new Directory(Paths.document, 'picked');

const listPickedNames = () => pickedDirectory.list().map((file) => file.name);
const getFirstSharedFile = () => new File(shareAsync.mock.calls[0][0]);

beforeEach(() => {
    shareAsync.mockClear();
    pickedDirectory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
});

afterEach(() => {
    jest.restoreAllMocks();
    deleteTestFiles();
});

describe('saveFile', () => {
    test('writes the text to the picked directory', async () => {
        const isSaved = await sharing.saveFile('Tercet.padsave', '{}');

        expect(isSaved).toBe(true);
        expect(await new File(pickedDirectory, 'Tercet.padsave').text()).toBe('{}');
    });

    test('resolves with false when the picker is cancelled', async () => {
        const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
        Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

        expect(await sharing.saveFile('Tercet.padsave', '{}')).toBe(false);
    });

    test('rejects when the picker fails', async () => {
        Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

        await expect(sharing.saveFile('Tercet.padsave', '{}')).rejects.toThrow('No activity');
    });

    test('rejects with STORAGE_FULL on a full disk', async () => {
        jest.spyOn(File.prototype, 'write').mockImplementation(throwDiskFullError);

        const saving = sharing.saveFile('Tercet.padsave', '{}');

        await expect(saving).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    });

    test('leaves no file after a failed write', async () => {
        jest.spyOn(File.prototype, 'write').mockImplementation(throwDiskFullError);

        await expect(sharing.saveFile('Tercet.padsave', '{}')).rejects.toThrow();

        expect(listPickedNames()).toEqual([]);
    });

    if (Platform.OS === 'ios') {
        test('numbers a name that is already in use', async () => {
            writeTestFile(pickedDirectory, 'Tercet.padsave');
            writeTestFile(pickedDirectory, 'Tercet (1).padsave');

            await sharing.saveFile('Tercet.padsave', '{}');

            expect(listPickedNames()).toContain('Tercet (2).padsave');
        });
    }
});

describe('shareFile', () => {
    test('keeps the file readable after the sheet has closed', async () => {
        await sharing.shareFile('Tercet.padsave', '{}');

        expect(await getFirstSharedFile().text()).toBe('{}');
    });

    test('deletes the previously shared file', async () => {
        await sharing.shareFile('First.padsave', '{}');

        await sharing.shareFile('Second.padsave', '{}');

        expect(getFirstSharedFile().exists).toBe(false);
    });

    test('rejects with STORAGE_FULL on a full disk', async () => {
        jest.spyOn(File.prototype, 'write').mockImplementation(throwDiskFullError);

        const sharingFile = sharing.shareFile('Tercet.padsave', '{}');

        await expect(sharingFile).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    });
});

test('shareText passes the text as the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await sharing.shareText('- Milk');

    expect(Share.share).toHaveBeenCalledWith({ message: '- Milk' });
});

describe('deleteTemporaryFiles', () => {
    test('deletes the shared file', async () => {
        await sharing.shareFile('Tercet.padsave', '{}');

        await sharing.deleteTemporaryFiles();

        expect(getFirstSharedFile().exists).toBe(false);
    });

    test("deletes the picker's copies", async () => {
        const cachedCopy = writeTestFile(Paths.cache, 'DocumentPicker/1.padsave');

        await sharing.deleteTemporaryFiles();

        expect(cachedCopy.exists).toBe(false);
    });

    test('keeps other cached files', async () => {
        const fontFile = writeTestFile(Paths.cache, 'font.ttf');

        await sharing.deleteTemporaryFiles();

        expect(fontFile.exists).toBe(true);
    });
});
