import { createContent } from '../../dev/create_content';
import { replaceContent } from '../../state/workflows/replace_content';
import { DATABASE_PATH } from '../../storage/database_files';
import { corruptPage, listFilePaths, queryFile, readFileBytes } from '../support/device_files';
import { interceptSqlCalls } from '../support/sql_interceptor';
import { appendTexts } from '../support/storage_edits';
import { createTemporaryDevice } from '../support/temporary_device';
import { createDeviceWithBackup, createManualBackup, launchNotebook } from '../support/test_launch';

const SECRET = 'prescription';

/** Runs every workflow that writes a file, with `SECRET` as a line, a pad name and a backup name. */
async function writeEveryFileType(device) {
    const { launchStore, notebook } = await launchNotebook(device);
    const content = createContent([{ name: SECRET, lines: [SECRET.repeat(500)] }]);
    appendTexts(notebook.getPad(1), [SECRET]);
    const backup = await createManualBackup(notebook, SECRET);
    await createManualBackup(notebook, SECRET, content);
    await replaceContent(notebook, content);
    await launchStore.closeData();
    corruptPage(device, DATABASE_PATH, 1);
    await launchStore.recoverData({ backup });
}

function hasPlaintext(device, filePath) {
    const bytes = readFileBytes(device, filePath);
    const keyBytes = Buffer.from(device.key, 'hex');
    const plaintexts = [
        SECRET,
        Buffer.from(SECRET, 'utf16le'),
        'SQLite format',
        device.key,
        keyBytes,
    ];
    return plaintexts.some((plaintext) => bytes.includes(plaintext));
}

test('no file holds note text or the key, between any two SQL calls', async () => {
    const device = createTemporaryDevice();
    const scannedExtensions = new Set();
    const plaintextPaths = [];
    interceptSqlCalls(device, () => {
        for (const filePath of listFilePaths(device)) {
            scannedExtensions.add(filePath.split('.').at(-1));
            if (hasPlaintext(device, filePath)) plaintextPaths.push(filePath);
        }
    });

    await writeEveryFileType(device);

    expect(plaintextPaths).toEqual([]);
    expect(scannedExtensions).toEqual(new Set(['db', 'db-wal', 'db-shm', 'db-journal']));
});

describe.each([
    ['the database', () => DATABASE_PATH],
    ['a backup', (backup) => backup.filePath],
])('%s', (_, getFilePath) => {
    test('does not open with a wrong key', async () => {
        const { device, backup } = await createDeviceWithBackup();
        device.key = 'ab'.repeat(32);

        const query = queryFile(device, 'SELECT text FROM lines', getFilePath(backup));

        await expect(query).rejects.toThrow('DATABASE_CORRUPTED');
    });

    test('does not open without a key', async () => {
        const { device, backup } = await createDeviceWithBackup();
        const connection = await device.services.sqlDriver.openConnection(getFilePath(backup));

        const query = connection.query('SELECT text FROM lines').finally(connection.close);

        await expect(query).rejects.toMatchObject({
            message: expect.stringContaining('file is not a database'),
        });
    });
});
