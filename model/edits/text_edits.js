import { MAX_LINE_LENGTH } from '../limits';
import { findRowIndex, getChildIds, getLine, hasSubnotes } from '../line_tree';
import { EMPTY_DRAFT } from '../lines';
import { createOperation } from '../operations';
import { createPatch } from './edit_context';
import { buildInsertLines, buildStartLine, getPositionAfter, getPositionOf } from './insert_edits';
import { buildOutdentLine } from './move_edits';

export function buildSetText(context, lineId, text, cursorOffset) {
    if (text === getLine(context.tree, lineId).text) return null;
    return createOperation({
        patches: [createPatch(context, lineId, { text })],
        cursor: { lineId, offset: cursorOffset },
    });
}

/** The position of the row directly below `line`: its first subnote, if it shows subnotes. */
export function getPositionBelow(tree, line) {
    const hasVisibleSubnotes = hasSubnotes(tree, line.id) && !line.collapsed;
    return hasVisibleSubnotes ? { parentId: line.id, index: 0 } : getPositionAfter(tree, line);
}

/** The Enter key, with `prefix` before the selection and `suffix` after it. */
export function buildSplitLine(context, lineId, prefix, suffix) {
    const { tree } = context;
    const line = getLine(tree, lineId);
    const isLastSubnote =
        line.parentId !== null && getChildIds(tree, line.parentId).at(-1) === lineId;
    if (isLastSubnote && line.text === '') {
        return { ...buildOutdentLine(context, lineId), cursor: { lineId, offset: 0 } };
    }

    const draft = { ...EMPTY_DRAFT, hasCheckbox: line.hasCheckbox };
    if (prefix === '' && suffix !== '') {
        const insertion = buildInsertLines(context, getPositionOf(tree, line), [draft]);
        return addTextPatch(context, { ...insertion, cursor: { lineId, offset: 0 } }, line, suffix);
    }

    const insertion = buildStartLine(context, getPositionBelow(tree, line), {
        ...draft,
        text: suffix,
    });
    return addTextPatch(context, insertion, line, prefix);
}

/** The Backspace key at offset 0. */
export function buildJoinLine(context, lineId) {
    const { tree } = context;
    const line = getLine(tree, lineId);
    const lineAbove = getLine(tree, tree.rowIds[findRowIndex(tree, line) - 1]);
    if (!lineAbove || hasSubnotes(tree, lineId)) return null;
    const text = lineAbove.text + line.text;
    if (text.length > MAX_LINE_LENGTH) return null;

    // Deleting an empty sibling instead of the line lets the text keep its checkbox and flag.
    const isSiblingEmpty =
        lineAbove.parentId === line.parentId &&
        lineAbove.text === '' &&
        !hasSubnotes(tree, lineAbove.id);
    if (isSiblingEmpty && line.text !== '') {
        return createOperation({ deletes: [lineAbove.id], cursor: { lineId, offset: 0 } });
    }
    const cursor = { lineId: lineAbove.id, offset: lineAbove.text.length };
    return addTextPatch(context, createOperation({ deletes: [lineId], cursor }), lineAbove, text);
}

function addTextPatch(context, operation, line, text) {
    if (text === line.text) return operation;
    const patches = [createPatch(context, line.id, { text }), ...operation.patches];
    return createOperation({ ...operation, patches });
}
