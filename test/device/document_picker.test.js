import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentPicker } from '../../device/document_picker';
import { deleteTestFiles, DISK_FULL_MESSAGE, IOS_INBOX_URI, writeTestFile } from './file_helpers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let cachedCopy;

beforeEach(() => {
    cachedCopy = writeTestFile(Paths.cache, 'DocumentPicker/1.txt', 'Milk');
    const assets = [{ name: 'list.txt', uri: cachedCopy.uri, size: null }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
});

afterEach(deleteTestFiles);

test('pickFile requests a copy of a file of any type', async () => {
    await documentPicker.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('pickFile reports the original name and the size of the copy', async () => {
    expect(await documentPicker.pickFile()).toMatchObject({ name: 'list.txt', size: 4 });
});

test('pickFile resolves with null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFile()).toBeNull();
});

test('pickFile rejects with STORAGE_FULL when the copy does not fit', async () => {
    getDocumentAsync.mockRejectedValue(new Error(DISK_FULL_MESSAGE));

    await expect(documentPicker.pickFile()).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});

test('readBytes reads the copy', async () => {
    const pickedFile = await documentPicker.pickFile();

    const bytes = await pickedFile.readBytes();

    expect(Buffer.from(bytes).toString()).toBe('Milk');
});

test('deleteCopy deletes the cached copy', async () => {
    const pickedFile = await documentPicker.pickFile();

    await pickedFile.deleteCopy();

    expect(cachedCopy.exists).toBe(false);
});

if (Platform.OS === 'ios') {
    test('deleteCopy deletes the copy in the inbox', async () => {
        const inboxCopy = writeTestFile(IOS_INBOX_URI, 'list.txt');
        const pickedFile = await documentPicker.pickFile();

        await pickedFile.deleteCopy();

        expect(inboxCopy.exists).toBe(false);
    });
}
