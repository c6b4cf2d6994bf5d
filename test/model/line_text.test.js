import fc from 'fast-check';

import { MAX_LINE_LENGTH } from '../../model/limits';
import { LINE_BREAK_PATTERN, sanitizeLineText, splitLongText } from '../../model/line_text';

const GRAPHEMES = {
    'a surrogate pair': '😀',
    'a ZWJ sequence': '👨‍👩‍👧‍👦',
    'a ZWJ sequence with a variation selector': '🏳️‍🌈',
    'a skin tone': '👍🏽',
    'a flag': '🇳🇴',
    'a keycap': '1️⃣',
    'a tag sequence': '\u{1F3F4}\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
    'a letter with combining marks': 'e\u0323\u0302',
    'a Devanagari syllable': 'कि',
    'a decomposed Hangul syllable': '한'.normalize('NFD'),
};

describe('sanitizeLineText', () => {
    test('removes NUL', () => {
        expect(sanitizeLineText('a\0b\0')).toBe('ab');
    });

    test('removes the dictation placeholder', () => {
        expect(sanitizeLineText('Call\uFFFC')).toBe('Call');
    });

    test('replaces a lone surrogate', () => {
        expect(sanitizeLineText('a\uD83D')).toBe('a\uFFFD');
    });

    test('keeps whitespace, emoji and decomposed accents', () => {
        const text = ' \tcafe\u0301 👨‍👩‍👧\n';

        expect(sanitizeLineText(text)).toBe(text);
    });
});

describe('LINE_BREAK_PATTERN', () => {
    test.each(['\n', '\r\n', '\r', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
        'matches line break %# as one break',
        (lineBreak) => {
            expect(`a${lineBreak}b`.split(LINE_BREAK_PATTERN)).toEqual(['a', 'b']);
        },
    );

    test('is not global', () => {
        expect(LINE_BREAK_PATTERN.global).toBe(false);
    });
});

describe('splitLongText', () => {
    test('returns one chunk for empty text', () => {
        expect(splitLongText('')).toEqual(['']);
    });

    test('returns one chunk for text of exactly MAX_LINE_LENGTH', () => {
        expect(splitLongText('a'.repeat(MAX_LINE_LENGTH))).toHaveLength(1);
    });

    test('fills each chunk before it starts the next', () => {
        const chunks = splitLongText('a'.repeat(2 * MAX_LINE_LENGTH + 1));

        expect(chunks.map((chunk) => chunk.length)).toEqual([MAX_LINE_LENGTH, MAX_LINE_LENGTH, 1]);
    });

    test.each(Object.entries(GRAPHEMES))('never splits %s', (description, grapheme) => {
        for (let overlap = 1; overlap < grapheme.length; overlap += 1) {
            const padding = 'a'.repeat(MAX_LINE_LENGTH - overlap);

            expect(splitLongText(padding + grapheme)[1]).toBe(grapheme);
        }
    });

    test('splits a run of flags between two flags', () => {
        const chunks = splitLongText(`ab${'🇳🇴'.repeat(MAX_LINE_LENGTH / 4)}`);

        expect(chunks[1]).toBe('🇳🇴');
    });

    test('splits a grapheme longer than the limit between code points', () => {
        const chunks = splitLongText(`a${'\u{1F3FD}'.repeat(MAX_LINE_LENGTH / 2)}`);

        expect(chunks.map((chunk) => chunk.length)).toEqual([MAX_LINE_LENGTH - 1, 2]);
    });

    test('splits at the last boundary that Intl.Segmenter finds within the limit', () => {
        const tailArbitrary = fc.string({
            unit: fc.constantFrom('a', ' ', ...Object.values(GRAPHEMES)),
            minLength: 30,
        });

        fc.assert(
            fc.property(tailArbitrary, fc.nat(29), (tail, overlap) => {
                const text = 'a'.repeat(MAX_LINE_LENGTH - overlap) + tail;
                const { index } = new Intl.Segmenter().segment(text).containing(MAX_LINE_LENGTH);

                expect(splitLongText(text)).toEqual([text.slice(0, index), text.slice(index)]);
            }),
            { seed: 1, numRuns: 500 },
        );
    });
});
