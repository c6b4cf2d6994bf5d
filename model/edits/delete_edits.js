import { listLines, listLineWithSubnotes } from '../line_tree';
import { isLineChecked } from '../lines';
import { createOperation } from '../operations';

export function buildDeleteLine({ tree }, lineId) {
    return createOperation({ deletes: listLineWithSubnotes(tree, lineId).map((line) => line.id) });
}

/** Skips a checked line that has any subnote that is not checked. */
export function buildDeleteCheckedLines({ tree }) {
    const deletes = listLines(tree)
        .filter(isLineChecked)
        .filter((line) => listLineWithSubnotes(tree, line.id).every(isLineChecked))
        .map((line) => line.id);
    return deletes.length > 0 ? createOperation({ deletes }) : null;
}
