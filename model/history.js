import { MAX_UNDO_COUNT } from './limits';

/**
 * @typedef {object} HistoryEntry
 * @property {number} padId
 * @property {number} seq Increases with each edit of the pad.
 * @property {'undo'|'redo'} stack
 * @property {Operation} forwardOp
 * @property {Operation} inverseOp
 *
 * @typedef {{undo: HistoryEntry[], redo: HistoryEntry[]}} History Two stacks, updated in place.
 */

/** @param {HistoryEntry[]} entries In `seq` order. */
export function createHistory(entries) {
    return {
        undo: entries.filter((entry) => entry.stack === 'undo'),
        redo: entries.filter((entry) => entry.stack === 'redo').reverse(),
    };
}

/** Records an edit. It drops the redo stack, and the oldest entry past `MAX_UNDO_COUNT`. */
export function pushHistoryEntry(history, { padId, forwardOp, inverseOp }) {
    const seq = (history.undo.at(-1)?.seq ?? 0) + 1;
    const entry = { padId, seq, stack: 'undo', forwardOp, inverseOp };
    history.undo.push(entry);
    const droppedEntries = history.redo.splice(0);
    if (history.undo.length > MAX_UNDO_COUNT) droppedEntries.push(history.undo.shift());
    return { entry, droppedEntries };
}

/** Replaces the newest entry's `forwardOp`, which must patch the same fields of the same line. */
export function amendHistoryEntry(history, forwardOp) {
    const entry = { ...history.undo.pop(), forwardOp };
    history.undo.push(entry);
    return entry;
}

/** The operation that the next undo or redo applies, or undefined if `stack` is empty. */
export function peekHistoryOperation(history, stack) {
    const entry = history[stack].at(-1);
    return stack === 'undo' ? entry?.inverseOp : entry?.forwardOp;
}

/** Moves the top entry of `sourceStack` to the other stack. */
export function transferHistoryEntry(history, sourceStack) {
    const entry = {
        ...history[sourceStack].pop(),
        stack: sourceStack === 'undo' ? 'redo' : 'undo',
    };
    history[entry.stack].push(entry);
    return entry;
}
