import { normalizeQuery, normalizeSearchText } from './search_text';

/**
 * @typedef {object} SearchIndex
 * @property {Line[]} lines
 * @property {string[]} searchTexts The normalized text of the line at the same index.
 */

// An edit replaces the Line object, so an entry is never stale.
const searchTextByLine = new WeakMap();

function getSearchText(line) {
    let searchText = searchTextByLine.get(line);
    if (searchText === undefined) {
        searchText = normalizeSearchText(line.text);
        searchTextByLine.set(line, searchText);
    }
    return searchText;
}

/**
 * @param {Line[]} lines Immutable lines, in the order of the results.
 * @returns {SearchIndex}
 */
export function createSearchIndex(lines) {
    return { lines, searchTexts: lines.map(getSearchText) };
}

function findMatchingLines({ lines, searchTexts }, query) {
    const normalizedQuery = normalizeQuery(query);
    if (normalizedQuery === '') {
        return [];
    }
    return lines.filter((line, lineIndex) => searchTexts[lineIndex].includes(normalizedQuery));
}

/**
 * Returns the lines that match `query` and pass each enabled filter. `isUncheckedOnly` passes the
 * lines that have an unchecked checkbox. A blank `query` without a filter gives no lines.
 * @param {SearchIndex} index
 * @returns {Line[]}
 */
export function searchLines(index, { query, isFlaggedOnly, isUncheckedOnly }) {
    const hasQuery = query.trim() !== '';
    if (!hasQuery && !isFlaggedOnly && !isUncheckedOnly) {
        return [];
    }
    let lines = hasQuery ? findMatchingLines(index, query) : index.lines;
    if (isFlaggedOnly) {
        lines = lines.filter((line) => line.flagged);
    }
    if (isUncheckedOnly) {
        lines = lines.filter((line) => line.hasCheckbox && !line.checked);
    }
    return lines;
}
