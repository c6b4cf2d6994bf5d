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

/** Whether `change` replaces text that was not selected, as autocorrection and dictation do. */
function isRewrite({ input: { selection }, change }) {
    return change.insertedText !== '' && change.removedLength > selection.end - selection.start;
}

function isInsertion({ change }) {
    return change.removedLength === 0;
}

/**
 * Native code ignores a text from JavaScript that is older than its own last event. A key typed
 * right after Enter therefore arrives inside the previous line's text. This tracker keeps each
 * replaced `InputState` for as long as the native input may still hold it.
 */
export function createStaleInputTracker() {
    let staleInputs = [];
    let hasTimedOut = false;
    let timer = null;

    function setStaleInputs(inputs) {
        clearTimeout(timer);
        staleInputs = inputs;
        hasTimedOut = false;
    }

    /** Call once the replacement text has been rendered. */
    function startTimeout() {
        clearTimeout(timer);
        if (staleInputs.length > 0)
            timer = setTimeout(() => (hasTimedOut = true), STALE_INPUT_TIMEOUT_MS);
    }

    /**
     * Before the timeout, the keyboard has had no time to rewrite the current text. After it, only
     * a stalled device sends stale text, so that is considered only where it would prevent a rewrite.
     */
    function listCandidates(currentMatch, staleMatches) {
        if (staleMatches.length === 0) return [currentMatch];
        if (isRewrite(currentMatch))
            return hasTimedOut ? [currentMatch, ...staleMatches.filter(isInsertion)] : staleMatches;
        return hasTimedOut ? [currentMatch] : [currentMatch, ...staleMatches];
    }

    /**
     * Returns `{input, change}` for the input that needs the smallest change to become `text`, and
     * forgets the others. A tie goes to `currentInput`.
     */
    function resolveTextChange(currentInput, text) {
        const createMatch = (input) => ({
            input,
            change: findTextChange(input.text, input.selection, text),
        });
        const staleMatches = staleInputs.filter((input) => input.text !== text).map(createMatch);
        const candidates = listCandidates(createMatch(currentInput), staleMatches);
        setStaleInputs([]);
        return candidates.sort((a, b) => getChangeSize(a.change) - getChangeSize(b.change))[0];
    }

    /** Backspace cannot change an input whose cursor is at offset 0. */
    function recordBackspace() {
        staleInputs = staleInputs.filter((input) => input.selection.end > 0);
    }

    /** Returns whether a selection event describes a stale input. */
    function resolveSelection(currentInput, selection) {
        // Android reports the selection that JavaScript sent, and a user selects a range only in
        // text that is on screen. Either confirms the replacement.
        const isConfirmed =
            isSameSelection(selection, currentInput.selection) || selection.start < selection.end;
        if (isConfirmed || hasTimedOut) setStaleInputs([]);
        return staleInputs.some((input) => isSameSelection(selection, input.selection));
    }

    return {
        addStaleInput: (input) => setStaleInputs(hasTimedOut ? [input] : [input, ...staleInputs]),
        setStaleInputs,
        startTimeout,
        resolveTextChange,
        resolveSelection,
        recordBackspace,
    };
}
