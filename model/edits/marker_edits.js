import { getLine, listLines } from '../line_tree';
import { isLineChecked } from '../lines';
import { createOperation } from '../operations';
import { createPatch } from './edit_context';

function buildPatchLine(context, lineId, getFields) {
    const fields = getFields(getLine(context.tree, lineId));
    return createOperation({ patches: [createPatch(context, lineId, fields)] });
}

/** Adds or removes the checkbox itself. */
export function buildToggleCheckbox(context, lineId) {
    return buildPatchLine(context, lineId, (line) => ({
        hasCheckbox: !line.hasCheckbox,
        checked: false,
    }));
}

export function buildToggleChecked(context, lineId) {
    if (!getLine(context.tree, lineId).hasCheckbox) return null;
    return buildPatchLine(context, lineId, (line) => ({ checked: !line.checked }));
}

export function buildToggleFlag(context, lineId) {
    return buildPatchLine(context, lineId, (line) => ({ flagged: !line.flagged }));
}

export function buildUncheckAll(context) {
    const patches = listLines(context.tree)
        .filter(isLineChecked)
        .map((line) => createPatch(context, line.id, { checked: false }));
    return patches.length > 0 ? createOperation({ patches }) : null;
}
