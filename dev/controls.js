import { DATABASE_PATH } from '../storage/database_files';
import { openNoteStore } from '../storage/open_note_store';
import { createUpsert } from '../storage/records';
import { recoverDatabase } from '../storage/recovery';
import { createContent } from './create_content';
import { generateContent } from './generate_content';
import { previewStore } from './preview_store';
import { SAMPLE_PADS } from './sample_pads';
import { advanceClock, getTime, resetClock } from './services/clock';
import { deleteKey } from './services/keystore';
import { resolvePoolPath } from './services/pool_path';
import { pressShortcut } from './services/shortcuts';
import { setAppState } from './shims/app_state';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Replaces the content, and the database itself if it does not open. */
async function writeContent(services, content, settingsPatch) {
    const noteStore = await openNoteStore(services).catch(async () => {
        await recoverDatabase(services, { content });
        return openNoteStore(services);
    });
    try {
        await noteStore.replaceContent(content);
        const settings = { ...(await noteStore.readSettings()), ...settingsPatch };
        await noteStore.commitWrites([createUpsert('settings', settings)]);
    } finally {
        await noteStore.close();
    }
}

/** Sends the app to the background and resumes it `durationMs` later on the simulated clock. */
function suspendApp(durationMs) {
    setAppState('background');
    advanceClock(durationMs);
    setAppState('active');
}

/** The actions of the control panel. Browser tests call them through `window.tercetDev`. */
export function createControls({ relaunchApp, workerClient }) {
    const { callWorker, waitUntilIdle } = workerClient;

    function loadContent(content, settings) {
        return relaunchApp(async (services) => {
            previewStore.setState({ isDiskFull: false });
            await writeContent(services, content, settings);
        });
    }

    function resetApp() {
        return relaunchApp(async () => {
            await callWorker('deleteAllFiles');
            deleteKey();
            resetClock();
            previewStore.setState(previewStore.getInitialState());
        });
    }

    async function restartApp({ shortcutPadId = null } = {}) {
        setAppState('background');
        await waitUntilIdle();
        await relaunchApp(() => pressShortcut(shortcutPadId));
    }

    return {
        loadContent,
        loadPads: (padOutlines, settings) => loadContent(createContent(padOutlines), settings),
        loadSamplePads: () => loadContent(createContent(SAMPLE_PADS)),
        loadGeneratedLines: (options) =>
            loadContent(generateContent({ lineCount: 10_000, ...options })),

        resetApp,
        restartApp,
        suspendApp,
        setAppState,
        pressShortcut,

        getTime,
        advanceClock,
        advanceDays: (dayCount = 1) => suspendApp(dayCount * DAY_MS),

        setDiskFull: (isDiskFull) => previewStore.setState({ isDiskFull }),
        setEnrolled: (isEnrolled) => previewStore.setState({ isEnrolled }),
        deleteKey: () => relaunchApp(deleteKey),
        corruptDatabase: () =>
            relaunchApp(() => callWorker('corruptFile', resolvePoolPath(DATABASE_PATH))),

        getHaptics: () => previewStore.getState().haptics,
        clearHaptics: () => previewStore.setState({ haptics: [] }),
        getShortcutItems: () => previewStore.getState().shortcutItems,
        isScreenPrivacyEnabled: () => previewStore.getState().isScreenPrivacyEnabled,
        isAppReady: () => !previewStore.getState().isSplashScreenVisible,
        listFilePaths: () => callWorker('listAllPaths'),
        waitUntilStorageIdle: waitUntilIdle,
    };
}
