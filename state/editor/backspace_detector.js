// A key event and the text change that it causes arrive within this interval, in either order.
const EVENT_PAIRING_TIMEOUT_MS = 150;
// How long a Backspace at offset 0 waits for a text change that would disprove it.
export const BACKSPACE_CONFIRMATION_DELAY_MS = 30;

/**
 * Detects Backspace at the start of the text. Android infers key events from what the input method
 * does, and also reports Backspace when a composition shrinks (after the text change) or when text
 * after the cursor is deleted (before it). Only a Backspace with no text change is a real one.
 */
export function createBackspaceDetector(clock, onBackspaceAtStart) {
    /** `{type, time}` of the last key event or text change, until its counterpart arrives. */
    let unpairedEvent = null;
    let confirmationTimer = null;

    /** Returns whether the event is the counterpart of the previous one. */
    function pairEvent(type) {
        const time = clock.getTime();
        const isPaired =
            unpairedEvent !== null &&
            unpairedEvent.type !== type &&
            time - unpairedEvent.time < EVENT_PAIRING_TIMEOUT_MS;
        unpairedEvent = isPaired ? null : { type, time };
        return isPaired;
    }

    function cancelPendingBackspace() {
        clearTimeout(confirmationTimer);
        confirmationTimer = null;
    }

    function confirmPendingBackspace() {
        if (confirmationTimer === null) return;
        cancelPendingBackspace();
        unpairedEvent = null;
        onBackspaceAtStart();
    }

    function recordKeyPress(key, selection) {
        const hasChangedText = pairEvent('key');
        if (key === 'Backspace' && selection.end === 0 && !hasChangedText) {
            confirmationTimer = setTimeout(
                confirmPendingBackspace,
                BACKSPACE_CONFIRMATION_DELAY_MS,
            );
        }
    }

    /** One added character is the next key. Any other change disproves a pending Backspace. */
    function recordTextChange(addedLength) {
        if (addedLength === 1) confirmPendingBackspace();
        else cancelPendingBackspace();
        pairEvent('change');
    }

    return { recordKeyPress, recordTextChange, confirmPendingBackspace };
}
