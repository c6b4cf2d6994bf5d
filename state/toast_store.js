import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from './error_messages';

/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {boolean} isError An error stays until the user dismisses it.
 * @property {{label: string, onPress: () => void}} [action]
 */

export function createToastStore() {
    const store = createStore(() => ({ toast: null }));

    function showMessage(message, action) {
        store.setState({ toast: { message, action, isError: false } });
    }

    function showError(error, fallbackMessage) {
        store.setState({
            toast: { message: getErrorMessage(error, fallbackMessage), isError: true },
        });
    }

    function dismissToast() {
        store.setState({ toast: null });
    }

    /** An action, such as undoing a move, is valid only until the data changes again. */
    function dismissAction() {
        if (store.getState().toast?.action) dismissToast();
    }

    return { ...store, showMessage, showError, dismissToast, dismissAction };
}
