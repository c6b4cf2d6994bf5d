import {
    adjustCheckboxCounts,
    createLineTree,
    findRowIndex,
    findSiblingIndex,
    getLine,
    getOrCreateChildIds,
    listRowIds,
} from './line_tree';

/**
 * `before` is null for an insertion, and `after` is null for a deletion.
 * @typedef {{before: ?Line, after: ?Line}} LineChange
 */

// Each structural change copies `rowIds`. Past this count, one rebuild of the tree costs less.
const MAX_INCREMENTAL_CHANGE_COUNT = 32;

/** Updates `tree` in place. Each line occurs at most once in `changes`. */
export function applyLineChanges(tree, changes) {
    const structuralChanges = changes.filter(isStructuralChange);
    if (structuralChanges.length === 0) {
        storeLines(tree, changes);
    } else if (structuralChanges.length <= MAX_INCREMENTAL_CHANGE_COUNT) {
        const topLevelIds = listAffectedTopLevelIds(structuralChanges);
        topLevelIds.forEach((lineId) => removeRows(tree, lineId));
        structuralChanges.forEach(({ before }) => before && removeFromSiblings(tree, before));
        storeLines(tree, changes);
        structuralChanges.forEach(({ after }) => after && insertIntoSiblings(tree, after));
        topLevelIds.forEach((lineId) => insertRows(tree, lineId));
    } else {
        storeLines(tree, changes);
        const lines = Array.from(tree.linesById.values());
        Object.assign(tree, createLineTree(lines.sort((a, b) => a.sortKey - b.sortKey)));
    }
}

function isStructuralChange({ before, after }) {
    return (
        !before ||
        !after ||
        before.parentId !== after.parentId ||
        before.sortKey !== after.sortKey ||
        before.collapsed !== after.collapsed
    );
}

function storeLines(tree, changes) {
    for (const { before, after } of changes) {
        if (before) adjustCheckboxCounts(tree, before, -1);
        if (after) {
            adjustCheckboxCounts(tree, after, 1);
            tree.linesById.set(after.id, after);
        } else {
            tree.linesById.delete(before.id);
        }
    }
}

function listAffectedTopLevelIds(changes) {
    const lineIds = new Set();
    for (const { before, after } of changes) {
        if (before) lineIds.add(before.parentId ?? before.id);
        if (after) lineIds.add(after.parentId ?? after.id);
    }
    return lineIds;
}

function removeFromSiblings(tree, line) {
    getOrCreateChildIds(tree, line.parentId).splice(findSiblingIndex(tree, line), 1);
}

function insertIntoSiblings(tree, line) {
    getOrCreateChildIds(tree, line.parentId).splice(findSiblingIndex(tree, line), 0, line.id);
}

function isTopLevelLine(tree, lineId) {
    return getLine(tree, lineId)?.parentId === null;
}

function removeRows(tree, lineId) {
    if (isTopLevelLine(tree, lineId))
        spliceRows(tree, lineId, listRowIds(tree, [lineId]).length, []);
}

function insertRows(tree, lineId) {
    if (isTopLevelLine(tree, lineId)) spliceRows(tree, lineId, 0, listRowIds(tree, [lineId]));
}

function spliceRows(tree, lineId, removedCount, insertedIds) {
    const { rowIds } = tree;
    const rowIndex = findRowIndex(tree, getLine(tree, lineId));
    tree.rowIds = rowIds
        .slice(0, rowIndex)
        .concat(insertedIds, rowIds.slice(rowIndex + removedCount));
}
