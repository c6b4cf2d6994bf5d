// Runs commands on the real stores until it is killed. It prints one JSON event per line:
// `{type, state}` or `{type, deletedBackupId}` before a write starts, and `{type: 'acknowledged',
// state, backupIds}` once the app has reported success.
// Usage, once bundled: node crash_child.js SESSION_JSON
import { writeSync } from 'node:fs';

import { generateContent } from '../../../dev/generate_content';
import { encodeSaveFile } from '../../../formats/save_file';
import { createLaunchStore } from '../../../state/launch_store';
import { openSaveFile, pickSaveFile } from '../../../state/workflows/import_file';
import { replaceContent } from '../../../state/workflows/replace_content';
import { createTestDevice } from '../../support/test_device';
import { runPadCommand } from './pad_commands';
import { hashNotebook, hashState } from './state_hashes';

const IDLE_TIMEOUT_MS = 60_000;

function printEvent(event) {
    writeSync(1, `${JSON.stringify(event)}\n`);
}

function announceAndReplace(notebook, type, content) {
    printEvent({ type, state: hashState(content) });
    return replaceContent(notebook, content, { shouldOverrideReadOnly: true });
}

async function importGeneratedSave(device, seed) {
    const { services } = device;
    const content = generateContent({ lineCount: 150, seed });
    const text = await encodeSaveFile({ content, password: null, createdAt: 0 }, services.crypto);
    device.fileToPick = { name: 'generated.padsave', bytes: Buffer.from(text) };
    return openSaveFile(services, await pickSaveFile(services), null);
}

async function runCommand({ device, notebook }, command) {
    const { type, index } = command;
    const { backups } = notebook.backups.getState();
    const backup = backups[index % backups.length];
    switch (type) {
        case 'createBackup':
            printEvent({ type });
            return notebook.backups.createBackup({ kind: 'manual', name: 'Manual', icon: 'star' });
        case 'deleteBackup':
            printEvent({ type, deletedBackupId: backup?.id });
            return backup && notebook.backups.deleteBackup(backup);
        case 'restoreBackup':
            if (!backup) return printEvent({ type });
            return announceAndReplace(notebook, type, await notebook.backups.readContent(backup));
        case 'importSave':
            return announceAndReplace(notebook, type, await importGeneratedSave(device, index + 1));
        default:
            // The commit starts in a later microtask, so the event precedes it.
            runPadCommand({ device, notebook }, command);
            return printEvent({ type: 'edit', state: hashNotebook(notebook) });
    }
}

async function acknowledgeWrites(notebook) {
    await notebook.writeQueue.flushOrThrow();
    const manualBackups = notebook.backups
        .getState()
        .backups.filter(({ kind }) => kind === 'manual');
    printEvent({
        type: 'acknowledged',
        state: hashNotebook(notebook),
        backupIds: manualBackups.map(({ id }) => id),
    });
}

async function runSession({ documentDirectory, key, time, commands }) {
    const device = Object.assign(createTestDevice(documentDirectory), { key, time });
    const launchStore = createLaunchStore(device.services);
    printEvent({ type: 'launch' });
    if (!(await launchStore.openData())) throw launchStore.getState().error;
    printEvent({ type: 'dailyBackup' });
    await launchStore.finishLaunch();

    const { notebook } = launchStore.getState();
    for (const command of commands) {
        await runCommand({ device, notebook }, command);
        await acknowledgeWrites(notebook);
    }
    // An exit would close the database before the signal arrives.
    setTimeout(() => {}, IDLE_TIMEOUT_MS);
}

runSession(JSON.parse(process.argv[2]));
