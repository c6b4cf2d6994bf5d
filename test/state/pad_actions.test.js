import { EMPTY_DRAFT } from '../../model/lines';
import { copyLine } from '../../state/workflows/share_text';
import { findLineId, listOutline, openTestNotebook, openTestPad } from '../support/test_notebook';
import { getMarkedText, placeCursor } from './support/editor_actions';

const LINES = [
    'Bins',
    { text: 'Shop', subnotes: ['Milk', 'Rice'] },
    { text: 'Fern', checked: true },
];
const OUTLINE = ['Bins', 'Shop', '  Milk', '  Rice', '[x] Fern'];

describe.each([
    ['toggleCheckbox', ['Milk'], ['Bins', 'Shop', '  [ ] Milk', '  Rice', '[x] Fern']],
    ['toggleCheckbox', ['Fern'], ['Bins', 'Shop', '  Milk', '  Rice', 'Fern']],
    ['toggleChecked', ['Fern'], ['Bins', 'Shop', '  Milk', '  Rice', '[ ] Fern']],
    ['toggleFlag', ['Rice'], ['Bins', 'Shop', '  Milk', '  ⚑ Rice', '[x] Fern']],
    ['addSubnote', ['Shop'], ['Bins', 'Shop', '  Milk', '  Rice', '  ', '[x] Fern']],
    ['addSubnote', ['Milk'], ['Bins', 'Shop', '  Milk', '  ', '  Rice', '[x] Fern']],
    ['deleteLine', ['Shop'], ['Bins', '[x] Fern']],
    ['toggleIndent', ['Fern'], ['Bins', 'Shop', '  Milk', '  Rice', '  [x] Fern']],
    ['toggleIndent', ['Milk'], ['Bins', 'Shop', '  Rice', 'Milk', '[x] Fern']],
    ['moveLine', ['Shop', -1], ['Shop', '  Milk', '  Rice', 'Bins', '[x] Fern']],
    ['moveLine', ['Milk', 1], ['Bins', 'Shop', '  Rice', '  Milk', '[x] Fern']],
])('%s %j', (actionName, [text, ...otherArguments], expectedOutline) => {
    const runAction = (pad) => pad.actions[actionName](findLineId(pad, text), ...otherArguments);

    test('changes the lines', async () => {
        const { pad } = await openTestPad(LINES);

        runAction(pad);

        expect(listOutline(pad)).toEqual(expectedOutline);
    });

    test('is one undo step', async () => {
        const { pad } = await openTestPad(LINES);
        runAction(pad);

        pad.actions.undoEdit();

        expect(listOutline(pad)).toEqual(OUTLINE);
    });

    test('is refused in a read-only pad', async () => {
        const { pad } = await openTestPad(LINES, { readOnly: true });

        runAction(pad);

        expect(listOutline(pad)).toEqual(OUTLINE);
    });
});

test.each([
    ['indenting the first line', (pad) => pad.actions.toggleIndent(findLineId(pad, 'Bins'))],
    [
        'indenting a line that has subnotes',
        (pad) => pad.actions.toggleIndent(findLineId(pad, 'Shop')),
    ],
    ['moving the first line up', (pad) => pad.actions.moveLine(findLineId(pad, 'Bins'), -1)],
    ['moving the last subnote down', (pad) => pad.actions.moveLine(findLineId(pad, 'Rice'), 1)],
])('%s is refused', async (_, runAction) => {
    const { pad } = await openTestPad(LINES);

    const isApplied = runAction(pad);

    expect(isApplied).toBe(false);
});

test.each([
    ['undo', (pad) => pad.actions.undoEdit()],
    ['redo', (pad) => pad.actions.redoEdit()],
    ['addLine', (pad) => pad.actions.addLine()],
    ['a tap on the blank page', (pad) => pad.actions.continueWriting()],
    ['appendLines', (pad) => pad.actions.appendLines([EMPTY_DRAFT])],
    ['uncheckAll', (pad) => pad.actions.uncheckAll()],
    ['deleteCheckedLines', (pad) => pad.actions.deleteCheckedLines()],
    [
        'updateAppearance',
        (pad) => pad.actions.updateAppearance({ ...pad.getState().record, name: 'Work' }),
    ],
    ['opening the editor', (pad) => pad.editor.openLine(findLineId(pad, 'Bins'))],
    ['text input', (pad) => pad.input.handleTextChange('typed')],
])('a read-only pad refuses %s', async (_, runAction) => {
    const { pad, notebook } = await openTestPad(LINES);
    pad.actions.toggleFlag(findLineId(pad, 'Bins'));
    pad.actions.toggleFlag(findLineId(pad, 'Shop'));
    pad.actions.undoEdit();
    pad.actions.setReadOnly(true);
    const expectedContent = notebook.getContent();

    runAction(pad);

    expect(notebook.getContent()).toEqual(expectedContent);
});

test('setAllCollapsed hides every subnote, also in a read-only pad', async () => {
    const { pad } = await openTestPad(LINES, { readOnly: true });

    pad.actions.setAllCollapsed(true);

    expect(pad.getState().tree.rowIds.map((id) => pad.getLine(id).text)).toEqual([
        'Bins',
        'Shop',
        'Fern',
    ]);
});

test('collapsing the parent of the edited line closes the editor', async () => {
    const { pad } = await openTestPad(LINES);
    placeCursor(pad, 'Milk|');

    pad.actions.toggleCollapsed(findLineId(pad, 'Shop'));

    expect(getMarkedText(pad)).toBeNull();
});

test('indenting the edited line under a collapsed line keeps the editor open', async () => {
    const { pad } = await openTestPad([
        { text: 'Shop', collapsed: true, subnotes: ['Milk'] },
        'Rice',
    ]);
    placeCursor(pad, 'Ri|ce');

    pad.actions.toggleIndent(findLineId(pad, 'Rice'));

    expect(getMarkedText(pad)).toBe('Ri|ce');
});

test('repeated taps on the blank page add one line', async () => {
    const { pad } = await openTestPad(['Bins']);

    pad.actions.continueWriting();
    pad.actions.continueWriting();

    expect(listOutline(pad)).toEqual(['Bins', '']);
});

test.each([
    ['Fern', 'Fern'],
    ['Shop', '- Shop\n  - Milk\n  - Rice'],
])('copyLine puts %s on the clipboard as %j', async (text, expectedText) => {
    const { pad, notebook, device } = await openTestPad(LINES);

    await copyLine(notebook, pad, findLineId(pad, text));

    expect(device.clipboardText).toBe(expectedText);
});

test.each([
    [true, ['light', 'medium', 'medium']],
    [false, []],
])(
    'with hapticsOn %s, a toggle, a delete and an undo play %j',
    async (hapticsOn, expectedImpacts) => {
        const { pad, device } = await openTestNotebook({
            pads: [{ lines: LINES }],
            settings: { hapticsOn },
        });

        pad.actions.toggleFlag(findLineId(pad, 'Bins'));
        pad.actions.deleteLine(findLineId(pad, 'Bins'));
        pad.actions.undoEdit();

        expect(device.hapticImpacts).toEqual(expectedImpacts);
    },
);

test('a haptic failure does not fail the action', async () => {
    const { pad, device } = await openTestPad(['Bins']);
    device.services.haptics.playImpact = () => Promise.reject(new Error('Unsupported impact'));

    pad.actions.toggleFlag(findLineId(pad, 'Bins'));

    expect(listOutline(pad)).toEqual(['⚑ Bins']);
});
