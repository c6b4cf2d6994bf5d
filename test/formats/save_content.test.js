import { parseContent } from '../../formats/save_content';
import { ErrorCode } from '../../model/errors';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../../model/limits';
import { DEFAULT_PADS, DEFAULT_VIEW_STATE } from '../../model/pads';

const LINE = {
    id: 'a',
    padId: 1,
    parentId: null,
    text: 'Milk',
    hasCheckbox: false,
    checked: false,
    flagged: false,
    collapsed: false,
    sortKey: 1,
    createdAt: 1798891200000,
    updatedAt: 1798891200000,
};
const VIEW_STATE = {
    anchorLineId: 'a',
    anchorOffset: 5,
    focusedLineId: 'a',
    cursorOffset: 3,
};
const INVALID_ERROR = expect.objectContaining({ code: ErrorCode.SAVE_FILE_INVALID });

function parseFirstPad(fields, lines = [LINE]) {
    const [firstPad, ...otherPads] = DEFAULT_PADS;
    return parseContent({ pads: [{ ...firstPad, ...fields }, ...otherPads], lines }).pads[0];
}

function parseLines(patches) {
    const lines = patches.map((fields) => ({ ...LINE, ...fields }));
    return parseContent({ pads: DEFAULT_PADS, lines }).lines;
}

describe('pads', () => {
    test('are returned in id order', () => {
        const { pads } = parseContent({ pads: [...DEFAULT_PADS].reverse(), lines: [] });

        expect(pads).toEqual(DEFAULT_PADS);
    });

    test.each([[[1, 2]], [[1, 2, 2]], [[1, 2, 4]], [[1, 2, 3, 3]]])(
        'the ids %j are refused',
        (ids) => {
            const pads = ids.map((id) => ({ ...DEFAULT_PADS[0], id }));

            expect(() => parseContent({ pads, lines: [] })).toThrow(INVALID_ERROR);
        },
    );

    test.each([
        { name: '' },
        { name: 'a'.repeat(25) },
        { icon: 5 },
        { theme: 'neon' },
        { accentColor: 'red' },
        { bgColor: '#12345678' },
        { position: 0.5 },
        { readOnly: 0 },
        { scrollOffset: Infinity },
    ])('%p is refused', (fields) => {
        expect(() => parseFirstPad(fields)).toThrow(INVALID_ERROR);
    });

    test('the name length counts code points', () => {
        const name = '😀'.repeat(24);

        expect(parseFirstPad({ name }).name).toBe(name);
    });

    test('a name that is blank after sanitizing becomes the default name', () => {
        expect(parseFirstPad({ name: '\0 ' }).name).toBe('Important');
    });

    test('an unknown icon becomes the default icon', () => {
        expect(parseFirstPad({ icon: 'unicorn' }).icon).toBe('star');
    });

    test.each(['#abc', '#aabbcc', 'AaBbCc'])('the colour %s becomes #AABBCC', (color) => {
        const pad = parseFirstPad({ accentColor: color, bgColor: color });

        expect(pad).toMatchObject({ accentColor: '#AABBCC', bgColor: '#AABBCC' });
    });

    test('an unknown field is dropped', () => {
        expect(parseFirstPad({ owner: 'Sam' })).toEqual(DEFAULT_PADS[0]);
    });
});

describe('view state', () => {
    test('is kept if it names a line of the pad', () => {
        expect(parseFirstPad(VIEW_STATE)).toMatchObject(VIEW_STATE);
    });

    test('is reset if it names no line', () => {
        expect(parseFirstPad(VIEW_STATE, [])).toMatchObject(DEFAULT_VIEW_STATE);
    });

    test('is reset if it names a line of another pad', () => {
        expect(parseFirstPad(VIEW_STATE, [{ ...LINE, padId: 2 }])).toMatchObject(
            DEFAULT_VIEW_STATE,
        );
    });

    test('a cursor past the end of the text is clamped', () => {
        const pad = parseFirstPad({ focusedLineId: 'a', cursorOffset: 60 });

        expect(pad).toMatchObject({ cursorOffset: 4 });
    });

    test('a negative scrollOffset becomes 0', () => {
        expect(parseFirstPad({ scrollOffset: -20 }).scrollOffset).toBe(0);
    });

    test('an optional field of the wrong type takes its default', () => {
        expect(parseFirstPad({ ...VIEW_STATE, anchorOffset: 'top' }).anchorOffset).toBe(0);
    });
});

describe('lines', () => {
    test.each([
        { id: '' },
        { id: 'a\0' },
        { padId: 4 },
        { text: null },
        { checked: 'true' },
        { sortKey: Infinity },
        { createdAt: '2027-01-02' },
        { updatedAt: undefined },
    ])('%p is refused', (fields) => {
        expect(() => parseLines([fields])).toThrow(INVALID_ERROR);
    });

    test.each([
        ['a duplicate id', [{}, {}]],
        ['a missing parent', [{ parentId: 'b' }]],
        ['a line that is its own parent', [{ parentId: 'a' }]],
        ['a parent in another pad', [{}, { id: 'b', padId: 2, parentId: 'a' }]],
        ['a subnote of a subnote', [{}, { id: 'b', parentId: 'a' }, { id: 'c', parentId: 'b' }]],
        ['text over MAX_LINE_LENGTH', [{ text: 'a'.repeat(MAX_LINE_LENGTH + 1) }]],
    ])('%s is refused', (description, patches) => {
        expect(() => parseLines(patches)).toThrow(INVALID_ERROR);
    });

    test('text of exactly MAX_LINE_LENGTH is accepted', () => {
        expect(parseLines([{ text: 'a'.repeat(MAX_LINE_LENGTH) }])).toHaveLength(1);
    });

    test('a subnote may precede its parent', () => {
        expect(parseLines([{ id: 'b', parentId: 'a' }, {}])).toHaveLength(2);
    });

    test('an absent parentId becomes null', () => {
        expect(parseLines([{ parentId: undefined }])).toEqual([LINE]);
    });

    test('text is sanitized', () => {
        expect(parseLines([{ text: 'a\0\uFFFC\uD83D' }])[0].text).toBe('a\uFFFD');
    });

    test('a line break in the text is kept', () => {
        expect(parseLines([{ text: 'a\r\nb' }])[0].text).toBe('a\r\nb');
    });

    test('an unknown field is dropped', () => {
        expect(parseLines([{ dueAt: 5 }])).toEqual([LINE]);
    });

    test('the line count is checked before any line', () => {
        const lines = new Array(MAX_LINE_COUNT + 1).fill(null);

        expect(() => parseContent({ pads: DEFAULT_PADS, lines })).toThrow(
            expect.objectContaining({ code: ErrorCode.LINE_LIMIT_EXCEEDED }),
        );
    });

    test('the message names the path of an invalid value, not the value', () => {
        expect(() => parseLines([{ padId: 'Diagnosis' }])).toThrow(
            new Error('Invalid save file: code=invalid_value, path=lines.0.padId'),
        );
    });
});
