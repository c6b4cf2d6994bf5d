import { ErrorCode } from '../../model/errors';
import { DATABASE_PATH } from '../../storage/database_files';
import { corruptPage, corruptRootPage, countPages } from '../support/device_files';
import { createSqlFailure } from '../support/sql_hook';
import { interceptSqlCalls } from '../support/sql_interceptor';
import { readStoredRecords } from '../support/stored_records';
import { createTemporaryDevice } from '../support/temporary_device';
import {
    createDeviceWithBackup,
    createTestLaunchStore,
    launchNotebook,
    listAllTexts,
    listBackupNames,
    waitForPendingWrites,
} from '../support/test_launch';
import { findLineId } from '../support/test_notebook';

const PADS = [{ lines: ['Milk'] }, { lines: ['Bins'] }];

async function openStartingPad(device) {
    const launchStore = createTestLaunchStore(device);
    await launchStore.openData();
    return { launchStore, notebook: launchStore.getState().notebook };
}

/** Adds a subnote, whose commit is the first call that reads the corrupted index. */
async function editWithCorruptedIndex(device) {
    await corruptRootPage(device, 'linesByParent');
    const { launchStore, notebook } = await launchNotebook(device);
    const pad = notebook.getPad(1);
    pad.actions.addSubnote(findLineId(pad, 'Milk'));
    pad.input.handleTextChange('Oat');
    return waitForPendingWrites(launchStore);
}

test('openData loads only the starting pad and writes no backup', async () => {
    const { device } = await createDeviceWithBackup({ pads: PADS, settings: { startPadId: 2 } });

    const { notebook } = await openStartingPad(device);

    expect(listAllTexts(notebook)).toEqual(['Bins']);
    expect((await readStoredRecords(device)).backups).toMatchObject([{ kind: 'manual' }]);
});

test('finishLaunch loads the other pads and runs the daily backup', async () => {
    const { device } = await createDeviceWithBackup({ pads: PADS });
    const { launchStore, notebook } = await openStartingPad(device);

    await launchStore.finishLaunch();

    expect(listAllTexts(notebook)).toEqual(['Milk', 'Bins']);
    expect(listBackupNames(notebook)).toEqual(['Daily backup', 'Manual']);
});

test('two overlapping first launches write one key', async () => {
    const device = createTemporaryDevice();
    const writeKey = jest.spyOn(device.services.keystore, 'writeKey');
    const launchStore = createTestLaunchStore(device);

    const results = await Promise.all([launchStore.openData(), launchStore.openData()]);

    expect(results).toEqual([true, true]);
    expect(writeKey).toHaveBeenCalledTimes(1);
});

test('closeData during openData leaves the data closed', async () => {
    const launchStore = createTestLaunchStore(createTemporaryDevice());

    await Promise.all([launchStore.openData(), launchStore.closeData()]);

    expect(launchStore.getState()).toEqual({ notebook: null, error: null });
});

test('a launch deletes the temporary files, even if the data does not open', async () => {
    const { device } = await createDeviceWithBackup();
    Object.assign(device, { key: null, temporaryFileCount: 1 });

    await launchNotebook(device);

    expect(device.temporaryFileCount).toBe(0);
});

test('a corrupted pad other than the starting pad leads to recovery', async () => {
    const { device } = await createDeviceWithBackup({
        pads: [...PADS, { lines: ['x'.repeat(10_000)] }],
    });
    corruptPage(device, DATABASE_PATH, countPages(device, DATABASE_PATH));
    const { launchStore, notebook } = await openStartingPad(device);

    await launchStore.finishLaunch();

    expect(notebook).not.toBeNull();
    expect(launchStore.getState()).toMatchObject({
        notebook: null,
        error: { code: ErrorCode.DATABASE_CORRUPTED },
    });
});

test('corruption that an edit finds rebuilds the database with every record', async () => {
    const { device } = await createDeviceWithBackup({ pads: PADS, settings: { retentionDays: 7 } });

    const notebook = await editWithCorruptedIndex(device);

    const { lines, history, settings, backups } = await readStoredRecords(device);
    expect(notebook.writeQueue.getState().error).toBeNull();
    expect(lines.map((line) => line.text).sort()).toEqual(['Bins', 'Milk', 'Oat']);
    expect(history).toHaveLength(2);
    expect(settings.retentionDays).toBe(7);
    expect(backups).toHaveLength(2);
});

test('a failed rebuild keeps the unsaved text on screen, with its error', async () => {
    const { device } = await createDeviceWithBackup();
    interceptSqlCalls(device, createSqlFailure(/CREATE TABLE/));

    const notebook = await editWithCorruptedIndex(device);

    expect(listAllTexts(notebook)).toEqual(['Milk', 'Oat']);
    expect(notebook.writeQueue.getState().error.code).toBe(ErrorCode.DATABASE_CORRUPTED);
    expect(notebook.getPad(1).isEditable()).toBe(true);
});
