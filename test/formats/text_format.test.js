import fc from 'fast-check';

import { formatTextLines, parseTextLines } from '../../formats/text_format';
import { ErrorCode } from '../../model/errors';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../../model/limits';
import { sanitizeLineText } from '../../model/line_text';

function createDraft(text, fields) {
    return {
        text,
        hasCheckbox: false,
        checked: false,
        flagged: false,
        isSubnote: false,
        ...fields,
    };
}

function parseSubnoteFlags(text) {
    return parseTextLines(text).map((draft) => draft.isSubnote);
}

describe('markers', () => {
    test.each(['- Milk', '* Milk', '+ Milk', '• Milk', '•\tMilk', '-   Milk', '-\u00A0Milk'])(
        'the bullet of %j is dropped',
        (text) => {
            expect(parseTextLines(text)).toEqual([createDraft('Milk')]);
        },
    );

    test.each(['[ ]', '- [ ]', '☐', '• ☐'])('%s is an unchecked checkbox', (marker) => {
        expect(parseTextLines(`${marker} Milk`)).toEqual([
            createDraft('Milk', { hasCheckbox: true }),
        ]);
    });

    test.each(['[x]', '[X]', '* [x]', '☑', '☑\uFE0F'])('%s is a checked checkbox', (marker) => {
        expect(parseTextLines(`${marker} Milk`)).toEqual([
            createDraft('Milk', { hasCheckbox: true, checked: true }),
        ]);
    });

    test('⚑ is a flag', () => {
        expect(parseTextLines('- ⚑ Milk')).toEqual([createDraft('Milk', { flagged: true })]);
    });

    test('a bare bullet is an empty line', () => {
        expect(parseTextLines('-')).toEqual([createDraft('')]);
    });

    test('a backslash makes a marker text', () => {
        expect(parseTextLines('- \\[x] Milk')).toEqual([createDraft('[x] Milk')]);
    });

    test.each([
        '-5 degrees',
        '+47 555',
        '*bold*',
        '[x]ray',
        '[x](link)',
        '[] list',
        '⚑pole',
        '\\\\server\\share',
        '\\alpha',
        '\\',
        '1. Lock',
        '# Heading',
        '---',
        '* * *',
        'a &#10; b',
        'Trailing space ',
    ])('%j stays as typed', (text) => {
        expect(parseTextLines(text)).toEqual([createDraft(text)]);
    });
});

describe('line structure', () => {
    test.each(['\n', '\r\n', '\r', '\u2028'])('line ending %# separates lines', (lineEnding) => {
        expect(parseTextLines(`a${lineEnding}b`)).toEqual([createDraft('a'), createDraft('b')]);
    });

    test('blank lines are skipped', () => {
        expect(parseTextLines('\na\n \t\n\nb\n')).toEqual([createDraft('a'), createDraft('b')]);
    });

    test('a byte order mark is neither text nor indentation', () => {
        expect(parseTextLines('\uFEFF- a\nb\n\uFEFFc')).toEqual([
            createDraft('a'),
            createDraft('b'),
            createDraft('c'),
        ]);
    });

    test('text is sanitized', () => {
        expect(parseTextLines('\uFFFC- a\0\uD83D')).toEqual([createDraft('a\uFFFD')]);
    });

    test.each([' ', '  ', '    ', '\t', '\u00A0\u00A0'])(
        'the indent %j makes a subnote',
        (indent) => {
            expect(parseSubnoteFlags(`a\n${indent}b\nc`)).toEqual([false, true, false]);
        },
    );

    test('deeper levels are flattened into subnotes', () => {
        expect(parseSubnoteFlags('a\n  b\n    c\n  d')).toEqual([false, true, true, true]);
    });

    test('an indented first line is top level', () => {
        expect(parseSubnoteFlags('    a\nb\n  c')).toEqual([false, false, true]);
    });

    test('an evenly indented list is top level', () => {
        expect(parseSubnoteFlags('  - a\n  - b\n    - c')).toEqual([false, false, true]);
    });

    test('a tab and four spaces are the same level', () => {
        expect(parseSubnoteFlags('\ta\n    b\n  \tc')).toEqual([false, false, false]);
    });
});

describe('limits', () => {
    test('text past MAX_LINE_LENGTH continues at the same level without markers', () => {
        const drafts = parseTextLines(`Parent\n  - [x] ⚑ ${'a'.repeat(MAX_LINE_LENGTH)}- rest`);

        expect(drafts.slice(2)).toEqual([createDraft('- rest', { isSubnote: true })]);
    });

    test('MAX_LINE_COUNT lines are accepted', () => {
        expect(parseTextLines('a\n\n'.repeat(MAX_LINE_COUNT))).toHaveLength(MAX_LINE_COUNT);
    });

    test('one line more than MAX_LINE_COUNT is refused', () => {
        expect(() => parseTextLines('a\n'.repeat(MAX_LINE_COUNT + 1))).toThrow(
            expect.objectContaining({ code: ErrorCode.LINE_LIMIT_EXCEEDED }),
        );
    });
});

describe('formatTextLines', () => {
    test.each([
        ['- Milk', createDraft('Milk')],
        ['-', createDraft('')],
        ['- [ ] Milk', createDraft('Milk', { hasCheckbox: true })],
        ['- [x] ⚑ Milk', createDraft('Milk', { hasCheckbox: true, checked: true, flagged: true })],
        ['  - Milk', createDraft('Milk', { isSubnote: true })],
        ['- \\- Milk', createDraft('- Milk')],
        ['- \\⚑ Milk', createDraft('⚑ Milk')],
        ['- \\  Milk', createDraft('  Milk')],
        ['- \\a&#10;b', createDraft('a\nb')],
        ['- -5 degrees', createDraft('-5 degrees')],
        ['- \\\\server\\share', createDraft('\\\\server\\share')],
    ])('writes %j', (expectedText, draft) => {
        expect(formatTextLines([draft])).toBe(expectedText);
    });

    test('its output parses to the same drafts', () => {
        const syntaxUnit = fc.constantFrom(
            ...'-*+•☐☑⚑\\\\  \ta&#;\n\r\v\u0085\u2028\u00A0\uFEFF\uFE0F',
            ...['[ ]', '[x]', '[X]', '- ', '* * *', '&#10;', '&#38;'],
        );
        const draftArbitrary = fc.record({
            text: fc
                .oneof(fc.string({ unit: syntaxUnit }), fc.string({ unit: 'binary' }))
                .map(sanitizeLineText),
            hasCheckbox: fc.boolean(),
            checked: fc.boolean(),
            flagged: fc.boolean(),
            isSubnote: fc.boolean(),
        });
        const draftsArbitrary = fc.array(draftArbitrary).map((drafts) =>
            drafts.map((draft, index) => ({
                ...draft,
                checked: draft.hasCheckbox && draft.checked,
                isSubnote: index > 0 && draft.isSubnote,
            })),
        );

        fc.assert(
            fc.property(draftsArbitrary, (drafts) => {
                expect(parseTextLines(formatTextLines(drafts))).toEqual(drafts);
            }),
            { seed: 1, numRuns: 3000 },
        );
    });
});
