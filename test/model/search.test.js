import { createSearchIndex, searchLines } from '../../model/search';
import { normalizeSearchText } from '../../model/search_text';

function createLine(text, fields) {
    return { text, hasCheckbox: false, checked: false, flagged: false, ...fields };
}

function findTexts(lines, options) {
    const results = searchLines(createSearchIndex(lines), {
        query: '',
        isFlaggedOnly: false,
        isUncheckedOnly: false,
        ...options,
    });
    return results.map((line) => line.text);
}

afterEach(() => {
    jest.restoreAllMocks();
});

describe('matching', () => {
    test.each([
        ['MILK', 'Buy milk'],
        ['  milk ', 'milk'],
        ['cafe', 'Caf\u00E9'],
        ['cafe', 'Cafe\u0301'],
        ['caf\u00E9', 'Cafe\u0301'],
        ['cafe\u0301', 'cafe'],
        ['viet', 'Việt Nam'],
        ['istanbul', 'İstanbul'],
        ['ISIK', 'ışık'],
        ['ırmak', 'IRMAK'],
        ['бабушка', 'Бабушка'],
        ['елка', 'Ёлка'],
        ['замок', 'за\u0301мок'],
        ['мой', 'МОИ\u0306'],
        ['ΟΔΟΣ', 'οδός'],
        ['ΟΔΟΣ', 'οδοστρωτήρας'],
        ['好', '你好世界'],
        ['smor', 'Smør'],
        ['strasse', 'Straße'],
        ['straße', 'STRAẞE'],
        ['lodz', 'Łódź'],
        ['oeuf', 'Œuf'],
        ['file', 'ﬁle'],
        ["don't", 'Don’t'],
        ['don’t', "Don't"],
        ['"yes"', '“Yes”'],
        ['10 km', '10\u00A0km'],
        ['한글', '한글'.normalize('NFD')],
        ['が', 'か\u3099'],
        ['किताब', 'मेरी किताब'],
        ['שלום', 'שָׁלוֹם'],
        ['كتب', 'كَتَبَ'],
        ['❤\uFE0F', '❤'],
        ['%', '50%'],
        ['_', 'a_b'],
        ['*', '2 * 3'],
        ['[', 'a[0]'],
    ])('%j finds %j', (query, text) => {
        expect(findTexts([createLine(text), createLine('Other')], { query })).toEqual([text]);
    });

    test.each([
        ['か', 'が'],
        ['ハ', 'パ'],
        ['하', '한'],
        ['कल', 'काल'],
        ['ปา', 'ป่า'],
        ['мои', 'мой'],
        ['і', 'ї'],
        ['m.lk', 'milk'],
        ['\u0301', 'cafe\u0301'],
    ])('%j does not find %j', (query, text) => {
        expect(findTexts([createLine(text)], { query })).toEqual([]);
    });
});

describe('filters', () => {
    const lines = [
        createLine('Plain milk'),
        createLine('Flagged milk', { flagged: true }),
        createLine('Unchecked milk', { hasCheckbox: true }),
        createLine('Checked milk', { hasCheckbox: true, checked: true }),
        createLine('Both', { hasCheckbox: true, flagged: true }),
    ];

    test.each(['', '  '])('the query %j without a filter gives no lines', (query) => {
        expect(findTexts(lines, { query })).toEqual([]);
    });

    test('results keep the order of the index', () => {
        expect(findTexts(lines, { query: 'checked' })).toEqual(['Unchecked milk', 'Checked milk']);
    });

    test('isFlaggedOnly lists the flagged lines', () => {
        expect(findTexts(lines, { isFlaggedOnly: true })).toEqual(['Flagged milk', 'Both']);
    });

    test('isUncheckedOnly lists the lines with an unchecked checkbox', () => {
        expect(findTexts(lines, { isUncheckedOnly: true })).toEqual(['Unchecked milk', 'Both']);
    });

    test('a line must pass both filters', () => {
        expect(findTexts(lines, { isFlaggedOnly: true, isUncheckedOnly: true })).toEqual(['Both']);
    });

    test('a filter narrows the matches of a query', () => {
        expect(findTexts(lines, { query: 'milk', isFlaggedOnly: true })).toEqual(['Flagged milk']);
    });

    test('a query that normalizes to nothing matches no filtered line', () => {
        expect(findTexts(lines, { query: '\u0301', isFlaggedOnly: true })).toEqual([]);
    });
});

describe('normalization cost', () => {
    test('ASCII text is not passed to normalize()', () => {
        const normalize = jest.spyOn(String.prototype, 'normalize');

        normalizeSearchText('Plain ASCII');

        expect(normalize).not.toHaveBeenCalled();
    });

    test('rebuilding the index does not normalize an unchanged line', () => {
        const line = createLine('Café');
        createSearchIndex([line]);
        const normalize = jest.spyOn(String.prototype, 'normalize');

        createSearchIndex([line]);

        expect(normalize).not.toHaveBeenCalled();
    });

    test('rebuilding the index reads the text of a replaced line', () => {
        const line = createLine('Café');
        createSearchIndex([line]);

        expect(findTexts([{ ...line, text: 'Thé' }], { query: 'the' })).toEqual(['Thé']);
    });
});
