import { inspect } from 'node:util';

import { exportToFile } from '../../state/workflows/export_save';
import { openSaveFile } from '../../state/workflows/import_file';
import { openNoteStore } from '../../storage/open_note_store';
import { createSqlFailure, openHookedNotebook } from '../support/sql_hook';
import { appendTexts } from '../support/storage_edits';
import { createTemporaryDevice } from '../support/temporary_device';
import { createManualBackup } from '../support/test_launch';
import { openTestPad } from '../support/test_notebook';

/** The message, stack, cause and fields of the error that `promise` rejects with. */
function inspectRejection(promise) {
    return promise.then(() => 'Resolved', inspect);
}

test.each([/PRAGMA key/, /ATTACH/, /INSERT INTO lines/, /quick_check/])(
    'a failure of %s drops the key and the note text that the driver quoted',
    async (pattern) => {
        const { device, notebook, pad, sqlHook } = await openHookedNotebook();
        sqlHook.onCall = createSqlFailure(pattern, `Cannot bind: ${device.key}, prescription`);
        appendTexts(pad, ['prescription']);

        const errorText = await inspectRejection(createManualBackup(notebook));

        expect(errorText).toContain('STORAGE_FAILED');
        expect(errorText).not.toMatch(new RegExp(`${device.key}|prescription`));
    },
);

test('a failure of the keystore drops the key that the keystore quoted', async () => {
    const { services } = createTemporaryDevice();
    services.keystore.writeKey = (hexKey) => Promise.reject(new Error(`Cannot store ${hexKey}`));

    const errorText = await inspectRejection(openNoteStore(services));

    expect(errorText).toContain('KEYSTORE_UNAVAILABLE');
    expect(errorText).not.toMatch(/[0-9a-f]{64}/);
});

test('the error for a wrong password holds no password and no note text', async () => {
    const { device, notebook } = await openTestPad(['prescription']);
    await exportToFile(notebook, 'secret1');
    const saveFile = JSON.parse(device.savedFiles[0].text);

    const errorText = await inspectRejection(openSaveFile(device.services, saveFile, 'secret2'));

    expect(errorText).toContain('PASSWORD_INCORRECT');
    expect(errorText).not.toMatch(/secret\d|prescription/);
});
