import { Mutex } from 'async-mutex';
import { flushSync } from 'react-dom';

import { previewStore } from './preview_store';
import { setAppState } from './shims/app_state';
import { createSqlWorkerClient } from './sql_worker_client';

const SECOND_TAB_FAILURE = {
    title: 'Tercet is open in another tab',
    message: 'The preview runs in one tab at a time. Close the other tab to continue here.',
};

/** Starts and stops the app within one page load. Each launch gets its own services. */
export function createAppLauncher(createServices) {
    const workerClient = createSqlWorkerClient({
        onBlocked: () => previewStore.setState({ startupFailure: SECOND_TAB_FAILURE }),
    });
    const launchMutex = new Mutex();
    let launchCount = 0;
    let channel = null;

    function mountApp() {
        channel = workerClient.openChannel();
        launchCount += 1;
        setAppState('active');
        previewStore.setState({
            launch: { id: launchCount, services: createServices(channel.callWorker) },
            startupFailure: null,
        });
    }

    async function unmountApp() {
        await channel?.close();
        flushSync(() => previewStore.setState({ launch: null, unlockRequest: null }));
        previewStore.setState({ isSplashScreenVisible: true });
    }

    function launchApp() {
        return launchMutex.runExclusive(async () => {
            try {
                // The worker responds only after it has opened the file pool.
                await workerClient.callWorker('listAllPaths');
                mountApp();
            } catch ({ message }) {
                const title = 'The preview cannot open its storage';
                previewStore.setState({ startupFailure: { title, message } });
            }
        });
    }

    /** Runs `prepareLaunch(services)` while the app is stopped. */
    function relaunchApp(prepareLaunch) {
        return launchMutex.runExclusive(async () => {
            await unmountApp();
            try {
                await prepareLaunch(createServices(workerClient.callWorker));
            } finally {
                mountApp();
            }
        });
    }

    return { launchApp, relaunchApp, workerClient };
}
