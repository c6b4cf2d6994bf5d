import { readTextFile } from '../../formats/text_file';
import { ErrorCode } from '../../model/errors';
import { MAX_TEXT_FILE_BYTES } from '../../model/limits';
import { createPickedFile, readSampleText } from '../support/picked_files';

const PLAIN_FIELDS = { hasCheckbox: false, checked: false, flagged: false, isSubnote: false };
const PNG_HEADER = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 0x0d];

test.each(['task_list.md', 'windows_list.txt'])('%s gives the sample list', async (fileName) => {
    const drafts = await readTextFile(createPickedFile(readSampleText(fileName)));

    expect(drafts).toEqual([
        { ...PLAIN_FIELDS, text: 'Weekend' },
        { ...PLAIN_FIELDS, text: 'Book the café', hasCheckbox: true, checked: true },
        { ...PLAIN_FIELDS, text: 'Pack', hasCheckbox: true },
        { ...PLAIN_FIELDS, text: 'Charger', isSubnote: true },
        { ...PLAIN_FIELDS, text: 'The long cable', isSubnote: true },
        { ...PLAIN_FIELDS, text: 'Water the fern', hasCheckbox: true, checked: true },
        { ...PLAIN_FIELDS, text: '1. Lock the door' },
    ]);
});

test.each([
    ['a PNG image', ErrorCode.TEXT_FILE_BINARY, PNG_HEADER],
    ['UTF-16 LE', ErrorCode.TEXT_FILE_NOT_UTF8, Buffer.from('\uFEFFMilk', 'utf16le')],
    ['UTF-16 BE', ErrorCode.TEXT_FILE_NOT_UTF8, Buffer.from('\uFEFFMilk', 'utf16le').swap16()],
    ['Latin-1', ErrorCode.TEXT_FILE_NOT_UTF8, Buffer.from('Café au lait', 'latin1')],
    ['a file of zero bytes', ErrorCode.TEXT_FILE_EMPTY, ''],
    ['a file of blank lines', ErrorCode.TEXT_FILE_EMPTY, '\uFEFF\r\n \t\r\n'],
])('%s is refused with %s', async (description, code, data) => {
    await expect(readTextFile(createPickedFile(data))).rejects.toMatchObject({ code });
});

test('a file of exactly MAX_TEXT_FILE_BYTES is read completely', async () => {
    const drafts = await readTextFile(createPickedFile('a'.repeat(MAX_TEXT_FILE_BYTES)));

    expect(drafts.map((draft) => draft.text).join('').length).toBe(MAX_TEXT_FILE_BYTES);
});

test('a file over MAX_TEXT_FILE_BYTES is refused without being read', async () => {
    const pickedFile = { size: MAX_TEXT_FILE_BYTES + 1, readBytes: jest.fn() };

    const promise = readTextFile(pickedFile);

    await expect(promise).rejects.toMatchObject({ code: ErrorCode.TEXT_FILE_TOO_LARGE });
    expect(pickedFile.readBytes).not.toHaveBeenCalled();
});
