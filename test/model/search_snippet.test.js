import fc from 'fast-check';

import { createSnippet } from '../../model/search_snippet';
import { normalizeSearchText } from '../../model/search_text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('a short line is split around the match', () => {
    expect(createSnippet('Buy Milk today', ' milk ')).toEqual({
        before: 'Buy ',
        match: 'Milk',
        after: ' today',
    });
});

test('the first of several matches is used', () => {
    expect(createSnippet('TEA or tea', 'tea').match).toBe('TEA');
});

test.each([
    ['Le Caf\u00E9 noir', 'cafe', 'Caf\u00E9'],
    ['Le Cafe\u0301 noir', 'cafe', 'Cafe\u0301'],
    ['e\u0301e\u0301 milk!', 'milk', 'milk'],
    ['Große Straße 5', 'strasse', 'Straße'],
    ['Maße', 'mas', 'Maß'],
    ['Maße', 'se', 'ße'],
    ['İİ İstanbul!', 'istanbul', 'İstanbul'],
    ['η οδός μας', 'ΟΔΟΣ', 'οδός'],
    ['I don’t know', "don't", 'don’t'],
    ['你好世界', '好', '好'],
    ['나는 한글을'.normalize('NFD'), '한글', '한글'.normalize('NFD')],
    ['मेरी किताब', 'क', 'कि'],
    ['Good 👍🏽 job', '👍', '👍🏽'],
])('in %j the query %j highlights %j', (text, query, expectedMatch) => {
    expect(createSnippet(text, query).match).toBe(expectedMatch);
});

test('long text before the match is cut at a word boundary', () => {
    const { before } = createSnippet('Remember to ask the pharmacist about the milk', 'milk');

    expect(before).toBe('…pharmacist about the ');
});

test('long text after the match is cut at a word boundary', () => {
    const { after } = createSnippet(`milk${' butter'.repeat(20)}`, 'milk');

    expect(after).toBe(`${' butter'.repeat(11)}…`);
});

test('text without spaces is cut at the context lengths', () => {
    expect(createSnippet(`${'你'.repeat(100)}好${'界'.repeat(100)}`, '好')).toEqual({
        before: `…${'你'.repeat(24)}`,
        match: '好',
        after: `${'界'.repeat(80)}…`,
    });
});

test('context is never cut inside an emoji', () => {
    const emojiRun = FAMILY_EMOJI.repeat(20);

    expect(createSnippet(`${emojiRun}milk${emojiRun}`, 'milk')).toEqual({
        before: `…${FAMILY_EMOJI.repeat(2)}`,
        match: 'milk',
        after: `${FAMILY_EMOJI.repeat(7)}…`,
    });
});

test.each(['', '  ', 'absent'])('the query %j gives the start of the text', (query) => {
    expect(createSnippet('Buy milk', query)).toEqual({ before: '', match: '', after: 'Buy milk' });
});

test('the match is exact between characters whose length changes in normalization', () => {
    const unit = fc.constantFrom(...'aßİıςœﬁ好😀й', 'e\u0301', '❤\uFE0F', '한'.normalize('NFD'));
    const textArbitrary = fc.string({ unit, maxLength: 8 });

    fc.assert(
        fc.property(textArbitrary, textArbitrary, textArbitrary, (before, middle, after) => {
            const match = `Ż${middle}`;

            const snippet = createSnippet(before + match + after, normalizeSearchText(match));

            expect(snippet).toEqual({ before, match, after });
        }),
        { seed: 1, numRuns: 1000 },
    );
});
