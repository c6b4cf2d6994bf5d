import { findGraphemeEnd, findGraphemeStart } from './line_text';
import { normalizeQuery, normalizeSearchText } from './search_text';

const MAX_BEFORE_LENGTH = 24;
const MAX_AFTER_LENGTH = 80;
// The most context that is dropped to reach a space. Chinese, Thai or a URL may have none.
const MAX_WORD_BOUNDARY_DISTANCE = 16;
const ELLIPSIS = '…';
const WHITESPACE_PATTERN = /\s/;

/**
 * Returns the length of the shortest prefix of `text` that normalizes to at least
 * `normalizedLength` code units. A binary search avoids one normalize() call per character.
 */
function findPrefixLength(text, normalizedLength) {
    let low = 0;
    let high = text.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (normalizeSearchText(text.slice(0, middle)).length < normalizedLength) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** Returns the range of the first match in `text`, or an empty range at 0 if there is none. */
export function findMatchRange(text, query) {
    const normalizedQuery = normalizeQuery(query);
    const index = normalizedQuery === '' ? -1 : normalizeSearchText(text).indexOf(normalizedQuery);
    if (index === -1) {
        return { start: 0, end: 0 };
    }
    return {
        start: findGraphemeStart(text, findPrefixLength(text, index + 1) - 1),
        end: findGraphemeEnd(text, findPrefixLength(text, index + normalizedQuery.length)),
    };
}

/** Returns the index of the nearest whitespace in `direction` (1 or -1), or else `index`. */
function findWordBoundary(text, index, direction) {
    for (let distance = 0; distance <= MAX_WORD_BOUNDARY_DISTANCE; distance += 1) {
        const candidateIndex = index + direction * distance;
        if (WHITESPACE_PATTERN.test(text[candidateIndex])) {
            return candidateIndex;
        }
    }
    return index;
}

function getTextBefore(text, matchStart) {
    if (matchStart <= MAX_BEFORE_LENGTH) {
        return text.slice(0, matchStart);
    }
    const start = findGraphemeEnd(text, findWordBoundary(text, matchStart - MAX_BEFORE_LENGTH, 1));
    return ELLIPSIS + text.slice(start, matchStart).trimStart();
}

function getTextAfter(text, matchEnd) {
    if (text.length - matchEnd <= MAX_AFTER_LENGTH) {
        return text.slice(matchEnd);
    }
    const end = findGraphemeStart(text, findWordBoundary(text, matchEnd + MAX_AFTER_LENGTH, -1));
    return text.slice(matchEnd, end).trimEnd() + ELLIPSIS;
}

/**
 * Returns the first match of `query` as it is written in `text`, with its context. Without a
 * match, `before` and `match` are empty and `after` is the start of `text`.
 * @returns {{before: string, match: string, after: string}}
 */
export function createSnippet(text, query) {
    const { start, end } = findMatchRange(text, query);
    return {
        before: getTextBefore(text, start),
        match: text.slice(start, end),
        after: getTextAfter(text, end),
    };
}
