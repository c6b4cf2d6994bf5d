import { findTextChange, getChangeSize, isSameSelection } from '../../model/text_change';

// The time for a rendered text to reach the native view, and for earlier events to come back.
export const STALE_INPUT_TIMEOUT_MS = 200;

/**
 * What a native text input holds.
 *
 * @typedef {object} InputState
 * @property {string} lineId
 * @property {string} text
 * @property {Selection} selection
 */

/**
 * Native code ignores a text from JavaScript that is older than its own last event. A key typed
 * right after Enter therefore arrives inside the previous line's text. This tracker keeps that
 * previous `InputState` until the native input is known to have replaced it.
 */
export function createStaleInputTracker() {
    let staleInput = null;
    let expiryTimer = null;

    function setStaleInput(input) {
        clearTimeout(expiryTimer);
        staleInput = input;
    }

    /** Call once the replacement text has been rendered. */
    function startExpiry() {
        clearTimeout(expiryTimer);
        if (staleInput) expiryTimer = setTimeout(() => setStaleInput(null), STALE_INPUT_TIMEOUT_MS);
    }

    /**
     * Returns `{staleInput, change}` if `text` is a smaller change of the stale input than
     * `currentChange` is of the current one.
     */
    function matchText(text, currentChange) {
        if (!staleInput) return null;
        const change = findTextChange(staleInput.text, staleInput.selection, text);
        const changeSize = getChangeSize(change);
        if (changeSize > 0 && changeSize < getChangeSize(currentChange))
            return { staleInput, change };
        setStaleInput(null);
        return null;
    }

    /** Returns whether a selection event describes the stale input. */
    function matchSelection(selection, currentSelection) {
        if (isSameSelection(selection, currentSelection)) setStaleInput(null);
        return staleInput !== null && isSameSelection(selection, staleInput.selection);
    }

    return { setStaleInput, startExpiry, matchText, matchSelection };
}
