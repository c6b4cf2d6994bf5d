import { ErrorCode } from '../../model/errors';
import { DATABASE_PATH } from '../../storage/database_files';
import { openNoteStore } from '../../storage/open_note_store';
import {
    copyDevice,
    corruptPage,
    deletePath,
    hashFiles,
    queryFile,
    truncateFile,
} from '../support/device_files';
import { appendTexts } from '../support/storage_edits';
import { readStoredTexts } from '../support/stored_records';
import { createDeviceWithBackup, launchNotebook } from '../support/test_launch';
import { CURRENT_SCHEMA_VERSION } from '../support/test_migration';
import { openTestNotebook } from '../support/test_notebook';

const FAILURES = [
    {
        name: 'a keystore that throws',
        code: ErrorCode.KEYSTORE_UNAVAILABLE,
        injectFault: ({ services }) =>
            jest.spyOn(services.keystore, 'readKey').mockRejectedValue(new Error('Locked')),
    },
    {
        name: 'a missing key',
        code: ErrorCode.KEY_MISSING,
        injectFault: (device) => Object.assign(device, { key: null }),
    },
    {
        name: 'a wrong key',
        code: ErrorCode.DATABASE_CORRUPTED,
        injectFault: (device) => Object.assign(device, { key: 'ab'.repeat(32) }),
    },
    {
        name: 'a corrupted first page',
        code: ErrorCode.DATABASE_CORRUPTED,
        injectFault: (device) => corruptPage(device, DATABASE_PATH, 1),
    },
    {
        name: 'a truncated database',
        code: ErrorCode.DATABASE_CORRUPTED,
        injectFault: (device) => truncateFile(device, DATABASE_PATH, 2),
    },
    {
        name: 'an empty database file',
        code: ErrorCode.DATABASE_MISSING,
        injectFault: (device) => truncateFile(device, DATABASE_PATH, 0),
    },
    {
        name: 'a missing database',
        code: ErrorCode.DATABASE_MISSING,
        injectFault: (device) => deletePath(device, DATABASE_PATH),
    },
    {
        name: 'a newer schema',
        code: ErrorCode.SCHEMA_UNSUPPORTED,
        injectFault: (device) =>
            queryFile(device, `PRAGMA user_version = ${CURRENT_SCHEMA_VERSION + 1}`),
    },
];

/** A device after a crash, whose only line is still in the WAL. */
async function createCrashedDevice() {
    const { device, notebook, pad } = await openTestNotebook();
    appendTexts(pad, ['Milk']);
    await notebook.writeQueue.flush();
    return copyDevice(device);
}

test.each(FAILURES)(
    '$name gives $code, and changes no file and no key',
    async ({ code, injectFault }) => {
        const { device } = await createDeviceWithBackup();
        await injectFault(device);
        const hashesBefore = hashFiles(device);
        const writeKey = jest.spyOn(device.services.keystore, 'writeKey');

        const opening = openNoteStore(device.services);

        await expect(opening).rejects.toMatchObject({ code });
        expect(hashFiles(device)).toEqual(hashesBefore);
        expect(writeKey).not.toHaveBeenCalled();
    },
);

test('a launch with a wrong key keeps the commits in the WAL', async () => {
    const device = await createCrashedDevice();
    jest.spyOn(device.services.keystore, 'readKey').mockResolvedValueOnce('ab'.repeat(32));

    const { error } = await launchNotebook(device);

    expect(error.code).toBe(ErrorCode.DATABASE_CORRUPTED);
    expect(await readStoredTexts(device)).toEqual(['Milk']);
});

test('a WAL without its database is kept, and is not a first launch', async () => {
    const device = await createCrashedDevice();
    deletePath(device, DATABASE_PATH);
    const hashesBefore = hashFiles(device);

    const { error } = await launchNotebook(device);

    expect(error.code).toBe(ErrorCode.DATABASE_MISSING);
    expect(hashFiles(device)).toEqual(hashesBefore);
});
