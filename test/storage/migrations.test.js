import { ErrorCode } from '../../model/errors';
import { hashFiles, queryFile } from '../support/device_files';
import {
    createDeviceWithBackup,
    createManualBackup,
    launchNotebook,
    readBackupTexts,
} from '../support/test_launch';
import { appendMigration, CURRENT_SCHEMA_VERSION } from '../support/test_migration';
import { openTestNotebook, restartTestNotebook } from '../support/test_notebook';

async function readUserVersion(device) {
    const [{ user_version: userVersion }] = await queryFile(device, 'PRAGMA user_version');
    return userVersion;
}

test('a new database has the current schema version', async () => {
    const { device } = await openTestNotebook();

    expect(await readUserVersion(device)).toBe(CURRENT_SCHEMA_VERSION);
});

test('a launch applies the pending migrations in order', async () => {
    const { device } = await createDeviceWithBackup();
    appendMigration("UPDATE lines SET text = text || ' 2'");
    appendMigration("UPDATE lines SET text = text || ' 3'");

    await openTestNotebook({ device });

    expect(await queryFile(device, 'SELECT text FROM lines')).toEqual([{ text: 'Milk 2 3' }]);
    expect(await readUserVersion(device)).toBe(CURRENT_SCHEMA_VERSION + 2);
});

test('a second launch does not repeat a migration', async () => {
    const { device } = await createDeviceWithBackup();
    appendMigration("UPDATE lines SET text = text || '!'");

    await restartTestNotebook(await openTestNotebook({ device }));

    expect(await queryFile(device, 'SELECT text FROM lines')).toEqual([{ text: 'Milk!' }]);
});

test('a failed migration leaves the old version and the old lines', async () => {
    const { device } = await createDeviceWithBackup();
    appendMigration('DELETE FROM lines; DROP TABLE missingTable');

    const { error } = await launchNotebook(device);

    expect(error.code).toBe(ErrorCode.STORAGE_FAILED);
    expect(await readUserVersion(device)).toBe(CURRENT_SCHEMA_VERSION);
    expect(await queryFile(device, 'SELECT text FROM lines')).toEqual([{ text: 'Milk' }]);
});

test('a backup with an older schema is migrated when it is read', async () => {
    const { device, backup } = await createDeviceWithBackup();
    appendMigration('UPDATE lines SET text = upper(text)');

    const { notebook } = await openTestNotebook({ device });

    expect(await readBackupTexts(notebook, backup)).toEqual(['MILK']);
});

test('a backup of a migrated database has the added column', async () => {
    const { device } = await createDeviceWithBackup();
    appendMigration('ALTER TABLE lines ADD COLUMN dueAt INTEGER; UPDATE lines SET dueAt = 7');
    const { notebook } = await openTestNotebook({ device });

    const { filePath } = await createManualBackup(notebook);

    expect(await queryFile(device, 'SELECT dueAt FROM lines', filePath)).toEqual([{ dueAt: 7 }]);
});

test('a backup with a newer schema is refused and left unchanged', async () => {
    const { device, backup } = await createDeviceWithBackup();
    await queryFile(device, `PRAGMA user_version = ${CURRENT_SCHEMA_VERSION + 1}`, backup.filePath);
    const hashBefore = hashFiles(device)[backup.filePath];
    const { notebook } = await openTestNotebook({ device });

    const reading = notebook.backups.readContent(backup);

    await expect(reading).rejects.toMatchObject({ code: ErrorCode.SCHEMA_UNSUPPORTED });
    expect(hashFiles(device)[backup.filePath]).toBe(hashBefore);
});

test('deleting a line finds its subnotes through an index, without a scan of the pad', async () => {
    const { device } = await openTestNotebook();

    const plan = await queryFile(
        device,
        "EXPLAIN QUERY PLAN DELETE FROM lines WHERE padId = 1 AND id = ''",
    );

    expect(plan.map((step) => step.detail)).toContainEqual(
        expect.stringContaining('linesByParent'),
    );
});
