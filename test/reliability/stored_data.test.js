// Each directory of the fixtures holds files that one schema version wrote, and `expected.json` with
// their test key and content. They are never regenerated: a new version adds a directory.
import fs from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from '../../state/error_messages';
import { openSaveFile, pickSaveFile } from '../../state/workflows/import_file';
import { DATABASE_PATH } from '../../storage/database_files';
import { copyDevice, deletePath, hashFiles, queryFile } from '../support/device_files';
import { readStoredRecords } from '../support/stored_records';
import { launchNotebook, listAllTexts } from '../support/test_launch';
import { CURRENT_SCHEMA_VERSION } from '../support/test_migration';
import { openTestNotebook } from '../support/test_notebook';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/stored_data');
const VERSION_NAMES = fs.readdirSync(FIXTURE_DIRECTORY);

const sortById = (lines) => [...lines].sort((a, b) => a.id.localeCompare(b.id));

test('the current schema version has fixtures', () => {
    expect(VERSION_NAMES).toContain(`version_${CURRENT_SCHEMA_VERSION}`);
});

describe.each(VERSION_NAMES)('%s', (versionName) => {
    const resolveFixturePath = (name) => path.join(FIXTURE_DIRECTORY, versionName, name);
    const expected = JSON.parse(fs.readFileSync(resolveFixturePath('expected.json'), 'utf8'));
    let device;

    beforeEach(() => {
        const { key, time } = expected;
        device = copyDevice({ documentDirectory: resolveFixturePath('documents'), key, time });
    });

    test('the database opens with its settings, pads, lines, history and backup', async () => {
        expect(await readStoredRecords(device)).toMatchObject(expected.records);
    });

    test.each([
        ['undoEdit', expected.textsAfterUndo],
        ['redoEdit', expected.textsAfterRedo],
    ])('%s applies the stored history', async (actionName, expectedTexts) => {
        const { notebook, pad } = await openTestNotebook({ device });

        pad.actions[actionName]();
        await notebook.writeQueue.flushOrThrow();

        expect(listAllTexts(notebook)).toEqual(expectedTexts);
    });

    test('the backup recovers the notes without the database', async () => {
        deletePath(device, DATABASE_PATH);
        const { launchStore } = await launchNotebook(device);
        const [backup] = await launchStore.listRecoverableBackups();

        await launchStore.recoverData({ backup });

        const { lines, settings } = await readStoredRecords(device);
        expect(sortById(lines)).toMatchObject(sortById(expected.records.backups[0].content.lines));
        expect(settings).toMatchObject(expected.records.settings);
    });

    test.each(['plain.padsave', 'protected.padsave'])('%s opens whole', async (name) => {
        const { services } = device;
        device.fileToPick = { name, bytes: fs.readFileSync(resolveFixturePath(name)) };

        const content = await openSaveFile(
            services,
            await pickSaveFile(services),
            expected.password,
        );

        expect(content).toMatchObject(expected.saveContent);
    });

    test('a database from a newer version is left untouched, with a message to update', async () => {
        await queryFile(device, `PRAGMA user_version = ${CURRENT_SCHEMA_VERSION + 1}`);
        const hashesBefore = hashFiles(device);

        const { error } = await launchNotebook(device);

        expect(getErrorMessage(error)).toBe('This needs a newer version of Tercet');
        expect(hashFiles(device)).toEqual(hashesBefore);
    });
});
