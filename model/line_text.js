import { MAX_LINE_LENGTH } from './limits';

/** One line break: CRLF, LF, VT, FF, CR, NEL, or the Unicode line or paragraph separator. */
export const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

// iOS truncates bound SQL text at NUL, and inserts U+FFFC as a placeholder during dictation.
const UNSTORABLE_PATTERN = /[\0\uFFFC]/g;

// A combining mark (variation selectors and the keycap are marks), a skin tone, a tag, a ZWJ, or
// the vowel or final consonant of a decomposed Hangul syllable.
const LEADING_EXTENDER_PATTERN =
    /^(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D|[\u1160-\u11FF])/u;
const LEADING_JOINED_EMOJI_PATTERN = /^\u200D\p{Extended_Pictographic}/u;

export function sanitizeLineText(text) {
    return text.replace(UNSTORABLE_PATTERN, '').toWellFormed();
}

function isInsideSurrogatePair(text, index) {
    return text.codePointAt(index - 1) > 0xffff;
}

function isRegionalIndicator(codePoint) {
    return codePoint >= 0x1f1e6 && codePoint <= 0x1f1ff;
}

// Regional indicators pair up from the start of their run. Each is two code units long.
function isInsideFlagEmoji(text, index) {
    if (!isRegionalIndicator(text.codePointAt(index))) {
        return false;
    }
    let precedingCount = 0;
    while (isRegionalIndicator(text.codePointAt(index - 2 * (precedingCount + 1)))) {
        precedingCount += 1;
    }
    return precedingCount % 2 === 1;
}

// Hermes has no Intl.Segmenter. This is the part of UAX #29 for emoji, marks and Hangul.
function isInsideGrapheme(text, index) {
    return (
        isInsideSurrogatePair(text, index) ||
        isInsideFlagEmoji(text, index) ||
        LEADING_EXTENDER_PATTERN.test(text.slice(index, index + 2)) ||
        LEADING_JOINED_EMOJI_PATTERN.test(text.slice(index - 1, index + 2))
    );
}

/** Returns the nearest grapheme boundary at or before `index`. */
export function findGraphemeStart(text, index) {
    let boundary = index;
    while (boundary > 0 && isInsideGrapheme(text, boundary)) {
        boundary -= 1;
    }
    return boundary;
}

/** Returns the nearest grapheme boundary at or after `index`. */
export function findGraphemeEnd(text, index) {
    let boundary = index;
    while (boundary < text.length && isInsideGrapheme(text, boundary)) {
        boundary += 1;
    }
    return boundary;
}

function findSplitIndex(text) {
    const boundary = findGraphemeStart(text, MAX_LINE_LENGTH);
    if (boundary > 0) {
        return boundary;
    }
    // One grapheme exceeds MAX_LINE_LENGTH, so only its code points can stay whole.
    return isInsideSurrogatePair(text, MAX_LINE_LENGTH) ? MAX_LINE_LENGTH - 1 : MAX_LINE_LENGTH;
}

/**
 * Splits `text` between graphemes.
 * @returns {string[]} One or more chunks of at most `MAX_LINE_LENGTH` that concatenate to `text`.
 */
export function splitLongText(text) {
    const chunks = [];
    let offset = 0;
    while (text.length - offset > MAX_LINE_LENGTH) {
        // The code point after the limit determines whether the limit is a boundary.
        const chunkLength = findSplitIndex(text.slice(offset, offset + MAX_LINE_LENGTH + 2));
        chunks.push(text.slice(offset, offset + chunkLength));
        offset += chunkLength;
    }
    chunks.push(text.slice(offset));
    return chunks;
}
