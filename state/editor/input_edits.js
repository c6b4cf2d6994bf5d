import { parseTextLines } from '../../formats/text_format';
import { buildAppendLines } from '../../model/edits/insert_edits';
import { buildJoinLine } from '../../model/edits/text_edits';
import { sanitizeLineText } from '../../model/line_text';
import { createTextChange, getSelectionAfter } from '../../model/text_change';
import { buildTextChange, isInlineChange } from './build_text_change';

function isWordCorrection(input, { prefix, insertedText, removedLength }) {
    const removedText = input.text.slice(prefix.length, prefix.length + removedLength);
    return sanitizeLineText(removedText) !== '' && !/\s/.test(insertedText.trim());
}

/** The edits that the text input causes. Each keeps the editor consistent with its result. */
export function createInputEdits({ padStore, edits, editor }, { haptics }) {
    /** @param {InputState} input The state before `change`. */
    function commitChange(input, change, { isLateInput = !input.isOpen } = {}) {
        const { lineId, selection } = input;
        if (!padStore.getLine(lineId)) {
            if (!isWordCorrection(input, change)) appendOrphanedText(change.insertedText);
            return null;
        }
        return edits.applyEdit((context) => buildTextChange(context, lineId, change), {
            undoCursor: { lineId, offset: selection.end },
            isTyping: isInlineChange(change),
            isLateInput,
        });
    }

    /** Keeps text that arrives after its line was deleted, undone or moved to another pad. */
    function appendOrphanedText(text) {
        const buildOperation = (context) => {
            const drafts = parseTextLines(text);
            return drafts.length > 0 ? buildAppendLines(context, drafts) : null;
        };
        edits.applyEdit(buildOperation, { isLateInput: true });
    }

    function continueAtCursor(cursor) {
        padStore.revealLine(cursor.lineId);
        editor.bindCursor(cursor, { isContinuation: true });
    }

    /** Applies a change that the native input already shows. */
    function applyNativeChange(text, change) {
        const input = editor.getState();
        const result = commitChange(input, change);
        // Any difference from the native text would end dictation and composition.
        editor.setInput({ text, selection: getSelectionAfter(change) });
        if (isInlineChange(change) || !padStore.getLine(input.lineId)) return;

        if (result) {
            continueAtCursor(result.cursor);
            haptics.playLight();
        } else {
            editor.bindLine(input.lineId, input.selection);
        }
    }

    /** Applies a change that the native input does not show yet. */
    function replaceRange(selection, insertedText) {
        const input = editor.getState();
        const result = commitChange(input, createTextChange(input.text, selection, insertedText));
        if (result) continueAtCursor(result.cursor);
    }

    function joinWithLineAbove() {
        const { isOpen, lineId } = editor.getState();
        if (!isOpen) return;
        const result = edits.applyEdit((context) => buildJoinLine(context, lineId), {
            undoCursor: { lineId, offset: 0 },
        });
        if (!result) return;
        continueAtCursor(result.cursor);
        haptics.playLight();
    }

    return { commitChange, applyNativeChange, replaceRange, joinWithLineAbove };
}
