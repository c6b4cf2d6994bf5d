import { createHash } from 'node:crypto';

const LINE_FIELDS = [
    'padId',
    'id',
    'parentId',
    'sortKey',
    'text',
    'hasCheckbox',
    'checked',
    'flagged',
    'createdAt',
    'updatedAt',
];
const PAD_FIELDS = ['id', 'name', 'readOnly'];

function hashValue(value) {
    return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

/** Ignores the view state, and the order of `lines` and of each record's fields. */
export function hashContent({ pads, lines }) {
    return hashValue([
        JSON.stringify(pads, PAD_FIELDS),
        lines.map((line) => JSON.stringify(line, LINE_FIELDS)).sort(),
    ]);
}

/** @returns {{contentHash: string, historyHash: string}} */
export function hashState(content, historyEntries = []) {
    const entryValues = historyEntries.map(({ padId, seq, stack, forwardOp, inverseOp }) => [
        padId,
        seq,
        stack,
        forwardOp,
        inverseOp,
    ]);
    return { contentHash: hashContent(content), historyHash: hashValue(entryValues) };
}

export function hashNotebook(notebook) {
    const entries = notebook.pads.flatMap((pad) => Object.values(pad.getState().history).flat());
    return hashState(notebook.getContent(), entries);
}
