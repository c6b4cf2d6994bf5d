import { createCursorSelection } from '../../../model/text_change';
import { BACKSPACE_CONFIRMATION_DELAY_MS } from '../../../state/editor/backspace_detector';
import { STALE_INPUT_TIMEOUT_MS } from '../../../state/editor/stale_input_tracker';
import { findLineId } from '../../support/test_notebook';

beforeEach(() => jest.useFakeTimers());

/** Lets the native input take over the editor's text, as it does within a few frames. */
export function settleInput(pad) {
    pad.input.handleInputRendered();
    jest.advanceTimersByTime(STALE_INPUT_TIMEOUT_MS);
}

/** Opens the line whose text is `markedText` without its "|", with the cursor at the "|". */
export function placeCursor(pad, markedText) {
    pad.editor.openLine(findLineId(pad, markedText.replace('|', '')));
    settleInput(pad);
    pad.input.handleSelectionChange(createCursorSelection(markedText.indexOf('|')));
}

/** The editor's text with "|" at the cursor, or null if the editor is closed. */
export function getMarkedText(pad) {
    const { isOpen, text, selection } = pad.editor.getState();
    return isOpen ? `${text.slice(0, selection.end)}|${text.slice(selection.end)}` : null;
}

/** Replaces the selection in one change, as a key, a paste or dictation does. */
export function insertText(pad, insertedText) {
    settleInput(pad);
    const { text, selection } = pad.editor.getState();
    pad.input.handleTextChange(
        text.slice(0, selection.start) + insertedText + text.slice(selection.end),
    );
}

export function pressEnter(pad) {
    settleInput(pad);
    pad.input.handleSubmit();
}

export function pressBackspaceAtStart(pad) {
    settleInput(pad);
    pad.input.handleKeyPress('Backspace');
    jest.advanceTimersByTime(BACKSPACE_CONFIRMATION_DELAY_MS);
}
