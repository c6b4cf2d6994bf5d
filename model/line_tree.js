import { isLineChecked } from './lines';

/**
 * The lines of one pad, with the indexes that keep an edit independent of the pad's size.
 * `applyLineChanges` updates it in place.
 *
 * @typedef {object} LineTree
 * @property {Map<string, Line>} linesById
 * @property {Map<?string, string[]>} childIdsByParentId In `sortKey` order. Null is the top level.
 * @property {string[]} rowIds The visible lines. Replaced only when they or their order change.
 * @property {number} checkboxCount
 * @property {number} checkedCount
 */

const NO_IDS = Object.freeze([]);

/** @param {Line[]} lines Siblings are in `sortKey` order. */
export function createLineTree(lines) {
    const tree = {
        linesById: new Map(),
        childIdsByParentId: new Map(),
        rowIds: NO_IDS,
        checkboxCount: 0,
        checkedCount: 0,
    };
    for (const line of lines) {
        tree.linesById.set(line.id, line);
        getOrCreateChildIds(tree, line.parentId).push(line.id);
        adjustCheckboxCounts(tree, line, 1);
    }
    tree.rowIds = listRowIds(tree, getChildIds(tree, null));
    return tree;
}

export function adjustCheckboxCounts(tree, line, increment) {
    if (line.hasCheckbox) tree.checkboxCount += increment;
    if (isLineChecked(line)) tree.checkedCount += increment;
}

export function getLine(tree, lineId) {
    return tree.linesById.get(lineId);
}

export function getChildIds(tree, parentId) {
    return tree.childIdsByParentId.get(parentId) ?? NO_IDS;
}

export function getOrCreateChildIds(tree, parentId) {
    let childIds = tree.childIdsByParentId.get(parentId);
    if (!childIds) {
        childIds = [];
        tree.childIdsByParentId.set(parentId, childIds);
    }
    return childIds;
}

export function hasSubnotes(tree, lineId) {
    return getChildIds(tree, lineId).length > 0;
}

export function listLineWithSubnotes(tree, lineId) {
    return [lineId].concat(getChildIds(tree, lineId)).map((id) => getLine(tree, id));
}

/** Every line in reading order, collapsed subnotes included. */
export function listLines(tree) {
    const lines = [];
    for (const lineId of getChildIds(tree, null)) {
        lines.push(getLine(tree, lineId));
        for (const subnoteId of getChildIds(tree, lineId)) lines.push(getLine(tree, subnoteId));
    }
    return lines;
}

/** Each of `topLevelIds`, followed by its subnotes unless it is collapsed. */
export function listRowIds(tree, topLevelIds) {
    const rowIds = [];
    for (const lineId of topLevelIds) {
        rowIds.push(lineId);
        const subnoteIds = tree.childIdsByParentId.get(lineId);
        if (subnoteIds && !getLine(tree, lineId).collapsed) {
            for (const subnoteId of subnoteIds) rowIds.push(subnoteId);
        }
    }
    return rowIds;
}

/** Binary search for the first index of `lineIds` whose line does not satisfy `isBefore`. */
function findPartitionIndex(tree, lineIds, isBefore) {
    let lowIndex = 0;
    let highIndex = lineIds.length;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (isBefore(getLine(tree, lineIds[middleIndex]))) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}

/** The index that `line` has, or would have, among its siblings. */
export function findSiblingIndex(tree, line) {
    const siblingIds = getChildIds(tree, line.parentId);
    return findPartitionIndex(tree, siblingIds, (sibling) => sibling.sortKey < line.sortKey);
}

function getTopLevelSortKey(tree, line) {
    return line.parentId === null ? line.sortKey : getLine(tree, line.parentId).sortKey;
}

/** The index that `line` has, or would have, in `rowIds`. */
export function findRowIndex(tree, line) {
    const sortKey = getTopLevelSortKey(tree, line);
    const topLevelIndex = findPartitionIndex(
        tree,
        tree.rowIds,
        (rowLine) => getTopLevelSortKey(tree, rowLine) < sortKey,
    );
    return line.parentId === null
        ? topLevelIndex
        : topLevelIndex + 1 + findSiblingIndex(tree, line);
}

/** The index of `lineId` in `rowIds`, or -1 if the line is collapsed away or does not exist. */
export function findVisibleRowIndex(tree, lineId) {
    const line = getLine(tree, lineId);
    if (!line || getLine(tree, line.parentId)?.collapsed) return -1;
    return findRowIndex(tree, line);
}

export function listParentLines(tree) {
    return Array.from(tree.childIdsByParentId.keys())
        .filter((parentId) => parentId !== null && hasSubnotes(tree, parentId))
        .map((parentId) => getLine(tree, parentId));
}
