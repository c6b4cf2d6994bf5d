import { createContent } from '../../dev/create_content';
import { ErrorCode } from '../../model/errors';
import { getErrorMessage } from '../../state/error_messages';
import { moveLineToPad } from '../../state/workflows/move_line_to_pad';
import { replaceContent } from '../../state/workflows/replace_content';
import {
    BACKUP_DIRECTORY,
    DATABASE_PATH,
    DRAFT_DATABASE_PATH,
    listBackupPaths,
} from '../../storage/database_files';
import { corruptPage, hashFiles } from '../support/device_files';
import { typeInFirstLine } from '../support/storage_edits';
import { readStoredRecords, readStoredTexts } from '../support/stored_records';
import { createTemporaryDevice } from '../support/temporary_device';
import {
    createDeviceWithBackup,
    createManualBackup,
    launchNotebook,
    listAllTexts,
    readBackupTexts,
} from '../support/test_launch';
import { findLineId, openTestNotebook } from '../support/test_notebook';

const LONG_TEXT = 'x'.repeat(9000);
const STORAGE_FULL_ERROR = { code: ErrorCode.STORAGE_FULL };
const UNLIMITED_PAGE_COUNT = 2 ** 30;

/** While `disk.fullPath` is set, SQLite itself refuses to grow each file whose path contains it. */
function createPageLimit({ services }) {
    const disk = { fullPath: null };
    const { sqlDriver } = services;

    async function applyLimit(connection) {
        for (const { name, file } of await connection.query('PRAGMA database_list')) {
            // SQLite raises a max_page_count of 1 to the current size of the file.
            const pageCount =
                disk.fullPath && file.includes(disk.fullPath) ? 1 : UNLIMITED_PAGE_COUNT;
            await connection.execute(`PRAGMA ${name}.max_page_count = ${pageCount}`);
        }
    }

    async function openConnection(path) {
        const connection = await sqlDriver.openConnection(path);
        async function query(sql, parameters) {
            if (sql === 'BEGIN') await applyLimit(connection);
            return connection.query(sql, parameters);
        }
        return { ...connection, query };
    }

    services.sqlDriver = { ...sqlDriver, openConnection };
    return disk;
}

async function openOnFullDisk(fullPath, lines) {
    const device = createTemporaryDevice();
    const disk = createPageLimit(device);
    const session = await openTestNotebook({ device, pads: [{ lines }] });
    disk.fullPath = fullPath;
    return { ...session, disk };
}

test('text that does not fit stays on screen, under "Storage full"', async () => {
    const { device, notebook, pad } = await openOnFullDisk(DATABASE_PATH, ['Milk']);

    typeInFirstLine(pad, LONG_TEXT);
    await notebook.writeQueue.flush();

    const { error } = notebook.writeQueue.getState();
    expect(getErrorMessage(error)).toBe('Storage full, change not saved');
    expect(listAllTexts(notebook)).toEqual([LONG_TEXT]);
    expect(await readStoredTexts(device)).toEqual(['Milk']);
});

test('text that did not fit is saved once there is space', async () => {
    const { device, notebook, pad, disk } = await openOnFullDisk(DATABASE_PATH, ['Milk']);
    typeInFirstLine(pad, LONG_TEXT);
    await notebook.writeQueue.flush();
    disk.fullPath = null;

    await notebook.writeQueue.flushOrThrow();

    expect(await readStoredTexts(device)).toEqual([LONG_TEXT]);
});

test('a move that does not fit leaves the stored line in its pad', async () => {
    const { device, notebook, pad } = await openOnFullDisk(DATABASE_PATH, [LONG_TEXT]);

    moveLineToPad(notebook, pad, findLineId(pad, LONG_TEXT), notebook.getPad(2));

    await expect(notebook.writeQueue.flushOrThrow()).rejects.toMatchObject(STORAGE_FULL_ERROR);
    expect(await readStoredRecords(device)).toMatchObject({ lines: [{ padId: 1 }], history: [] });
});

test('a restore that does not fit rolls back', async () => {
    const { device, notebook } = await openOnFullDisk(DATABASE_PATH, ['Milk']);

    const replacement = replaceContent(notebook, createContent([{ lines: [LONG_TEXT] }]));

    await expect(replacement).rejects.toMatchObject(STORAGE_FULL_ERROR);
    expect(await readStoredTexts(device)).toEqual(['Milk']);
});

test('a backup that does not fit leaves no file', async () => {
    const { device, notebook } = await openOnFullDisk(BACKUP_DIRECTORY, ['Milk']);

    const creation = createManualBackup(notebook);

    await expect(creation).rejects.toMatchObject(STORAGE_FULL_ERROR);
    expect(await listBackupPaths(device.services.fileSystem)).toEqual([]);
});

test('a backup that did not fit works once there is space', async () => {
    const { notebook, disk } = await openOnFullDisk(BACKUP_DIRECTORY, ['Milk']);
    await Promise.allSettled([createManualBackup(notebook)]);
    disk.fullPath = null;

    const backup = await createManualBackup(notebook);

    expect(await readBackupTexts(notebook, backup)).toEqual(['Milk']);
});

test('a first launch that did not fit works once there is space', async () => {
    const device = createTemporaryDevice();
    const disk = Object.assign(createPageLimit(device), { fullPath: DATABASE_PATH });
    const { launchStore, error } = await launchNotebook(device);
    disk.fullPath = null;

    const isOpen = await launchStore.openData();

    expect(error).toMatchObject(STORAGE_FULL_ERROR);
    expect(isOpen).toBe(true);
});

test('a recovery that does not fit moves no file', async () => {
    const { device, backup } = await createDeviceWithBackup();
    corruptPage(device, DATABASE_PATH, 1);
    const hashesBefore = hashFiles(device);
    createPageLimit(device).fullPath = DRAFT_DATABASE_PATH;
    const { launchStore } = await launchNotebook(device);

    const recovery = launchStore.recoverData({ backup });

    await expect(recovery).rejects.toMatchObject(STORAGE_FULL_ERROR);
    expect(hashFiles(device)).toMatchObject(hashesBefore);
});
