import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getWriteKey } from '../storage/records';

const DEFERRED_WRITE_DELAY_MS = 400;

/**
 * Holds the newest uncommitted state of each record. Writes from one synchronous action, and
 * writes that arrive during a commit, share a transaction. After a failure they stay queued,
 * `error` is set, and the next flush retries them together with any later ones.
 */
export function createWriteQueue(noteStore) {
    const store = createStore(() => ({ error: null }));
    const mutex = new Mutex();
    let pendingWrites = new Map();
    let scheduledCommit = null;
    let deferredWriteTimer = null;

    async function commitPendingWrites() {
        scheduledCommit = null;
        clearTimeout(deferredWriteTimer);
        const writes = pendingWrites;
        pendingWrites = new Map();
        try {
            if (writes.size > 0) await noteStore.commitWrites(Array.from(writes.values()));
            if (store.getState().error) store.setState({ error: null });
        } catch (error) {
            pendingWrites = new Map([...writes, ...pendingWrites]);
            store.setState({ error });
        }
    }

    /** Resolves once every earlier write has been attempted. Never rejects. */
    function flush() {
        scheduledCommit ??= mutex.runExclusive(commitPendingWrites);
        return scheduledCommit;
    }

    async function flushOrThrow() {
        await flush();
        const { error } = store.getState();
        if (error) throw error;
    }

    function enqueue(write) {
        pendingWrites.set(getWriteKey(write), write);
        flush();
    }

    /** For state that changes many times a second. It joins the next commit, or starts one later. */
    function enqueueDeferred(write) {
        pendingWrites.set(getWriteKey(write), write);
        if (scheduledCommit) return;
        clearTimeout(deferredWriteTimer);
        deferredWriteTimer = setTimeout(flush, DEFERRED_WRITE_DELAY_MS);
    }

    /** Replaces all pads and lines, drops the queued writes of the old ones, then calls back. */
    function replaceContent(content, onReplaced) {
        return mutex.runExclusive(async () => {
            await noteStore.replaceContent(content);
            pendingWrites = new Map(
                Array.from(pendingWrites).filter(([, write]) => write.tableName === 'settings'),
            );
            onReplaced();
            // The error of a dropped write no longer applies.
            if (store.getState().error) flush();
        });
    }

    return { ...store, enqueue, enqueueDeferred, flush, flushOrThrow, replaceContent };
}
