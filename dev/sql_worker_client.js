const IDLE_POLL_INTERVAL_MS = 20;

/** Starts the SQL worker. `onBlocked` is called if another tab holds the file pool. */
export function createSqlWorkerClient({ onBlocked }) {
    const worker = new Worker('/sql_worker.js', { type: 'module' });
    const pendingRequests = new Map();
    let nextRequestId = 1;

    worker.onmessage = ({ data: { isBlocked, requestId, result, errorMessage } }) => {
        if (isBlocked) {
            onBlocked();
            return;
        }
        const { resolve, reject } = pendingRequests.get(requestId);
        pendingRequests.delete(requestId);
        if (errorMessage === undefined) {
            resolve(result);
        } else {
            reject(new Error(errorMessage));
        }
    };

    worker.onerror = ({ message = 'sql_worker.js did not load' }) => {
        pendingRequests.forEach(({ reject }) => reject(new Error(`SQL worker failed: ${message}`)));
        pendingRequests.clear();
    };

    // A page in the back/forward cache would keep its worker, and with it the pool's lock.
    window.addEventListener('pagehide', (event) => event.persisted && worker.terminate());
    window.addEventListener('pageshow', (event) => event.persisted && window.location.reload());

    function callWorker(methodName, ...args) {
        return new Promise((resolve, reject) => {
            const requestId = nextRequestId++;
            worker.postMessage({ requestId, methodName, args });
            pendingRequests.set(requestId, { resolve, reject });
        });
    }

    /** After `close()`, calls never settle, so an unmounted app stops as a killed process does. */
    function openChannel() {
        let isOpen = true;
        return {
            callWorker: (...args) => (isOpen ? callWorker(...args) : new Promise(() => {})),
            close() {
                isOpen = false;
                return callWorker('closeAllConnections');
            },
        };
    }

    async function waitUntilIdle() {
        do {
            await new Promise((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
        } while (pendingRequests.size > 0);
    }

    return { callWorker, openChannel, waitUntilIdle };
}
