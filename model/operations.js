import { applyLineChanges } from './line_changes';
import { findRowIndex, getLine } from './line_tree';

/**
 * One edit of one pad. Each line occurs at most once.
 *
 * @typedef {object} Operation
 * @property {Line[]} inserts
 * @property {string[]} deletes Line ids.
 * @property {object[]} patches A line's `id` with only its changed fields.
 * @property {?Cursor} cursor Where the editor continues. Set by every operation that patches text.
 *
 * @typedef {{lineId: string, offset: number}} Cursor
 */

/** @returns {Operation} Patches of the same line are merged. */
export function createOperation({ inserts = [], deletes = [], patches = [], cursor = null }) {
    const patchesById = new Map();
    for (const patch of patches)
        patchesById.set(patch.id, { ...patchesById.get(patch.id), ...patch });
    return { inserts, deletes, patches: Array.from(patchesById.values()), cursor };
}

/** The operation that undoes `operation`. `tree` is the state before `operation`. */
export function invertOperation(tree, operation, cursor) {
    return {
        inserts: operation.deletes.map((lineId) => getLine(tree, lineId)),
        deletes: operation.inserts.map((line) => line.id),
        patches: operation.patches.map((patch) => invertPatch(getLine(tree, patch.id), patch)),
        cursor,
    };
}

function invertPatch(line, patch) {
    return Object.fromEntries(Object.keys(patch).map((field) => [field, line[field]]));
}

/** Updates `tree` in place. @returns {LineChange[]} */
export function applyOperation(tree, { inserts, deletes, patches }) {
    const insertions = inserts.map((line) => ({ before: null, after: line }));
    const deletions = deletes.map((lineId) => ({ before: getLine(tree, lineId), after: null }));
    const updates = patches.map((patch) => {
        const before = getLine(tree, patch.id);
        return { before, after: { ...before, ...patch } };
    });
    const changes = insertions.concat(deletions, updates);
    applyLineChanges(tree, changes);
    return changes;
}

/**
 * The line that shows the effect of `operation`, or undefined if no line remains. For a deletion
 * it is the nearest remaining row. `tree` is the state before `operation`.
 */
export function findAffectedLineId(tree, { inserts, deletes, patches, cursor }) {
    if (cursor) return cursor.lineId;
    if (deletes.length === 0) return (inserts[0] ?? patches[0]).id;

    const deletedLine = getLine(tree, deletes[0]);
    if (getLine(tree, deletedLine.parentId)?.collapsed) return deletedLine.parentId;
    const deletedIds = new Set(deletes);
    const rowIdAbove = tree.rowIds[findRowIndex(tree, deletedLine) - 1];
    return rowIdAbove ?? tree.rowIds.find((lineId) => !deletedIds.has(lineId));
}
