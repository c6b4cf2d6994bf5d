import { createContent } from '../../dev/create_content';
import { ErrorCode } from '../../model/errors';
import { DATABASE_PATH } from '../../storage/database_files';
import {
    corruptPage,
    corruptRootPage,
    deletePath,
    hashFiles,
    queryFile,
    truncateFile,
} from '../support/device_files';
import { readStoredRecords, readStoredTexts } from '../support/stored_records';
import { createDeviceWithBackup, createManualBackup, launchNotebook } from '../support/test_launch';
import { CURRENT_SCHEMA_VERSION } from '../support/test_migration';
import { closeTestNotebook, openTestNotebook } from '../support/test_notebook';

const IMPORTED_CONTENT = createContent([{ lines: ['Imported'] }]);
const NEWER_SCHEMA_SQL = `PRAGMA user_version = ${CURRENT_SCHEMA_VERSION + 1}`;

/** The older backup has a retention of 365 days. The newer one has 7 days and the app lock. */
async function createDeviceWithTwoBackups() {
    const { device, notebook } = await openTestNotebook({
        pads: [{ lines: ['Milk'] }],
        settings: { retentionDays: 365 },
    });
    const olderBackup = await createManualBackup(notebook, 'Older');
    device.time += 1000;
    notebook.settings.updateSettings({ retentionDays: 7, isAppLockEnabled: true });
    const newerBackup = await createManualBackup(notebook, 'Newer');
    await closeTestNotebook(notebook);
    return { device, olderBackup, newerBackup };
}

async function launchWithCorruptedDatabase() {
    const setup = await createDeviceWithTwoBackups();
    corruptPage(setup.device, DATABASE_PATH, 1);
    return { ...setup, ...(await launchNotebook(setup.device)) };
}

async function launchWithLockedKeystore() {
    const { device } = await createDeviceWithBackup();
    const readKey = jest
        .spyOn(device.services.keystore, 'readKey')
        .mockRejectedValue(new Error('Locked'));
    return {
        device,
        unlockKeystore: () => readKey.mockRestore(),
        ...(await launchNotebook(device)),
    };
}

test.each([
    ['is missing', (device) => deletePath(device, DATABASE_PATH)],
    ['is an empty file', (device) => truncateFile(device, DATABASE_PATH, 0)],
    ['has a corrupted first page', (device) => corruptPage(device, DATABASE_PATH, 1)],
    ['has a corrupted page of lines', (device) => corruptRootPage(device, 'lines')],
])('a backup recovers a database that %s, and every file is kept', async (_, injectFault) => {
    const { device, backup } = await createDeviceWithBackup();
    await injectFault(device);
    const hashesBefore = Object.values(hashFiles(device));
    const { launchStore } = await launchNotebook(device);

    await launchStore.recoverData({ backup });

    expect(launchStore.getState().error).toBeNull();
    expect(await readStoredTexts(device)).toEqual(['Milk']);
    expect(Object.values(hashFiles(device))).toEqual(expect.arrayContaining(hashesBefore));
});

test('the backups that open are offered, newest first', async () => {
    const { launchStore, olderBackup, newerBackup } = await launchWithCorruptedDatabase();

    expect(await launchStore.listRecoverableBackups()).toEqual([newerBackup, olderBackup]);
});

test.each([
    ['a corrupted page', (device, filePath) => corruptPage(device, filePath, 3)],
    ['an empty file', (device, filePath) => truncateFile(device, filePath, 0)],
    ['a newer schema', (device, filePath) => queryFile(device, NEWER_SCHEMA_SQL, filePath)],
])('a backup with %s is kept unlisted, and does not block recovery', async (_, injectFault) => {
    const { device, launchStore, olderBackup, newerBackup } = await launchWithCorruptedDatabase();
    await injectFault(device, newerBackup.filePath);
    const hashBefore = hashFiles(device)[newerBackup.filePath];

    await launchStore.recoverData({ backup: olderBackup });

    expect((await readStoredRecords(device)).backups).toMatchObject([olderBackup]);
    expect(Object.values(hashFiles(device))).toContain(hashBefore);
});

test('recovery from a backup restores its settings and lists the other backups', async () => {
    const { device, launchStore, olderBackup, newerBackup } = await launchWithCorruptedDatabase();

    await launchStore.recoverData({ backup: olderBackup });

    expect(await readStoredRecords(device)).toMatchObject({
        settings: { retentionDays: 365 },
        backups: [newerBackup, olderBackup],
    });
});

test('starting with empty pads keeps the app lock of the newest backup', async () => {
    const { device, launchStore } = await launchWithCorruptedDatabase();

    await launchStore.recoverData({ content: createContent([]) });

    expect(await readStoredRecords(device)).toMatchObject({
        lines: [],
        settings: { isAppLockEnabled: true },
    });
});

describe.each([
    ['missing', null],
    ['wrong', 'ab'.repeat(32)],
])('with a %s key', (_, key) => {
    async function launchWithKey() {
        const { device } = await createDeviceWithBackup();
        device.key = key;
        return { device, ...(await launchNotebook(device)) };
    }

    test('no backup is offered', async () => {
        const { launchStore } = await launchWithKey();

        expect(await launchStore.listRecoverableBackups()).toEqual([]);
    });

    test('an import recovers the notes, and every file is kept', async () => {
        const { device, launchStore } = await launchWithKey();
        const hashesBefore = Object.values(hashFiles(device));

        await launchStore.recoverData({ content: IMPORTED_CONTENT });

        expect(await readStoredRecords(device)).toMatchObject({ ...IMPORTED_CONTENT, backups: [] });
        expect(Object.values(hashFiles(device))).toEqual(expect.arrayContaining(hashesBefore));
    });
});

test('recovery changes no file and no key while the keystore throws', async () => {
    const { device, launchStore } = await launchWithLockedKeystore();
    const stateBefore = { key: device.key, hashes: hashFiles(device) };

    const recovery = launchStore.recoverData({ content: IMPORTED_CONTENT });

    await expect(recovery).rejects.toMatchObject({ code: ErrorCode.KEYSTORE_UNAVAILABLE });
    expect({ key: device.key, hashes: hashFiles(device) }).toEqual(stateBefore);
});

test('recovery after a transient failure keeps the old lines as "Before restore"', async () => {
    const { device, launchStore, unlockKeystore } = await launchWithLockedKeystore();
    unlockKeystore();
    device.time += 1000;

    await launchStore.recoverData({ content: IMPORTED_CONTENT });

    const { lines, backups } = await readStoredRecords(device);
    expect(lines).toEqual(IMPORTED_CONTENT.lines);
    expect(backups[0]).toMatchObject({
        name: 'Before restore',
        content: { lines: [{ text: 'Milk' }] },
    });
});

test('recovery leaves a database with a newer schema unchanged', async () => {
    const { device, backup } = await createDeviceWithBackup();
    await queryFile(device, NEWER_SCHEMA_SQL);
    const hashesBefore = hashFiles(device);
    const { launchStore } = await launchNotebook(device);

    const recovery = launchStore.recoverData({ backup });

    await expect(recovery).rejects.toMatchObject({ code: ErrorCode.SCHEMA_UNSUPPORTED });
    expect(hashFiles(device)).toEqual(hashesBefore);
});
