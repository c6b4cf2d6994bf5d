import { createStore } from 'zustand/vanilla';

import { findVisibleRowIndex } from '../../model/line_tree';
import { createCursorSelection } from '../../model/text_change';
import { createStaleInputTracker } from './stale_input_tracker';

const END_OF_TEXT = Infinity;

/**
 * The state of a pad's one text input: an `InputState`, plus `isOpen` and `bindCount`. The input
 * stays bound to its line after it closes, because dictation can deliver text after that.
 */
export function createEditorStore({ padStore, edits }, { haptics }) {
    const store = createStore(() => ({
        isOpen: false,
        lineId: null,
        text: '',
        selection: createCursorSelection(0),
        /** Increases each time `selection` must be sent to the native input. */
        bindCount: 0,
    }));
    const { getState, setState } = store;
    const staleInputTracker = createStaleInputTracker();

    function setInput(fields) {
        setState(fields);
        const { lineId, selection } = getState();
        padStore.updateViewState({ focusedLineId: lineId, cursorOffset: selection.end });
    }

    /**
     * Replaces the input's content with a line. With `isContinuation`, typing carries on at the new
     * selection, as after Enter. Without it, text still in transit belongs to the previous line.
     */
    function bindLine(lineId, { start, end }, { isContinuation = false } = {}) {
        const previous = getState();
        const { text } = padStore.getLine(lineId);
        if (previous.isOpen && previous.text !== text) {
            staleInputTracker.addStaleInput({ ...previous, isContinuation });
        }
        if (previous.lineId !== lineId) edits.closeTypingGroup();
        const selection = { start: Math.min(start, text.length), end: Math.min(end, text.length) };
        setInput({ lineId, text, selection, bindCount: previous.bindCount + 1 });
    }

    function bindCursor({ lineId, offset }, options) {
        bindLine(lineId, createCursorSelection(offset), options);
    }

    /** After a restart, the last focused line resumes at its stored cursor wherever it is tapped. */
    function getOpeningOffset(lineId, tapOffset) {
        const { focusedLineId, cursorOffset } = padStore.getState().record;
        if (lineId !== focusedLineId) return tapOffset ?? END_OF_TEXT;
        const isFirstOpening = getState().lineId === null;
        return isFirstOpening ? cursorOffset : (tapOffset ?? cursorOffset);
    }

    function openLine(lineId, tapOffset) {
        if (!edits.isEditable()) return;
        padStore.highlightLine(null);
        padStore.revealLine(lineId);
        bindCursor({ lineId, offset: getOpeningOffset(lineId, tapOffset) });
        setState({ isOpen: true });
        haptics.playLight();
    }

    function closeEditor() {
        edits.closeTypingGroup();
        setState({ isOpen: false });
    }

    function closeIfHidden() {
        if (findVisibleRowIndex(padStore.getState().tree, getState().lineId) === -1) closeEditor();
    }

    /** Also unbinds the input, so that text still in transit cannot overwrite restored lines. */
    function resetEditor() {
        closeEditor();
        staleInputTracker.setStaleInputs([]);
        setState({ lineId: null, text: '' });
    }

    /** Keeps the input consistent with an edit that did not come from it. */
    function followEdit({ cursor, affectedLineId }) {
        const { isOpen, lineId } = getState();
        const isOpenLineDeleted = isOpen && !padStore.getLine(lineId);
        if (cursor) bindCursor(cursor);
        else if (isOpenLineDeleted && affectedLineId)
            bindCursor({ lineId: affectedLineId, offset: END_OF_TEXT });
        closeIfHidden();
    }

    return {
        ...store,
        staleInputTracker,
        setInput,
        bindLine,
        bindCursor,
        openLine,
        closeEditor,
        closeIfHidden,
        resetEditor,
        followEdit,
    };
}
