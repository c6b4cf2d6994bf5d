import { findLineId, listLineTexts, openTestPad } from '../support/test_notebook';
import {
    getMarkedText,
    insertText,
    placeCursor,
    pressBackspaceAtStart,
    pressEnter,
    settleInput,
} from './support/editor_actions';

describe('text that the native input sends before it has taken over a new line', () => {
    test('continues on the new line after Enter', async () => {
        const { pad } = await openTestPad(['Buy milk']);
        placeCursor(pad, 'Buy| milk');
        pressEnter(pad);

        ['Buyo milk', 'Buyoa milk', 'oat milk'].forEach(pad.input.handleTextChange);

        expect(listLineTexts(pad)).toEqual(['Buy', 'oat milk']);
    });

    test('continues at the merge offset after Backspace', async () => {
        const { pad } = await openTestPad(['Buy', 'milk']);
        placeCursor(pad, '|milk');
        pressBackspaceAtStart(pad);

        pad.input.handleTextChange(' milk');

        expect(getMarkedText(pad)).toBe('Buy |milk');
    });

    test('applies a dictation revision to the line after a dictated line break', async () => {
        const { pad } = await openTestPad(['Call mum']);
        placeCursor(pad, 'Call mum|');

        ['Call mum\n', 'Call mum\nby', 'Call mum\nbuy milk'].forEach(pad.input.handleTextChange);

        expect(listLineTexts(pad)).toEqual(['Call mum', 'buy milk']);
    });

    test('applies an autocorrection to the line before Enter', async () => {
        const { pad } = await openTestPad(['Call the dentsit']);
        placeCursor(pad, 'Call the dentsit|');
        pressEnter(pad);

        pad.input.handleTextChange('Call the dentist');

        expect(listLineTexts(pad)).toEqual(['Call the dentist', '']);
    });

    test('treats a deletion right after Enter as Backspace on the new line', async () => {
        const { pad } = await openTestPad(['Bins']);
        placeCursor(pad, 'Bins|');
        pressEnter(pad);

        pad.input.handleTextChange('Bin');

        expect(listLineTexts(pad)).toEqual(['Bins']);
    });

    test('goes to the previous line after a tap on another line', async () => {
        const { pad } = await openTestPad(['Call the', 'Bins']);
        placeCursor(pad, 'Call the|');
        pad.editor.openLine(findLineId(pad, 'Bins'));

        pad.input.handleTextChange('Call the dentist');

        expect(listLineTexts(pad)).toEqual(['Call the dentist', 'Bins']);
    });

    test.each([
        ['an autocorrection', 'Bnanas', 'Bananas', 'Eggs'],
        [
            'a dictation revision',
            'call john about the keys',
            'Call John about the keys',
            'Pay rent',
        ],
        ['a finished composition', 'mai niu nai', '买牛奶', '给妈妈打电话'],
    ])(
        'applies %s to the previous line, not to the tapped one',
        async (_, typedText, lateText, tappedText) => {
            const { pad } = await openTestPad([typedText, tappedText]);
            placeCursor(pad, `${typedText}|`);
            pad.editor.openLine(findLineId(pad, tappedText));

            pad.input.handleTextChange(lateText);

            expect(listLineTexts(pad)).toEqual([lateText, tappedText]);
        },
    );

    test('applies a dictation revision to the line before a dictated line break', async () => {
        const { pad } = await openTestPad(['Buy milk']);
        placeCursor(pad, 'Buy milk|');

        ['Buy milk\n', 'Buy milk.\nCall'].forEach(pad.input.handleTextChange);

        expect(listLineTexts(pad)).toEqual(['Buy milk.', 'Call']);
    });

    test('drops an autocorrection of a deleted line', async () => {
        const { pad } = await openTestPad(['Call the dentsit']);
        placeCursor(pad, 'Call the dentsit|');
        pad.actions.deleteLine(findLineId(pad, 'Call the dentsit'));

        pad.input.handleTextChange('Call the dentist');

        expect(listLineTexts(pad)).toEqual([]);
    });

    test('goes to its line after Undo', async () => {
        const { pad } = await openTestPad(['Call']);
        placeCursor(pad, 'Call|');
        insertText(pad, ' the');
        pad.actions.undoEdit();

        pad.input.handleTextChange('Call the dentist');

        expect(getMarkedText(pad)).toBe('Call the dentist|');
    });

    test('becomes a new line if its line was deleted', async () => {
        const { pad } = await openTestPad(['Bins', 'Call the']);
        placeCursor(pad, 'Call the|');
        pad.actions.deleteLine(findLineId(pad, 'Call the'));

        pad.input.handleTextChange('Call the dentist');

        expect(listLineTexts(pad)).toEqual(['Bins', 'dentist']);
    });
});

test('a word deleted right after a join is deleted from the joined line', async () => {
    const { pad } = await openTestPad(['Buy groceries', '']);
    placeCursor(pad, '|');
    pressBackspaceAtStart(pad);

    pad.input.handleKeyPress('Backspace');
    pad.input.handleTextChange('Buy ');

    expect(listLineTexts(pad)).toEqual(['Buy ']);
});

test('after the timeout, an autocorrection applies to the tapped line', async () => {
    const { pad } = await openTestPad(['Call', 'Call teh']);
    placeCursor(pad, 'Call|');
    pad.editor.openLine(findLineId(pad, 'Call teh'));
    settleInput(pad);

    pad.input.handleTextChange('Call the');

    expect(listLineTexts(pad)).toEqual(['Call', 'Call the']);
});

describe('text that resembles the previous line stays on the new line', () => {
    test.each([
        ['after the timeout', settleInput],
        [
            'after the input reports the new selection',
            (pad) => pad.input.handleSelectionChange({ start: 0, end: 0 }),
        ],
    ])('%s', async (_, confirmReplacement) => {
        const { pad } = await openTestPad(['Line 1']);
        placeCursor(pad, 'Line 1|');
        pressEnter(pad);
        confirmReplacement(pad);

        pad.input.handleTextChange('Line 10');

        expect(listLineTexts(pad)).toEqual(['Line 1', 'Line 10']);
    });
});

test.each([
    ['Done', ({ pad }) => pad.editor.closeEditor()],
    ['a change of pad', ({ notebook }) => notebook.activatePad(2)],
    ['read-only was turned on', ({ pad }) => pad.actions.setReadOnly(true)],
])('dictation that finishes after %s is committed to its line', async (_, leaveLine) => {
    const opened = await openTestPad(['Call the']);
    placeCursor(opened.pad, 'Call the|');
    leaveLine(opened);

    insertText(opened.pad, ' dentist');

    expect(listLineTexts(opened.pad)).toEqual(['Call the dentist']);
});
