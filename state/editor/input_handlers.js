import { buildAppendLines } from '../../model/edits/insert_edits';
import { buildJoinLine } from '../../model/edits/text_edits';
import { parseTextLines } from '../../formats/text_format';
import { createTextChange, getSelectionAfter } from '../../model/text_change';
import { createBackspaceDetector } from './backspace_detector';
import { buildTextChange, isInlineChange } from './build_text_change';

/** Turns the events of the native text input into edits. */
export function createInputHandlers({ padStore, edits, editor }, { services, haptics }) {
    const { staleInputTracker } = editor;
    const backspaceDetector = createBackspaceDetector(services.clock, joinWithLineAbove);

    /** @param {InputState} input The state before `change`. */
    function commitChange(input, change, { isLateInput = false } = {}) {
        const { lineId, selection } = input;
        if (!padStore.getLine(lineId)) return appendOrphanedText(change.insertedText);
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
        return edits.applyEdit(buildOperation, { isLateInput: true });
    }

    function continueAtCursor(cursor) {
        padStore.revealLine(cursor.lineId);
        editor.bindCursor(cursor, { isContinuation: true });
    }

    /** Applies a change that the native input does not show yet. */
    function insertAtSelection(insertedText, selection = editor.getState().selection) {
        const input = editor.getState();
        const result = commitChange(input, createTextChange(input.text, selection, insertedText), {
            isLateInput: !input.isOpen,
        });
        if (result?.cursor) continueAtCursor(result.cursor);
    }

    function applyNativeChange(text, change) {
        const input = editor.getState();
        const result = commitChange(input, change, { isLateInput: !input.isOpen });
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

    /** `change` was made to the text that the input held before its last replacement. */
    function applyStaleChange(staleInput, change) {
        const { lineId, selection } = editor.getState();
        if (!staleInput.isContinuation) {
            const result = commitChange(staleInput, change, { isLateInput: true });
            if (result && staleInput.lineId === lineId) editor.bindCursor(result.cursor);
            return;
        }

        const start = selection.start - (staleInput.selection.start - change.prefix.length);
        const textBeforeSplit = staleInput.text.slice(0, staleInput.selection.start);
        const isBeforeSplit =
            start < 0 && padStore.getLine(staleInput.lineId)?.text === textBeforeSplit;
        if (!isBeforeSplit) {
            insertAtSelection(change.insertedText, { ...selection, start: Math.max(start, 0) });
        } else if (change.insertedText === '') {
            joinWithLineAbove();
        } else {
            // An autocorrection of the last word before Enter.
            commitChange(staleInput, { ...change, suffix: '' });
        }
    }

    function handleTextChange(text) {
        const { lineId, text: previousText } = editor.getState();
        if (lineId === null || text === previousText) return;
        backspaceDetector.recordTextChange({ isInsertion: text.length > previousText.length });

        const currentInput = editor.getState();
        const { input, change } = staleInputTracker.resolveTextChange(currentInput, text);
        if (input === currentInput) {
            applyNativeChange(text, change);
        } else {
            applyStaleChange(input, change);
            staleInputTracker.setStaleInputs([
                { ...input, text, selection: getSelectionAfter(change) },
            ]);
            staleInputTracker.startExpiry();
        }
    }

    function handleSelectionChange(selection) {
        const input = editor.getState();
        if (!input.isOpen || staleInputTracker.resolveSelection(input, selection)) return;
        editor.setInput({ selection });
    }

    function handleKeyPress(key) {
        backspaceDetector.confirmPendingBackspace();
        backspaceDetector.recordKeyPress(key, editor.getState().selection);
    }

    function handleSubmit() {
        backspaceDetector.confirmPendingBackspace();
        if (!editor.getState().isOpen) return;
        insertAtSelection('\n');
        haptics.playLight();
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

    return {
        handleTextChange,
        handleSelectionChange,
        handleKeyPress,
        handleSubmit,
        handleInputRendered: staleInputTracker.startExpiry,
    };
}
