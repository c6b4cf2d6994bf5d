import { LINE_BREAK_PATTERN, sanitizeLineText } from '../../model/line_text';
import { createTextChange } from '../../model/text_change';

/** Applies `change`, which was made to a text that the editor has since replaced. */
export function applyStaleChange(pad, staleInput, change) {
    if (staleInput.isContinuation) applyAtCursor(pad, staleInput, change);
    else applyToPreviousLine(pad, staleInput, change);
}

function applyToPreviousLine({ padStore, editor, inputEdits }, staleInput, change) {
    const { lineId, selection } = editor.getState();
    const result = inputEdits.commitChange(staleInput, change, { isLateInput: true });
    // The native input has ignored the editor's selection along with its text, so both go again.
    if (result && staleInput.lineId === lineId) editor.bindCursor(result.cursor);
    else if (padStore.getLine(lineId)) editor.bindLine(lineId, selection);
}

/** The stale input's cursor corresponds to the editor's, which Enter, a paste or a join has moved. */
function applyAtCursor({ padStore, editor, inputEdits }, staleInput, change) {
    const { selection } = editor.getState();
    const replaceBeforeCursor = (length, text) =>
        inputEdits.replaceRange(
            { ...selection, start: Math.max(selection.start - length, 0) },
            text,
        );

    const removedLength = staleInput.selection.start - change.prefix.length;
    const oldSegments = staleInput.text
        .slice(0, staleInput.selection.start)
        .split(LINE_BREAK_PATTERN);
    const reachesLineAbove =
        removedLength > selection.start &&
        oldSegments.length <= 2 &&
        padStore.getLine(staleInput.lineId)?.text === sanitizeLineText(oldSegments[0]);

    if (!reachesLineAbove) {
        replaceBeforeCursor(removedLength, change.insertedText);
    } else if (change.insertedText === '') {
        inputEdits.joinWithLineAbove();
    } else {
        const [oldHead, oldTail = ''] = oldSegments;
        const [newHead, ...newTail] = (change.prefix + change.insertedText).split(
            LINE_BREAK_PATTERN,
        );
        inputEdits.commitChange(
            staleInput,
            createTextChange(oldHead, { start: 0, end: oldHead.length }, newHead),
        );
        if (newTail.length > 0) replaceBeforeCursor(oldTail.length, newTail.join('\n'));
    }
}
