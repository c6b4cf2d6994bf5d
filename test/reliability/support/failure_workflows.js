import { createContent } from '../../../dev/create_content';
import { openSaveFile, pickSaveFile } from '../../../state/workflows/import_file';
import { moveLineToPad } from '../../../state/workflows/move_line_to_pad';
import { replaceContent } from '../../../state/workflows/replace_content';
import { DATABASE_PATH } from '../../../storage/database_files';
import { corruptPage } from '../../support/device_files';
import { readSampleText } from '../../support/picked_files';
import { seedDevice } from '../../support/seed_device';
import { appendTexts, typeInFirstLine } from '../../support/storage_edits';
import { DAY_MS } from '../../support/test_device';
import { createManualBackup, launchNotebook } from '../../support/test_launch';
import { appendMigration } from '../../support/test_migration';
import { findLineId } from '../../support/test_notebook';

/**
 * @typedef {object} Workflow
 * @property {string} name
 * @property {(device) => Promise<void>} prepareDevice Runs once, with the app closed.
 * @property {(notebook) => void} [editNotebook] Runs before the first `attempt` only.
 * @property {boolean} [isLaunch] The data is not opened before `attempt`.
 * @property {({device, launchStore, notebook}) => Promise<void>} attempt Rejects with the error
 *     that the user is shown.
 */

/** Leaves lines, one history entry and one daily backup, which lacks the last line. */
async function writeNotes(device) {
    await seedDevice(device, { pads: [{ lines: [{ text: 'Shopping', subnotes: ['Milk'] }] }] });
    const { launchStore, notebook } = await launchNotebook(device);
    appendTexts(notebook.getPad(1), ['Bins']);
    await launchStore.closeData();
}

function writeNotesThen(changeDevice) {
    return async (device) => {
        await writeNotes(device);
        changeDevice(device);
    };
}

function throwIfSet(error) {
    if (error) throw error;
}

async function openData({ launchStore }) {
    await launchStore.openData();
    throwIfSet(launchStore.getState().error);
}

async function recoverData(launchStore, source) {
    await launchStore.recoverData(source);
    throwIfSet(launchStore.getState().error);
}

async function readSampleContent(device) {
    device.fileToPick = {
        name: 'plain.padsave',
        bytes: Buffer.from(readSampleText('plain.padsave')),
    };
    return openSaveFile(device.services, await pickSaveFile(device.services), null);
}

const flushWrites = ({ notebook }) => notebook.writeQueue.flushOrThrow();

/** @type {Workflow[]} */
export const WORKFLOWS = [
    { name: 'first launch', prepareDevice: async () => {}, isLaunch: true, attempt: openData },
    {
        name: 'migration',
        prepareDevice: writeNotesThen(() => {
            appendMigration("UPDATE lines SET text = text || '!'");
            appendMigration('CREATE TABLE tags (name TEXT)');
        }),
        isLaunch: true,
        attempt: openData,
    },
    {
        name: 'edit',
        prepareDevice: writeNotes,
        editNotebook: (notebook) => typeInFirstLine(notebook.getPad(1), 'Shopping list\nEggs'),
        attempt: flushWrites,
    },
    {
        name: 'move between pads',
        prepareDevice: writeNotes,
        editNotebook(notebook) {
            const [sourcePad, targetPad] = notebook.pads;
            moveLineToPad(notebook, sourcePad, findLineId(sourcePad, 'Shopping'), targetPad);
        },
        attempt: flushWrites,
    },
    {
        name: 'backup',
        prepareDevice: writeNotes,
        attempt: ({ notebook }) => createManualBackup(notebook),
    },
    {
        name: 'daily backup and prune',
        prepareDevice: writeNotesThen((device) => {
            device.time += 40 * DAY_MS;
        }),
        async attempt({ notebook }) {
            await notebook.backups.runDailyBackup();
            throwIfSet(notebook.backups.getState().dailyBackupError);
            await notebook.writeQueue.flushOrThrow();
        },
    },
    {
        name: 'restore',
        prepareDevice: writeNotes,
        async attempt({ launchStore, notebook }) {
            const backups = await launchStore.listRecoverableBackups();
            const backup = backups.find(({ kind }) => kind === 'auto');
            await replaceContent(notebook, await notebook.backups.readContent(backup));
        },
    },
    {
        name: 'import',
        prepareDevice: writeNotes,
        attempt: async ({ device, notebook }) =>
            replaceContent(notebook, await readSampleContent(device), {
                shouldOverrideReadOnly: true,
            }),
    },
    {
        name: 'import as a backup',
        prepareDevice: writeNotes,
        attempt: async ({ device, notebook }) =>
            createManualBackup(notebook, 'Imported', await readSampleContent(device)),
    },
    {
        name: 'recovery from a backup',
        prepareDevice: writeNotesThen((device) => corruptPage(device, DATABASE_PATH, 1)),
        async attempt({ launchStore }) {
            const backups = await launchStore.listRecoverableBackups();
            await recoverData(launchStore, { backup: backups[0] });
        },
    },
    {
        name: 'recovery without a key',
        prepareDevice: writeNotesThen((device) => Object.assign(device, { key: null })),
        attempt: ({ launchStore }) =>
            recoverData(launchStore, { content: createContent([{ lines: ['Imported'] }]) }),
    },
];
