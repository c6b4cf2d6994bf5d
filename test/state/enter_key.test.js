import {
    listLineTexts,
    listOutline,
    openTestPad,
    restartTestNotebook,
} from '../support/test_notebook';
import { getMarkedText, insertText, placeCursor, pressEnter } from './support/editor_actions';

test('Enter splits a line at the cursor', async () => {
    const { pad } = await openTestPad(['Buy milk', 'Bins']);
    placeCursor(pad, 'Buy| milk');

    pressEnter(pad);

    expect(listLineTexts(pad)).toEqual(['Buy', ' milk', 'Bins']);
});

test('Enter puts the cursor at the start of the new line', async () => {
    const { pad } = await openTestPad(['Buy milk']);
    placeCursor(pad, 'Buy |milk');

    pressEnter(pad);

    expect(getMarkedText(pad)).toBe('|milk');
});

test('Enter replaces the selected text', async () => {
    const { pad } = await openTestPad(['one and two']);
    placeCursor(pad, '|one and two');
    pad.input.handleSelectionChange({ start: 3, end: 8 });

    pressEnter(pad);

    expect(listOutline(pad)).toEqual(['one', 'two']);
});

test.each([
    {
        title: 'on a checked line yields an unchecked line without the flag',
        lines: [{ text: 'Rice', checked: true, flagged: true }],
        cursor: 'Rice|',
        expected: ['[x] ⚑ Rice', '[ ]'],
    },
    {
        title: 'at the start adds a blank line above, and the text keeps its markers and subnotes',
        lines: [{ text: 'Pack', checked: true, flagged: true, subnotes: ['Charger'] }],
        cursor: '|Pack',
        expected: ['[ ]', '[x] ⚑ Pack', '  Charger'],
    },
    {
        title: 'on a subnote yields a subnote',
        lines: [{ text: 'Pack', subnotes: ['Charger'] }],
        cursor: 'Charger|',
        expected: ['Pack', '  Charger', '  '],
    },
    {
        title: 'on an empty last subnote moves it to the top level',
        lines: [{ text: 'Pack', subnotes: ['Charger', ''] }, 'Bins'],
        cursor: '|',
        expected: ['Pack', '  Charger', '', 'Bins'],
    },
    {
        title: 'on an empty subnote before another yields a subnote',
        lines: [{ text: 'Pack', subnotes: ['', 'Charger'] }],
        cursor: '|',
        expected: ['Pack', '  ', '  ', '  Charger'],
    },
    {
        title: 'on an expanded parent yields its first subnote',
        lines: [{ text: 'Pack', subnotes: ['Charger'] }],
        cursor: 'Pack|',
        expected: ['Pack', '  ', '  Charger'],
    },
    {
        title: 'on a collapsed parent yields a line after its subnotes',
        lines: [{ text: 'Pack', collapsed: true, subnotes: ['Charger'] }],
        cursor: 'Pack|',
        expected: ['Pack', '  Charger', ''],
    },
])('Enter $title', async ({ lines, cursor, expected }) => {
    const { pad } = await openTestPad(lines);
    placeCursor(pad, cursor);

    pressEnter(pad);

    expect(listOutline(pad)).toEqual(expected);
});

test('a line break in the text leaves a marker after the cursor as text', async () => {
    const { pad } = await openTestPad(['a- [x] b']);
    placeCursor(pad, 'a|- [x] b');

    insertText(pad, '\n');

    expect(listLineTexts(pad)).toEqual(['a', '- [x] b']);
});

test('undoing Enter returns the cursor to the split offset', async () => {
    const { pad } = await openTestPad(['Buy milk']);
    placeCursor(pad, 'Buy| milk');
    pressEnter(pad);

    pad.actions.undoEdit();

    expect(getMarkedText(pad)).toBe('Buy| milk');
});

describe('after Enter 200 times between two lines', () => {
    const getRowIds = (pad) => pad.getState().tree.rowIds;
    const repeatAction = (count, action) => Array.from({ length: count }, () => action());

    async function insertLinesBetween() {
        const opened = await openTestPad(['First', 'Last']);
        const { pad } = opened;
        const [firstId, lastId] = getRowIds(pad);
        placeCursor(pad, 'First|');
        const newIds = repeatAction(200, () => {
            pressEnter(pad);
            return pad.editor.getState().lineId;
        });
        return { ...opened, firstId, newIds, lastId };
    }

    test('a restart shows the lines in the order of their creation', async () => {
        const { firstId, newIds, lastId, ...opened } = await insertLinesBetween();

        const { pad } = await restartTestNotebook(opened);

        expect(getRowIds(pad)).toEqual([firstId, ...newIds, lastId]);
    });

    test('undoing the last 100 keeps the order', async () => {
        const { pad, firstId, newIds, lastId } = await insertLinesBetween();

        repeatAction(100, pad.actions.undoEdit);

        expect(getRowIds(pad)).toEqual([firstId, ...newIds.slice(0, 100), lastId]);
    });

    test('redoing the last 100 keeps the order', async () => {
        const { pad, firstId, newIds, lastId } = await insertLinesBetween();
        repeatAction(100, pad.actions.undoEdit);

        repeatAction(100, pad.actions.redoEdit);

        expect(getRowIds(pad)).toEqual([firstId, ...newIds, lastId]);
    });
});
