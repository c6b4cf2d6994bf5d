/**
 * Immutable: a change replaces the object.
 *
 * @typedef {object} Line
 * @property {string} id
 * @property {number} padId
 * @property {?string} parentId Null for a top-level line. Subnotes are one level deep.
 * @property {string} text
 * @property {boolean} hasCheckbox
 * @property {boolean} checked
 * @property {boolean} flagged
 * @property {boolean} collapsed
 * @property {number} sortKey An integer, unique among siblings.
 * @property {number} createdAt
 * @property {number} updatedAt
 */

/**
 * A line that has no id or position yet.
 *
 * @typedef {object} LineDraft
 * @property {string} text
 * @property {boolean} hasCheckbox
 * @property {boolean} checked
 * @property {boolean} flagged
 * @property {boolean} isSubnote Its parent is the nearest preceding draft that is not a subnote.
 */

export const EMPTY_DRAFT = {
    text: '',
    hasCheckbox: false,
    checked: false,
    flagged: false,
    isSubnote: false,
};

export function isLineChecked(line) {
    return line.hasCheckbox && line.checked;
}

/** @param {Line[]} lines In reading order. The first becomes a top-level draft. */
export function convertLinesToDrafts(lines) {
    return lines.map(({ text, hasCheckbox, checked, flagged, parentId }, index) => ({
        text,
        hasCheckbox,
        checked,
        flagged,
        isSubnote: index > 0 && parentId !== null,
    }));
}

export function filterPadLines(lines, padId) {
    return lines.filter((line) => line.padId === padId);
}
