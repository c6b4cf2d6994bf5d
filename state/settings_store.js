import { createStore } from 'zustand/vanilla';

import { createUpsert } from '../storage/records';

/** The state is the `Settings` record. */
export function createSettingsStore(initialSettings, writeQueue) {
    const store = createStore(() => initialSettings);

    function updateSettings(fields) {
        store.setState(fields);
        writeQueue.enqueue(createUpsert('settings', store.getState()));
    }

    return { ...store, updateSettings };
}
