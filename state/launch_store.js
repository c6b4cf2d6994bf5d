import { createStore } from 'zustand/vanilla';

import { cleanUpOnError } from '../storage/connection';
import { openNoteStore } from '../storage/open_note_store';
import { listRecoverableBackups, recoverDatabase } from '../storage/recovery';
import { openNotebook } from './notebook';

/** Opens the data. Both fields are null at first; after that, exactly one is set. */
export function createLaunchStore(services) {
    const store = createStore(() => ({ notebook: null, error: null }));

    /** Never rejects. Resolves with whether the notebook is open. */
    async function openData() {
        try {
            const noteStore = await openNoteStore(services);
            const notebook = await cleanUpOnError(
                () => openNotebook(services, noteStore),
                noteStore.close,
            );
            store.setState({ notebook, error: null });
        } catch (error) {
            store.setState({ notebook: null, error });
        }
        // A copy that cannot be deleted now is deleted by the next export or launch.
        await Promise.allSettled([services.sharing.deleteTemporaryFiles()]);
        return store.getState().notebook !== null;
    }

    /** The part of a launch that waits until the starting pad is on screen. Never rejects. */
    async function finishLaunch() {
        const { notebook } = store.getState();
        try {
            await notebook.loadAllPads();
            await notebook.backups.runDailyBackup();
        } catch (error) {
            await closeData();
            store.setState({ notebook: null, error });
        }
    }

    async function closeData() {
        await Promise.allSettled([store.getState().notebook?.close()]);
    }

    /** @param {{backup: Backup}|{content: Content}} source */
    async function recoverData(source) {
        await recoverDatabase(services, source);
        await openData();
    }

    return {
        ...store,
        openData,
        finishLaunch,
        recoverData,
        listRecoverableBackups: () => listRecoverableBackups(services),
        closeData,
    };
}
