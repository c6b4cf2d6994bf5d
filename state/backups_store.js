import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import {
    createBackupMetadata,
    DAILY_BACKUP,
    getDayKey,
    listExpiredBackups,
} from '../model/backups';
import { cleanUpOnError } from '../storage/connection';

export function createBackupsStore(catalog, notebook) {
    const { services, settings, writeQueue } = notebook;
    const store = createStore(() => ({
        /** Newest first. Null until the list has loaded. */
        backups: null,
        dailyBackupError: null,
    }));
    const mutex = new Mutex();

    async function reloadBackups() {
        store.setState({ backups: await catalog.listBackups() });
    }

    /** Serializes changes of the catalog, and reloads the list after each, failed or not. */
    function runCatalogChange(task) {
        return mutex.runExclusive(async () => {
            const result = await cleanUpOnError(task, reloadBackups);
            await reloadBackups();
            return result;
        });
    }

    async function writeBackup(description, content) {
        await writeQueue.flushOrThrow();
        return catalog.createBackup(createBackupMetadata(description, services), content);
    }

    async function writeDailyBackupIfDue() {
        const time = services.clock.getTime();
        const today = getDayKey(time);
        await notebook.loadAllPads();
        if (settings.getState().lastAutoBackupDay === today || notebook.countLines() === 0) return;

        // Today's backup exists after an interrupted run, or after the clock was set back.
        const backups = await catalog.listBackups();
        const isWritten = backups.some(({ kind, dayKey }) => kind === 'auto' && dayKey === today);
        if (!isWritten) await writeBackup(DAILY_BACKUP);

        for (const backup of listExpiredBackups(backups, settings.getState().retentionDays, time)) {
            await catalog.deleteBackup(backup);
        }
        settings.updateSettings({ lastAutoBackupDay: today });
    }

    /** Never rejects. A failure sets `dailyBackupError`, and the next call tries again. */
    async function runDailyBackup() {
        try {
            await runCatalogChange(writeDailyBackupIfDue);
            store.setState({ dailyBackupError: null });
        } catch (error) {
            store.setState({ dailyBackupError: error });
        }
    }

    return {
        ...store,
        runDailyBackup,
        /** `content` defaults to the current pads and lines. */
        createBackup: (description, content) =>
            runCatalogChange(() => writeBackup(description, content)),
        /** A renamed backup is manual, so it is never pruned. */
        renameBackup: (backup, { name, icon }) =>
            runCatalogChange(() => catalog.updateBackup({ ...backup, kind: 'manual', name, icon })),
        deleteBackup: (backup) => runCatalogChange(() => catalog.deleteBackup(backup)),
        readContent: (backup) => mutex.runExclusive(() => catalog.readContent(backup)),
        waitUntilIdle: () => mutex.waitForUnlock(),
    };
}
