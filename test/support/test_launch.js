import { createLaunchStore } from '../../state/launch_store';
import { closeTestNotebook, listLineTexts, openTestNotebook } from './test_notebook';

const launchStores = [];

afterEach(async () => {
    for (const launchStore of launchStores.splice(0)) await launchStore.closeData();
});

/** A launch store that is closed after the test. */
export function createTestLaunchStore(device) {
    launchStores.push(createLaunchStore(device.services));
    return launchStores.at(-1);
}

/** Runs a whole launch. @returns {Promise<{launchStore, notebook, error}>} */
export async function launchNotebook(device) {
    const launchStore = createTestLaunchStore(device);
    await launchStore.openData();
    await launchStore.finishLaunch();
    return { launchStore, ...launchStore.getState() };
}

/** Also waits for a rebuild that the writes cause. Resolves with the notebook that is open then. */
export async function waitForPendingWrites(launchStore) {
    await launchStore.getState().notebook?.writeQueue.flush();
    await launchStore.finishLaunch();
    return launchStore.getState().notebook;
}

export function createManualBackup(notebook, name = 'Manual', content = undefined) {
    return notebook.backups.createBackup({ kind: 'manual', name, icon: 'archive' }, content);
}

/** A device on which the app is closed. It holds `data`, and one manual backup of that. */
export async function createDeviceWithBackup(data = { pads: [{ lines: ['Milk'] }] }) {
    const { device, notebook } = await openTestNotebook(data);
    const backup = await createManualBackup(notebook);
    await closeTestNotebook(notebook);
    return { device, backup };
}

export function listBackupNames(notebook) {
    return notebook.backups.getState().backups.map((backup) => backup.name);
}

/** The line texts of all three pads. */
export function listAllTexts(notebook) {
    return notebook.pads.flatMap(listLineTexts);
}

export async function readBackupTexts(notebook, backup) {
    const { lines } = await notebook.backups.readContent(backup);
    return lines.map((line) => line.text);
}
