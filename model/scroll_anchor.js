import { findVisibleRowIndex, getLine } from './line_tree';

/**
 * The row that takes the place of `anchorLineId` after `previousRowIds` became `tree.rowIds`: the
 * line itself, its parent if that collapsed, or the next remaining row if it was deleted.
 */
export function findRemainingAnchorId(tree, previousRowIds, anchorLineId) {
    const lineId = getLine(tree, anchorLineId)
        ? anchorLineId
        : previousRowIds
              .slice(previousRowIds.indexOf(anchorLineId))
              .find((id) => getLine(tree, id));
    return findVisibleRowIndex(tree, lineId) === -1 ? getLine(tree, lineId)?.parentId : lineId;
}
