import { PRERESTORE_BACKUP } from '../../model/backups';
import { ErrorCode } from '../../model/errors';
import { listBackupPaths } from '../../storage/database_files';
import { createSqlFailure, openHookedNotebook } from '../support/sql_hook';
import { DAY_MS } from '../support/test_device';
import { createManualBackup, listBackupNames } from '../support/test_launch';
import {
    findLineId,
    openTestNotebook,
    openTestPad,
    restartTestNotebook,
} from '../support/test_notebook';

const OLD_BACKUP_NAMES = ['Manual', 'Before restore', 'Daily backup'];

/** Opens a notebook that has one backup of each kind, all `ageInDays` old. */
async function openWithOldBackups({ retentionDays = 7, ageInDays = 10 } = {}) {
    const session = await openHookedNotebook({
        pads: [{ lines: ['Milk'] }],
        settings: { retentionDays },
    });
    await session.notebook.backups.runDailyBackup();
    await session.notebook.backups.createBackup(PRERESTORE_BACKUP);
    await createManualBackup(session.notebook);
    session.device.time += ageInDays * DAY_MS;
    return session;
}

test('the daily run is skipped when every pad is empty', async () => {
    const { notebook } = await openTestNotebook();

    await notebook.backups.runDailyBackup();

    expect(listBackupNames(notebook)).toEqual([]);
});

test('a start and a resume together make one backup', async () => {
    const { notebook } = await openTestPad(['Milk']);

    await Promise.all([notebook.backups.runDailyBackup(), notebook.backups.runDailyBackup()]);

    expect(listBackupNames(notebook)).toEqual(['Daily backup']);
});

test('a restart on the same day makes no second backup', async () => {
    const session = await openTestPad(['Milk']);
    await session.notebook.backups.runDailyBackup();
    const { notebook } = await restartTestNotebook(session);

    await notebook.backups.runDailyBackup();

    expect(listBackupNames(notebook)).toEqual(['Daily backup']);
});

test('pruning deletes the records and files of expired backups, except manual ones', async () => {
    const { device, notebook } = await openWithOldBackups({ retentionDays: 7, ageInDays: 8 });

    await notebook.backups.runDailyBackup();

    expect(notebook.backups.getState().backups).toMatchObject([
        { kind: 'auto', createdAt: device.time },
        { kind: 'manual' },
    ]);
    expect(await listBackupPaths(device.services.fileSystem)).toHaveLength(2);
});

test.each([
    { retentionDays: 7, ageInDays: 7 },
    { retentionDays: null, ageInDays: 4000 },
])('retentionDays=$retentionDays keeps backups that are $ageInDays days old', async (options) => {
    const { notebook } = await openWithOldBackups(options);

    await notebook.backups.runDailyBackup();

    expect(listBackupNames(notebook)).toEqual(['Daily backup', ...OLD_BACKUP_NAMES]);
});

test('a skipped run prunes nothing', async () => {
    const { notebook, pad } = await openWithOldBackups();
    pad.actions.deleteLine(findLineId(pad, 'Milk'));

    await notebook.backups.runDailyBackup();

    expect(listBackupNames(notebook)).toEqual(OLD_BACKUP_NAMES);
});

test('a failed run sets dailyBackupError and prunes nothing', async () => {
    const { notebook, sqlHook } = await openWithOldBackups();
    sqlHook.onCall = createSqlFailure(/INSERT INTO backup\./);

    await notebook.backups.runDailyBackup();

    expect(notebook.backups.getState().dailyBackupError.code).toBe(ErrorCode.STORAGE_FULL);
    expect(listBackupNames(notebook)).toEqual(OLD_BACKUP_NAMES);
});

test('a failed run is repeated on the same day', async () => {
    const { notebook, sqlHook } = await openHookedNotebook();
    sqlHook.onCall = createSqlFailure(/COMMIT/);
    await notebook.backups.runDailyBackup();
    sqlHook.onCall = null;

    await notebook.backups.runDailyBackup();

    expect(notebook.backups.getState()).toMatchObject({
        backups: [{ kind: 'auto' }],
        dailyBackupError: null,
    });
});
