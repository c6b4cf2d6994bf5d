import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { ErrorCode } from '../model/errors';
import { cleanUpOnError } from '../storage/connection';
import { openNoteStore } from '../storage/open_note_store';
import {
    listRecoverableBackups,
    recoverDatabase,
    writeReplacementDatabase,
} from '../storage/recovery';
import { openNotebook } from './notebook';

/** Opens the data. Both fields are null while it is closed; otherwise exactly one is set. */
export function createLaunchStore(services) {
    const store = createStore(() => ({ notebook: null, error: null }));
    // Two overlapping first launches would each write a key.
    const mutex = new Mutex();
    let hasAttemptedRebuild = false;

    /** Never rejects. Resolves with whether the notebook is open. */
    async function openData() {
        if (store.getState().notebook) return true;
        try {
            const noteStore = await openNoteStore(services);
            const notebook = await cleanUpOnError(
                () => openNotebook(services, noteStore),
                noteStore.close,
            );
            store.setState({ notebook, error: null });
        } catch (error) {
            store.setState({ error });
        }
        // A copy that cannot be deleted now is deleted by the next export or launch.
        await Promise.allSettled([services.sharing.deleteTemporaryFiles()]);
        return store.getState().notebook !== null;
    }

    /** The part of a launch that waits until the starting pad is on screen. Never rejects. */
    async function finishLaunch() {
        const { notebook } = store.getState();
        if (!notebook) return;
        try {
            await notebook.loadAllPads();
        } catch (error) {
            await closeData();
            store.setState({ error });
            return;
        }
        notebook.writeQueue.subscribe((state) => rebuildIfCorrupted(state.error));
        notebook.backups.subscribe((state) => rebuildIfCorrupted(state.dailyBackupError));
        await notebook.backups.runDailyBackup();
    }

    /**
     * A corrupted page that no launch reads, such as a page of an index, makes every later write
     * fail, also after a restart. All records are in memory by then, so they go to a new database.
     */
    function rebuildIfCorrupted(error) {
        if (error?.code !== ErrorCode.DATABASE_CORRUPTED || hasAttemptedRebuild) return;
        hasAttemptedRebuild = true;
        // After a failed rebuild, the notebook stays open, shows `error` and can be exported.
        mutex.runExclusive(rebuildData).catch(() => {});
    }

    async function rebuildData() {
        const { notebook } = store.getState();
        if (!notebook) return;
        notebook.setState({ isReplacingContent: true });
        try {
            await notebook.backups.waitUntilIdle();
            await writeReplacementDatabase(services, getRecords(notebook));
            await closeData();
        } finally {
            notebook.setState({ isReplacingContent: false });
        }
        await openData();
    }

    async function closeData() {
        await Promise.allSettled([store.getState().notebook?.close()]);
        store.setState({ notebook: null });
    }

    /** @param {{backup: Backup}|{content: Content}} source */
    async function recoverData(source) {
        await recoverDatabase(services, source);
        await openData();
    }

    return {
        ...store,
        openData: () => mutex.runExclusive(openData),
        finishLaunch: () => mutex.runExclusive(finishLaunch),
        recoverData: (source) => mutex.runExclusive(() => recoverData(source)),
        listRecoverableBackups: () => mutex.runExclusive(() => listRecoverableBackups(services)),
        closeData: () => mutex.runExclusive(closeData),
    };
}

function getRecords(notebook) {
    const histories = notebook.pads.map((pad) => pad.getState().history);
    return {
        ...notebook.getContent(),
        history: histories.flatMap(({ undo, redo }) => [...undo, ...redo]),
        settings: notebook.settings.getState(),
    };
}
