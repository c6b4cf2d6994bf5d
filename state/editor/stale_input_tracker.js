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
 * right after Enter therefore arrives inside the previous line's text. This tracker keeps each
 * replaced `InputState` for as long as the native input may still hold it.
 */
export function createStaleInputTracker() {
    let staleInputs = [];
    let expiryTimer = null;

    function setStaleInputs(inputs) {
        clearTimeout(expiryTimer);
        staleInputs = inputs;
    }

    /** Call once the replacement text has been rendered. */
    function startExpiry() {
        clearTimeout(expiryTimer);
        if (staleInputs.length > 0) {
            expiryTimer = setTimeout(() => setStaleInputs([]), STALE_INPUT_TIMEOUT_MS);
        }
    }

    /**
     * Returns `{input, change}` for the input that needs the smallest change to become `text`, and
     * forgets the others. A tie goes to `currentInput`.
     */
    function resolveTextChange(currentInput, text) {
        const [bestMatch] = [currentInput, ...staleInputs]
            .filter((input) => input.text !== text)
            .map((input) => ({ input, change: findTextChange(input.text, input.selection, text) }))
            .sort((a, b) => getChangeSize(a.change) - getChangeSize(b.change));
        setStaleInputs([]);
        return bestMatch;
    }

    /** Returns whether a selection event describes a stale input. */
    function resolveSelection(currentInput, selection) {
        // Android reports the selection that JavaScript sent, which confirms the replacement.
        if (isSameSelection(selection, currentInput.selection)) setStaleInputs([]);
        return staleInputs.some((input) => isSameSelection(selection, input.selection));
    }

    return {
        addStaleInput: (input) => setStaleInputs([input, ...staleInputs]),
        setStaleInputs,
        startExpiry,
        resolveTextChange,
        resolveSelection,
    };
}
