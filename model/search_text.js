import deburr from 'lodash.deburr';

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

// After a Cyrillic letter, a mark forms a different letter (й, ї, ў), so it is kept.
const ACCENT_PATTERN = /[\u0300-\u036F](?<![\u0400-\u04FF].)/g;

// Hebrew points, Arabic vowel marks and variation selectors, which are all optional in writing.
const OPTIONAL_MARK_PATTERN =
    /[\u0591-\u05BD\u05BF\u05C1-\u05C2\u05C4-\u05C5\u05C7\u064B-\u0652\u0670\uFE00-\uFE0F]/g;

const EQUIVALENT_CHARACTERS = {
    ς: 'σ',
    ё: 'е',
    '‘': "'",
    '’': "'",
    '‚': "'",
    '‛': "'",
    ʼ: "'",
    '“': '"',
    '”': '"',
    '„': '"',
    '‟': '"',
    '\u00A0': ' ',
    '\u202F': ' ',
    '\u3000': ' ',
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_CHARACTERS).join('')}]`, 'g');

/** Returns the form in which search compares text: without case, accents or curly quotes. */
export function normalizeSearchText(text) {
    // On Android, each normalize() is a call into Java.
    if (!NON_ASCII_PATTERN.test(text)) {
        return text.toLowerCase();
    }
    // Without recomposition, か would be a prefix of が, and 하 of 한.
    const unaccentedText = text
        .normalize('NFD')
        .replace(ACCENT_PATTERN, '')
        .replace(OPTIONAL_MARK_PATTERN, '')
        .normalize('NFC');
    // Upper case first merges the letters that share a capital, such as µ and μ, or ﬁ and fi.
    return deburr(unaccentedText.toUpperCase().toLowerCase()).replace(
        EQUIVALENT_PATTERN,
        (character) => EQUIVALENT_CHARACTERS[character],
    );
}

export function normalizeQuery(query) {
    return normalizeSearchText(query).trim();
}
