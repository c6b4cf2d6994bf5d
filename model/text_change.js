/**
 * One replaced range: the new text is `prefix + insertedText + suffix`.
 *
 * @typedef {object} TextChange
 * @property {string} prefix
 * @property {string} insertedText
 * @property {string} suffix
 * @property {number} removedLength
 *
 * @typedef {{start: number, end: number}} Selection
 */

/**
 * How `oldText` became `newText`. Where several ranges explain it, as when "a" is typed into "aa",
 * the result is the one at `selection`, the selection in `oldText`.
 */
export function findTextChange(oldText, selection, newText) {
    const sharedLength = Math.min(oldText.length, newText.length);

    let suffix = oldText.slice(Math.max(selection.end, oldText.length - sharedLength));
    if (!newText.endsWith(suffix)) suffix = findCommonSuffix(suffix, newText);

    let prefix = oldText.slice(0, Math.min(selection.start, sharedLength - suffix.length));
    if (!newText.startsWith(prefix)) prefix = findCommonPrefix(prefix, newText);

    return {
        prefix,
        insertedText: newText.slice(prefix.length, newText.length - suffix.length),
        suffix,
        removedLength: oldText.length - prefix.length - suffix.length,
    };
}

/** The change that replaces `selection` in `text` with `insertedText`. */
export function createTextChange(text, selection, insertedText) {
    return {
        prefix: text.slice(0, selection.start),
        insertedText,
        suffix: text.slice(selection.end),
        removedLength: selection.end - selection.start,
    };
}

export function getChangeSize({ insertedText, removedLength }) {
    return Math.max(insertedText.length, removedLength);
}

// Both compare code points, so that neither result ends inside a surrogate pair.
function findCommonPrefix(firstText, secondText) {
    return takeCommonItems(Array.from(firstText), Array.from(secondText)).join('');
}

function findCommonSuffix(firstText, secondText) {
    const reversed = takeCommonItems(
        Array.from(firstText).reverse(),
        Array.from(secondText).reverse(),
    );
    return reversed.reverse().join('');
}

function takeCommonItems(firstItems, secondItems) {
    const mismatchIndex = firstItems.findIndex((item, index) => item !== secondItems[index]);
    return mismatchIndex === -1 ? firstItems : firstItems.slice(0, mismatchIndex);
}

export function createCursorSelection(offset) {
    return { start: offset, end: offset };
}

/** The selection after `change`: a cursor at the end of the inserted text. */
export function getSelectionAfter({ prefix, insertedText }) {
    return createCursorSelection(prefix.length + insertedText.length);
}

export function isSameSelection(first, second) {
    return first.start === second.start && first.end === second.end;
}
