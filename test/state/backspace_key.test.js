import { MAX_LINE_LENGTH } from '../../model/limits';
import { listLineTexts, listOutline, openTestPad } from '../support/test_notebook';
import { getMarkedText, placeCursor, pressBackspaceAtStart } from './support/editor_actions';

test.each([
    { title: 'joins a line to the line above', lines: ['Buy ', 'milk'], expected: ['Buy milk'] },
    {
        title: 'does nothing on the first line',
        lines: ['milk', 'Bins'],
        expected: ['milk', 'Bins'],
    },
    {
        title: 'joins a line to the visible subnote above',
        lines: [{ text: 'Shop', subnotes: ['Oat '] }, 'milk'],
        expected: ['Shop', '  Oat milk'],
    },
    {
        title: 'skips collapsed subnotes',
        lines: [{ text: 'Shop ', collapsed: true, subnotes: ['Rice'] }, 'milk'],
        expected: ['Shop milk', '  Rice'],
    },
    {
        title: 'keeps the collapsed subnotes of an empty line above',
        lines: [{ text: '', collapsed: true, subnotes: ['Rice'] }, 'milk'],
        expected: ['milk', '  Rice'],
    },
    {
        title: 'joins a first subnote to its parent',
        lines: [{ text: 'Buy ', subnotes: ['milk', 'Rice'] }],
        expected: ['Buy milk', '  Rice'],
    },
    {
        title: 'does nothing on a line that has subnotes',
        lines: ['Buy', { text: 'milk', subnotes: ['Oat'] }],
        expected: ['Buy', 'milk', '  Oat'],
    },
    {
        title: 'keeps the markers of a line below an empty line',
        lines: ['', { text: 'milk', checked: true, flagged: true }],
        expected: ['[x] ⚑ milk'],
    },
])('Backspace at offset 0 $title', async ({ lines, expected }) => {
    const { pad } = await openTestPad(lines);
    placeCursor(pad, '|milk');

    pressBackspaceAtStart(pad);

    expect(listOutline(pad)).toEqual(expected);
});

test('a join puts the cursor at the merge offset', async () => {
    const { pad } = await openTestPad(['Buy ', 'milk']);
    placeCursor(pad, '|milk');

    pressBackspaceAtStart(pad);

    expect(getMarkedText(pad)).toBe('Buy |milk');
});

test('a join that would pass the line length limit does nothing', async () => {
    const longText = 'a'.repeat(MAX_LINE_LENGTH - 3);
    const { pad } = await openTestPad([longText, 'milk']);
    placeCursor(pad, '|milk');

    pressBackspaceAtStart(pad);

    expect(listLineTexts(pad)).toEqual([longText, 'milk']);
});
