import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../../model/limits';
import {
    listLineTexts,
    listOutline,
    openTestNotebook,
    openTestPad,
} from '../support/test_notebook';
import { getMarkedText, insertText, placeCursor } from './support/editor_actions';

test.each([
    {
        title: 'joins the text on both sides',
        cursor: 'a|d',
        pasted: 'b\nmiddle\nc',
        expected: ['ab', 'middle', 'cd'],
    },
    {
        title: 'reads a list into an empty line',
        cursor: '|',
        pasted: '- [x] Pack\r\n  - Charger\r\n- ⚑ Bins',
        expected: ['[x] Pack', '  Charger', '⚑ Bins'],
    },
    {
        title: 'keeps a marker in the middle of a line as text',
        cursor: 'a |',
        pasted: '- b\n- c',
        expected: ['a - b', 'c'],
    },
    {
        title: 'starts a line after a final line break',
        cursor: 'a|z',
        pasted: 'b\n',
        expected: ['ab', 'z'],
    },
    {
        title: 'leaves the line unchanged before a leading line break',
        cursor: 'a|',
        pasted: '\nb\nc',
        expected: ['a', 'b', 'c'],
    },
    {
        title: 'does not indent after one dictated space',
        cursor: '|',
        pasted: 'one\n two',
        expected: ['one', 'two'],
    },
])('a paste $title', async ({ cursor, pasted, expected }) => {
    const { pad } = await openTestPad([cursor.replace('|', '')]);
    placeCursor(pad, cursor);

    insertText(pad, pasted);

    expect(listOutline(pad)).toEqual(expected);
});

test('a pasted single line stays as typed', async () => {
    const { pad } = await openTestPad(['']);
    placeCursor(pad, '|');

    insertText(pad, '- [x] Pack');

    expect(listLineTexts(pad)).toEqual(['- [x] Pack']);
});

test('a paste into a subnote yields subnotes', async () => {
    const { pad } = await openTestPad([{ text: 'Shop', subnotes: ['', 'Tea'] }]);
    placeCursor(pad, '|');

    insertText(pad, 'Milk\nRice\n  Brown');

    expect(listOutline(pad)).toEqual(['Shop', '  Milk', '  Rice', '  Brown', '  Tea']);
});

test('plain lines pasted into a checklist get checkboxes', async () => {
    const { pad } = await openTestPad([{ text: '', checked: false }]);
    placeCursor(pad, '|');

    insertText(pad, 'Milk\nRice');

    expect(listOutline(pad)).toEqual(['[ ] Milk', '[ ] Rice']);
});

test('lines pasted before a line leave its markers and subnotes with it', async () => {
    const { pad } = await openTestPad([
        { text: 'Shop', checked: true, flagged: true, subnotes: ['Milk'] },
    ]);
    placeCursor(pad, '|Shop');

    insertText(pad, 'Call mum\n');

    expect(listOutline(pad)).toEqual(['[ ] Call mum', '[x] ⚑ Shop', '  Milk']);
});

test('a paste leaves the cursor after the pasted text', async () => {
    const { pad } = await openTestPad(['ad']);
    placeCursor(pad, 'a|d');

    insertText(pad, 'b\nc');

    expect(getMarkedText(pad)).toBe('c|d');
});

test('a paste of 1,000 lines is one undo step', async () => {
    const { pad } = await openTestPad(['First', 'Last']);
    placeCursor(pad, 'First|');
    insertText(pad, 'line\n'.repeat(1000));

    pad.actions.undoEdit();

    expect(listOutline(pad)).toEqual(['First', 'Last']);
});

test('text past the line length limit continues on a new line before the emoji', async () => {
    const longText = 'a'.repeat(MAX_LINE_LENGTH - 3);
    const { pad } = await openTestPad([longText]);
    placeCursor(pad, `${longText}|`);

    insertText(pad, '👩‍👩‍👧 end');

    expect(listLineTexts(pad)).toEqual([longText, '👩‍👩‍👧 end']);
});

test('typing at the start of a full line keeps the cursor in that line', async () => {
    const fullText = 'a'.repeat(MAX_LINE_LENGTH);
    const { pad } = await openTestPad([fullText]);
    placeCursor(pad, `|${fullText}`);

    insertText(pad, 'b');

    expect(getMarkedText(pad)).toBe(`b|${fullText.slice(1)}`);
});

describe.each([
    ['with the lines of the other pads', MAX_LINE_COUNT - 1],
    ['by itself', MAX_LINE_COUNT + 1],
])('a paste that passes the line limit %s', (_, pastedLineCount) => {
    async function pasteTooManyLines() {
        const opened = await openTestNotebook({
            pads: [{ lines: ['Here'] }, { lines: ['There'] }],
        });
        placeCursor(opened.pad, 'He|re');
        insertText(opened.pad, '\na'.repeat(pastedLineCount));
        return opened;
    }

    test('changes neither the lines nor the editor', async () => {
        const { pad } = await pasteTooManyLines();

        expect([listLineTexts(pad), getMarkedText(pad)]).toEqual([['Here'], 'He|re']);
    });

    test('names the limit', async () => {
        const { notebook } = await pasteTooManyLines();

        expect(notebook.toast.getState().toast.message).toContain('100,000 lines');
    });
});
