import { ErrorCode } from '../../model/errors';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { openNoteStore } from '../../storage/open_note_store';
import { listFilePaths } from '../support/device_files';
import { readStoredRecords } from '../support/stored_records';
import { createTemporaryDevice } from '../support/temporary_device';
import { openTestNotebook } from '../support/test_notebook';

test('the first launch creates three empty pads and the default settings', async () => {
    const records = await readStoredRecords(createTemporaryDevice());

    expect(records).toMatchObject({
        pads: [
            { id: 1, name: 'Important', theme: 'paper' },
            { id: 2, name: 'Notes', theme: 'graph' },
            { id: 3, name: 'Reminder', theme: 'legal' },
        ],
        lines: [],
        history: [],
        backups: [],
        settings: DEFAULT_SETTINGS,
    });
});

test('the first launch stores 32 random bytes as the key', async () => {
    const device = createTemporaryDevice();
    device.services.crypto.getRandomBytes = async (byteCount) => new Uint8Array(byteCount).fill(10);

    await openTestNotebook({ device });

    expect(device.key).toBe('0a'.repeat(32));
});

test('a key without a database or backups is reused by a first launch', async () => {
    const device = createTemporaryDevice();
    device.key = 'ab'.repeat(32);

    const { pads } = await readStoredRecords(device);

    expect(pads).toHaveLength(3);
    expect(device.key).toBe('ab'.repeat(32));
});

test('no database is created if the key cannot be stored', async () => {
    const device = createTemporaryDevice();
    jest.spyOn(device.services.keystore, 'writeKey').mockRejectedValue(new Error('Locked'));

    const opening = openNoteStore(device.services);

    await expect(opening).rejects.toMatchObject({ code: ErrorCode.KEYSTORE_UNAVAILABLE });
    expect(listFilePaths(device)).toEqual([]);
});

test.each([
    ['journal_mode', 'WAL', 'wal'],
    ['synchronous', 'FULL', 2],
    ['foreign_keys', 'ON', 1],
    ['temp_store', 'MEMORY', 2],
])('the connection has %s = %s', async (pragma, _, expectedValue) => {
    const device = createTemporaryDevice();
    const openConnection = jest.spyOn(device.services.sqlDriver, 'openConnection');

    await openTestNotebook({ device });

    const connection = await openConnection.mock.results[0].value;
    expect(await connection.query(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
});
