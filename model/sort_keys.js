import { getChildIds, getLine } from './line_tree';

// Keys are integers because SQLite's JSON functions round a fraction to 15 digits.
// This step allows 24 consecutive midpoints between two keys, and 2^29 appended lines.
export const SORT_KEY_STEP = 2 ** 24;
// Renumbering leaves room for at least 10 more midpoints between any two keys.
const MIN_RENUMBERED_STEP = 2 ** 10;

/**
 * Keys for `count` new children of `parentId` at `index`. If the gap there is exhausted, `patches`
 * renumbers the nearest siblings.
 *
 * @returns {{sortKeys: number[], patches: {id: string, sortKey: number}[]}}
 */
export function allocateSortKeys(tree, { parentId, index }, count) {
    const siblingIds = getChildIds(tree, parentId);
    const getSortKey = (siblingIndex) => getLine(tree, siblingIds[siblingIndex])?.sortKey;

    for (let radius = 0; ; radius = 2 * radius + 1) {
        const startIndex = Math.max(index - radius, 0);
        const endIndex = Math.min(index + radius, siblingIds.length);
        const keyCount = endIndex - startIndex + count;
        const { firstKey, step } = divideGap(
            getSortKey(startIndex - 1),
            getSortKey(endIndex),
            keyCount,
        );
        if (step < (radius === 0 ? 1 : MIN_RENUMBERED_STEP)) continue;

        const keys = Array.from({ length: keyCount }, (_, keyIndex) => firstKey + keyIndex * step);
        const sortKeys = keys.splice(index - startIndex, count);
        const patches = keys.map((sortKey, offset) => ({
            id: siblingIds[startIndex + offset],
            sortKey,
        }));
        return { sortKeys, patches };
    }
}

/** `lowerKey` is undefined before the first sibling, and `upperKey` after the last. */
function divideGap(lowerKey, upperKey, keyCount) {
    if (upperKey === undefined) {
        return { firstKey: (lowerKey ?? 0) + SORT_KEY_STEP, step: SORT_KEY_STEP };
    }
    if (lowerKey === undefined) {
        return { firstKey: upperKey - keyCount * SORT_KEY_STEP, step: SORT_KEY_STEP };
    }
    const step = Math.floor((upperKey - lowerKey) / (keyCount + 1));
    return { firstKey: lowerKey + step, step };
}

/** Replaces arbitrary keys with evenly spaced integers. Equal keys keep their order in `lines`. */
export function renumberSortKeys(lines) {
    const lastKeyByParent = new Map();
    const sortedLines = lines.slice().sort((a, b) => a.sortKey - b.sortKey);
    return sortedLines.map((line) => {
        const parent = line.parentId ?? line.padId;
        const sortKey = (lastKeyByParent.get(parent) ?? 0) + SORT_KEY_STEP;
        lastKeyByParent.set(parent, sortKey);
        return { ...line, sortKey };
    });
}
