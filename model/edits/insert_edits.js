import { findSiblingIndex, getChildIds, getLine } from '../line_tree';
import { EMPTY_DRAFT } from '../lines';
import { createOperation } from '../operations';
import { allocateSortKeys, SORT_KEY_STEP } from '../sort_keys';
import { createLine } from './edit_context';

/** @typedef {{parentId: ?string, index: number}} Position An index among a parent's children. */

export function getPositionOf(tree, line) {
    return { parentId: line.parentId, index: findSiblingIndex(tree, line) };
}

export function getPositionAfter(tree, line) {
    return { parentId: line.parentId, index: findSiblingIndex(tree, line) + 1 };
}

export function getLastPosition(tree, parentId) {
    return { parentId, index: getChildIds(tree, parentId).length };
}

/**
 * Inserts `drafts` at `position`. Under a parent, every draft becomes a subnote. At the top level,
 * the first draft must not be a subnote.
 */
export function buildInsertLines(context, position, drafts) {
    const isSibling = (draft) => position.parentId !== null || !draft.isSubnote;
    const siblingCount = drafts.filter(isSibling).length;
    const { sortKeys, patches } = allocateSortKeys(context.tree, position, siblingCount);

    const inserts = [];
    const siblings = [];
    let subnoteCount = 0;
    for (const draft of drafts) {
        if (isSibling(draft)) {
            siblings.push(createLine(context, draft, position.parentId, sortKeys[siblings.length]));
            inserts.push(siblings.at(-1));
            subnoteCount = 0;
        } else {
            subnoteCount += 1;
            inserts.push(
                createLine(context, draft, siblings.at(-1).id, subnoteCount * SORT_KEY_STEP),
            );
        }
    }
    return createOperation({ inserts, patches });
}

export function buildAppendLines(context, drafts) {
    return buildInsertLines(context, getLastPosition(context.tree, null), drafts);
}

/** Inserts one line and puts the cursor at its start. */
export function buildStartLine(context, position, draft = EMPTY_DRAFT) {
    const operation = buildInsertLines(context, position, [draft]);
    return { ...operation, cursor: { lineId: operation.inserts[0].id, offset: 0 } };
}

export function buildAddLine(context) {
    return buildStartLine(context, getLastPosition(context.tree, null));
}

/** Adds a last subnote to a top-level line, or a next sibling to a subnote. */
export function buildAddSubnote(context, lineId) {
    const { tree } = context;
    const line = getLine(tree, lineId);
    const isTopLevel = line.parentId === null;
    const position = isTopLevel ? getLastPosition(tree, lineId) : getPositionAfter(tree, line);
    return buildStartLine(context, position);
}
