/**
 * The first parameter of every `build…` function in this directory. Each returns an `Operation`
 * without changing `tree`, or null if the edit does not apply.
 *
 * @typedef {object} EditContext
 * @property {LineTree} tree
 * @property {number} padId
 * @property {number} time Milliseconds since the epoch.
 * @property {() => string} createId
 */

export function createPatch({ time }, lineId, fields) {
    return { id: lineId, ...fields, updatedAt: time };
}

export function createLine({ padId, time, createId }, draft, parentId, sortKey) {
    return {
        id: createId(),
        padId,
        parentId,
        text: draft.text,
        hasCheckbox: draft.hasCheckbox,
        checked: draft.checked,
        flagged: draft.flagged,
        collapsed: false,
        sortKey,
        createdAt: time,
        updatedAt: time,
    };
}
