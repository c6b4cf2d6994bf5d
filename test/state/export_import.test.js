import { ErrorCode } from '../../model/errors';
import { exportToFile, exportToShareSheet } from '../../state/workflows/export_save';
import { openSaveFile, pickSaveFile, pickTextFile } from '../../state/workflows/import_file';
import { replaceContent } from '../../state/workflows/replace_content';
import { createPickedFile, readSampleText } from '../support/picked_files';
import { createSqlFailure, openHookedNotebook } from '../support/sql_hook';
import { typeInFirstLine } from '../support/storage_edits';
import { readStoredTexts } from '../support/stored_records';
import { createTemporaryDevice } from '../support/temporary_device';
import { openTestNotebook, openTestPad, restartTestNotebook } from '../support/test_notebook';

async function importOnNewDevice(text, password = null) {
    const session = await openTestNotebook();
    const { services } = session.device;
    session.device.fileToPick = { name: 'notes.padsave', bytes: Buffer.from(text) };
    const content = await openSaveFile(services, await pickSaveFile(services), password);
    await replaceContent(session.notebook, content);
    return restartTestNotebook(session);
}

test.each([null, 'secret1'])(
    'an export with password=%s imports whole on another phone',
    async (password) => {
        const { device, notebook } = await openTestPad(
            [
                {
                    text: 'Café 🎂',
                    flagged: true,
                    collapsed: true,
                    subnotes: [{ text: 'Milk', checked: true }],
                },
            ],
            { name: 'Home', theme: 'night', readOnly: true },
        );
        await exportToFile(notebook, password);

        const target = await importOnNewDevice(device.savedFiles[0].text, password);

        expect(target.notebook.getContent()).toEqual(notebook.getContent());
    },
);

test('an export holds text that a full disk has refused', async () => {
    const { device, notebook, pad, sqlHook } = await openHookedNotebook();
    sqlHook.onCall = createSqlFailure(/COMMIT/);
    typeInFirstLine(pad, 'Milk and eggs');

    await exportToShareSheet(notebook, null);

    expect(device.sharedFiles[0].text).toContain('Milk and eggs');
});

test('a saved file sets lastExportAt', async () => {
    const { device, notebook } = await openTestPad(['Milk']);

    await exportToFile(notebook, null);

    expect(notebook.settings.getState().lastExportAt).toBe(device.time);
});

test.each([
    ['a cancelled save', exportToFile],
    ['a share', exportToShareSheet],
])('%s leaves lastExportAt unchanged', async (_, exportSave) => {
    const { device, notebook } = await openTestPad(['Milk']);
    device.shouldCancelSave = true;

    await exportSave(notebook, null);

    expect(notebook.settings.getState().lastExportAt).toBeNull();
});

test('an import keeps the order of equal and of nearly equal sort keys', async () => {
    const { device, notebook } = await openTestPad(['Third', 'First', 'Second']);
    await exportToFile(notebook, null);
    const saveFile = JSON.parse(device.savedFiles[0].text);
    [1 + Number.EPSILON, 1, 1].forEach((sortKey, index) => {
        saveFile.body.lines[index].sortKey = sortKey;
    });

    const target = await importOnNewDevice(JSON.stringify(saveFile));

    expect(await readStoredTexts(target.device)).toEqual(['First', 'Second', 'Third']);
});

test('pickSaveFile resolves with null if the user cancels', async () => {
    expect(await pickSaveFile(createTemporaryDevice().services)).toBeNull();
});

test('pickSaveFile deletes the copy of a file that it refuses', async () => {
    const device = createTemporaryDevice();
    device.fileToPick = { name: 'list.txt', bytes: Buffer.from('Milk') };

    const picking = pickSaveFile(device.services);

    await expect(picking).rejects.toMatchObject({ code: ErrorCode.SAVE_FILE_INVALID });
    expect(device.pickerCopyCount).toBe(0);
});

test('pickSaveFile returns a valid file whose copy cannot be deleted', async () => {
    const { services } = createTemporaryDevice();
    services.documentPicker.pickFile = async () => ({
        ...createPickedFile(readSampleText('plain.padsave')),
        deleteCopy: () => Promise.reject(new Error('Permission denied')),
    });

    const saveFile = await pickSaveFile(services);

    expect(saveFile.header.format).toBe('padsave');
});

test('pickTextFile returns the drafts and deletes the copy', async () => {
    const device = createTemporaryDevice();
    device.fileToPick = { name: 'list.md', bytes: Buffer.from('- [x] Milk') };

    const textFile = await pickTextFile(device.services);

    expect(textFile).toMatchObject({
        fileName: 'list.md',
        drafts: [{ text: 'Milk', checked: true }],
    });
    expect(device.pickerCopyCount).toBe(0);
});
