import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from './error_messages';

/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {boolean} isError
 * @property {{label: string, onPress: () => void}} [action]
 */

const CONFIRMATION_DURATION_MS = 4000;

/** A plain confirmation closes by itself. An error, or a toast with an action, stays. */
export function isPersistentToast(toast) {
    return toast.isError || Boolean(toast.action);
}

export function createToastStore() {
    const store = createStore(() => ({ toast: null }));
    let dismissalTimer = null;

    function showToast(toast) {
        clearTimeout(dismissalTimer);
        store.setState({ toast });
        if (!isPersistentToast(toast))
            dismissalTimer = setTimeout(dismissToast, CONFIRMATION_DURATION_MS);
    }

    function dismissToast() {
        clearTimeout(dismissalTimer);
        store.setState({ toast: null });
    }

    /** An action, such as undoing a move, is valid only until the data changes again. */
    function dismissAction() {
        if (store.getState().toast?.action) dismissToast();
    }

    return {
        ...store,
        showMessage: (message, action) => showToast({ message, action, isError: false }),
        showError: (error, fallbackMessage) =>
            showToast({ message: getErrorMessage(error, fallbackMessage), isError: true }),
        dismissToast,
        dismissAction,
    };
}
