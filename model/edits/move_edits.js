import { findSiblingIndex, getChildIds, getLine, hasSubnotes } from '../line_tree';
import { createOperation } from '../operations';
import { allocateSortKeys } from '../sort_keys';
import { createPatch } from './edit_context';
import { getLastPosition, getPositionAfter } from './insert_edits';

/** The previous (`direction` -1) or next (`direction` 1) sibling, if there is one. */
export function getAdjacentSibling(tree, lineId, direction) {
    const line = getLine(tree, lineId);
    const siblingIds = getChildIds(tree, line.parentId);
    return getLine(tree, siblingIds[findSiblingIndex(tree, line) + direction]);
}

export function buildMoveLine(context, lineId, direction) {
    const sibling = getAdjacentSibling(context.tree, lineId, direction);
    if (!sibling) return null;
    return createOperation({
        patches: [
            createPatch(context, lineId, { sortKey: sibling.sortKey }),
            { id: sibling.id, sortKey: getLine(context.tree, lineId).sortKey },
        ],
    });
}

export function canIndentLine(tree, lineId) {
    return (
        getLine(tree, lineId).parentId === null &&
        !hasSubnotes(tree, lineId) &&
        getChildIds(tree, null)[0] !== lineId
    );
}

/** Makes a top-level line the last subnote of the top-level line above. */
function buildIndentLine(context, lineId) {
    const { tree } = context;
    if (!canIndentLine(tree, lineId)) return null;
    const parent = getAdjacentSibling(tree, lineId, -1);
    return buildReparentLine(context, lineId, getLastPosition(tree, parent.id));
}

/** Makes a subnote the top-level line after its parent. */
export function buildOutdentLine(context, lineId) {
    const { tree } = context;
    const parent = getLine(tree, getLine(tree, lineId).parentId);
    if (!parent) return null;
    return buildReparentLine(context, lineId, getPositionAfter(tree, parent));
}

export function buildToggleIndent(context, lineId) {
    return buildOutdentLine(context, lineId) ?? buildIndentLine(context, lineId);
}

function buildReparentLine(context, lineId, position) {
    const { sortKeys, patches } = allocateSortKeys(context.tree, position, 1);
    const fields = { parentId: position.parentId, sortKey: sortKeys[0] };
    return createOperation({ patches: [createPatch(context, lineId, fields), ...patches] });
}
