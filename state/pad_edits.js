import { assertLineCount } from '../formats/limit_checks';
import { ErrorCode } from '../model/errors';
import {
    amendHistoryEntry,
    peekHistoryOperation,
    pushHistoryEntry,
    transferHistoryEntry,
} from '../model/history';
import { findAffectedLineId, invertOperation } from '../model/operations';
import { createDeletion, createUpsert } from '../storage/records';

export const TYPING_GROUP_TIMEOUT_MS = 800;

/**
 * @typedef {object} EditResult
 * @property {?Cursor} cursor
 * @property {string|undefined} affectedLineId
 */

/** The one path of every undoable change of a pad: guards, history, then the lines. */
export function createPadEdits(padStore, notebook) {
    const { services, writeQueue, toast } = notebook;
    const padId = padStore.id;
    /** `{lineId, time}` of the last keystroke, while its history entry accepts more typing. */
    let typingGroup = null;

    function isEditable({ isLateInput = false } = {}) {
        const { record, loadCount } = padStore.getState();
        if (loadCount === 0 || notebook.getState().isReplacingContent) return false;
        return !record.readOnly || isLateInput;
    }

    /** Returns null, after showing the reason, if the operation would pass the line limit. */
    function buildWithinLineLimit(buildOperation) {
        try {
            const operation = buildOperation();
            if (operation?.inserts.length > 0) {
                assertLineCount(notebook.countLines() + operation.inserts.length);
            }
            return operation;
        } catch (error) {
            if (error.code !== ErrorCode.LINE_LIMIT_EXCEEDED) throw error;
            toast.showError(error);
            return null;
        }
    }

    function commitOperation(operation) {
        const affectedLineId = findAffectedLineId(padStore.getState().tree, operation);
        toast.dismissAction();
        padStore.highlightLine(null);
        padStore.commitOperation(operation);
        return { cursor: operation.cursor, affectedLineId };
    }

    function isInTypingGroup(lineId, time) {
        return (
            typingGroup?.lineId === lineId &&
            Math.abs(time - typingGroup.time) < TYPING_GROUP_TIMEOUT_MS
        );
    }

    function pushEntry(forwardOp, undoCursor) {
        const { tree, history } = padStore.getState();
        const inverseOp = invertOperation(tree, forwardOp, undoCursor);
        const { entry, droppedEntries } = pushHistoryEntry(history, {
            padId,
            forwardOp,
            inverseOp,
        });
        droppedEntries.forEach((dropped) => writeQueue.enqueue(createDeletion('history', dropped)));
        return entry;
    }

    /**
     * @param {(context: EditContext) => ?Operation} buildOperation
     * @param {object} [options]
     * @param {Cursor} [options.undoCursor] Where the editor continues if the edit is undone.
     * @param {boolean} [options.isTyping] Joins recent typing in the same line as one undo step.
     * @param {boolean} [options.isLateInput] The text was typed before the pad became read-only.
     * @returns {?EditResult} Null if the edit was refused or changes nothing.
     */
    function applyEdit(buildOperation, { undoCursor = null, isTyping, isLateInput } = {}) {
        if (!isEditable({ isLateInput })) return null;
        const { tree, history } = padStore.getState();
        const time = services.clock.getTime();
        const context = { tree, padId, time, createId: services.crypto.createUuid };
        const operation = buildWithinLineLimit(() => buildOperation(context));
        if (!operation) return null;

        const shouldAmend = isTyping && isInTypingGroup(operation.cursor.lineId, time);
        const entry = shouldAmend
            ? amendHistoryEntry(history, operation)
            : pushEntry(operation, undoCursor);
        writeQueue.enqueue(createUpsert('history', entry));
        typingGroup = isTyping ? { lineId: operation.cursor.lineId, time } : null;
        return commitOperation(operation);
    }

    /** @param {'undo'|'redo'} stack @returns {?EditResult} */
    function applyHistoryEntry(stack) {
        if (!isEditable()) return null;
        const { history } = padStore.getState();
        const operation = buildWithinLineLimit(() => peekHistoryOperation(history, stack));
        if (!operation) return null;

        closeTypingGroup();
        writeQueue.enqueue(createUpsert('history', transferHistoryEntry(history, stack)));
        return commitOperation(operation);
    }

    function closeTypingGroup() {
        typingGroup = null;
    }

    return { isEditable, applyEdit, applyHistoryEntry, closeTypingGroup };
}
