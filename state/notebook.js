import { createStore } from 'zustand/vanilla';

import { listLines } from '../model/line_tree';
import { getStartPadId } from '../model/settings';
import { createAppLockStore } from './app_lock_store';
import { createBackupsStore } from './backups_store';
import { createEditorStore } from './editor/editor_store';
import { createInputHandlers } from './editor/input_handlers';
import { createHaptics } from './haptics';
import { createPadActions } from './pad_actions';
import { createPadEdits } from './pad_edits';
import { createPadStore } from './pad_store';
import { createSettingsStore } from './settings_store';
import { createToastStore } from './toast_store';
import { createWriteQueue } from './write_queue';

/**
 * Creates every store over an open `NoteStore`. It resolves as soon as the starting pad has loaded;
 * `loadAllPads` loads the others.
 */
export async function openNotebook(services, noteStore) {
    const writeQueue = createWriteQueue(noteStore);
    const settings = createSettingsStore(await noteStore.readSettings(), writeQueue);
    const haptics = createHaptics(services, settings);
    const startPadId = getStartPadId(settings.getState());
    const store = createStore(() => ({
        activePadId: startPadId,
        /** The pad of an app shortcut that the pager has not opened yet. */
        shortcutPadId: null,
        isFullyLoaded: false,
        isReplacingContent: false,
    }));
    const loadPromises = new Map();

    const notebook = {
        ...store,
        services,
        writeQueue,
        settings,
        haptics,
        toast: createToastStore(),
        appLock: createAppLockStore({ services, settings, haptics }),
        getPad,
        activatePad,
        loadAllPads,
        countLines,
        getContent,
        close,
    };
    notebook.backups = createBackupsStore(noteStore.backups, notebook);
    notebook.pads = (await noteStore.readPads()).map((record) => createPad(record, notebook));

    function getPad(padId) {
        return notebook.pads.find((pad) => pad.id === padId);
    }

    function activatePad(padId) {
        if (padId === store.getState().activePadId) return;
        store.setState({ activePadId: padId });
        settings.updateSettings({ lastActivePadId: padId });
        haptics.playLight();
    }

    async function readPad(padId) {
        const lines = await noteStore.readLines(padId);
        getPad(padId).setContent({ lines, historyEntries: await noteStore.readHistory(padId) });
    }

    function loadPad(padId) {
        if (!loadPromises.has(padId)) loadPromises.set(padId, readPad(padId));
        return loadPromises.get(padId);
    }

    async function loadAllPads() {
        for (const pad of notebook.pads) await loadPad(pad.id);
        store.setState({ isFullyLoaded: true });
    }

    function countLines() {
        return notebook.pads.reduce((sum, pad) => sum + pad.getState().tree.linesById.size, 0);
    }

    /** @returns {Content} What the screen shows, uncommitted changes included. */
    function getContent() {
        return {
            pads: notebook.pads.map((pad) => pad.getState().record),
            lines: notebook.pads.flatMap((pad) => listLines(pad.getState().tree)),
        };
    }

    async function close() {
        notebook.toast.dismissToast();
        await notebook.backups.waitUntilIdle();
        await writeQueue.flush();
        await noteStore.close();
    }

    await loadPad(startPadId);
    return notebook;
}

/** A pad's store, with its `actions`, its `editor` store and the handlers of its text `input`. */
function createPad(record, notebook) {
    const padStore = createPadStore(record, notebook.writeQueue);
    const edits = createPadEdits(padStore, notebook);
    const editor = createEditorStore({ padStore, edits }, notebook);
    return {
        ...padStore,
        isEditable: edits.isEditable,
        editor,
        actions: createPadActions({ padStore, edits, editor }, notebook),
        input: createInputHandlers({ padStore, edits, editor }, notebook),
    };
}
