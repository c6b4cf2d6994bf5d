import { ErrorCode } from '../../model/errors';
import { BACKUP_DIRECTORY, listBackupPaths } from '../../storage/database_files';
import { listRecoverableBackups } from '../../storage/recovery';
import { copyDevice, corruptPage, deletePath } from '../support/device_files';
import { blockSqlCall, createSqlFailure, openHookedNotebook } from '../support/sql_hook';
import { typeInFirstLine } from '../support/storage_edits';
import { readStoredRecords } from '../support/stored_records';
import {
    createDeviceWithBackup,
    createManualBackup,
    listBackupNames,
    readBackupTexts,
} from '../support/test_launch';
import { openTestNotebook, openTestPad } from '../support/test_notebook';

/** A device as a crash leaves it after a backup file was written, and before it was read back. */
async function createInterruptedDevice() {
    const { device, notebook, sqlHook } = await openHookedNotebook();
    const creation = createManualBackup(notebook);
    const resumeCall = await blockSqlCall(sqlHook, /quick_check/);
    const interruptedDevice = copyDevice(device);
    resumeCall();
    await creation;
    return interruptedDevice;
}

test('a manual backup is listed with its name, icon, date and line count', async () => {
    const { device, notebook } = await openTestPad([{ text: 'Shopping', subnotes: ['Milk'] }]);

    await notebook.backups.createBackup({ kind: 'manual', name: 'Trip', icon: 'star' });

    expect(notebook.backups.getState().backups).toMatchObject([
        { name: 'Trip', icon: 'star', createdAt: device.time, dayKey: '2027-01-09', lineCount: 2 },
    ]);
});

test('a backup holds the text that is still being typed', async () => {
    const { notebook, pad } = await openTestPad(['Milk']);
    typeInFirstLine(pad, 'Milk and eggs');

    const backup = await createManualBackup(notebook);

    expect(await readBackupTexts(notebook, backup)).toEqual(['Milk and eggs']);
});

test('a backup that has not been read back is not listed', async () => {
    const device = await createInterruptedDevice();

    expect((await readStoredRecords(device)).backups).toEqual([]);
});

test('the next backup deletes the file of an interrupted one', async () => {
    const { device, notebook } = await openTestNotebook({
        device: await createInterruptedDevice(),
    });

    const backup = await createManualBackup(notebook);

    expect(await listBackupPaths(device.services.fileSystem)).toEqual([backup.filePath]);
});

test('a backup that does not read back leaves no record and no file', async () => {
    const { device, notebook, sqlHook } = await openHookedNotebook();
    sqlHook.onCall = ({ sql, path }) => sql.includes('quick_check') && corruptPage(device, path, 3);

    const creation = createManualBackup(notebook);

    await expect(creation).rejects.toMatchObject({ code: ErrorCode.BACKUP_UNREADABLE });
    expect(listBackupNames(notebook)).toEqual([]);
    expect(await listBackupPaths(device.services.fileSystem)).toEqual([]);
});

test('a failed backup reports its own error if reloading the list fails too', async () => {
    const { notebook, pad, sqlHook } = await openHookedNotebook();
    const failures = [
        createSqlFailure(/COMMIT/),
        createSqlFailure(/FROM backups/, 'disk I/O error'),
    ];
    sqlHook.onCall = (call) => failures.forEach((failCall) => failCall(call));
    typeInFirstLine(pad, 'Milk and eggs');

    const creation = createManualBackup(notebook);

    await expect(creation).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });
});

test('backups work again after their directory has been deleted', async () => {
    const { device, notebook } = await openTestPad(['Milk']);
    await createManualBackup(notebook, 'Deleted');
    deletePath(device, BACKUP_DIRECTORY);

    await createManualBackup(notebook, 'New');

    expect(listBackupNames(notebook)).toEqual(['New']);
});

test('renaming an automatic backup makes it manual, in the list and in its file', async () => {
    const { device, notebook } = await openTestPad(['Milk']);
    await notebook.backups.runDailyBackup();
    const [backup] = notebook.backups.getState().backups;

    await notebook.backups.renameBackup(backup, { name: 'Keep', icon: 'star' });

    const expectedBackups = [{ ...backup, kind: 'manual', name: 'Keep', icon: 'star' }];
    expect(notebook.backups.getState().backups).toEqual(expectedBackups);
    expect(await listRecoverableBackups(device.services)).toEqual(expectedBackups);
});

test('deleteBackup removes the record and the file of one backup', async () => {
    const { device, notebook } = await openTestPad(['Milk']);
    const keptBackup = await createManualBackup(notebook, 'Kept');
    const deletedBackup = await createManualBackup(notebook, 'Deleted');

    await notebook.backups.deleteBackup(deletedBackup);

    expect(listBackupNames(notebook)).toEqual(['Kept']);
    expect(await listBackupPaths(device.services.fileSystem)).toEqual([keptBackup.filePath]);
});

test('old and new backups open after the document directory has moved', async () => {
    const { device } = await createDeviceWithBackup();
    const movedDevice = copyDevice(device);
    deletePath(device, '.');
    const { notebook } = await openTestNotebook({ device: movedDevice });

    await createManualBackup(notebook);

    const expectedBackup = { content: { lines: [{ text: 'Milk' }] } };
    expect((await readStoredRecords(movedDevice)).backups).toMatchObject([
        expectedBackup,
        expectedBackup,
    ]);
});
