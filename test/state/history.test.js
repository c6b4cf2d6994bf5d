import { TYPING_GROUP_TIMEOUT_MS } from '../../state/pad_edits';
import {
    findLineId,
    listLineTexts,
    listOutline,
    openTestNotebook,
    openTestPad,
    restartTestNotebook,
} from '../support/test_notebook';
import { getMarkedText, insertText, placeCursor } from './support/editor_actions';

test.each([
    [TYPING_GROUP_TIMEOUT_MS - 1, ''],
    [TYPING_GROUP_TIMEOUT_MS, 'ab'],
])('with %i ms between keys, one undo leaves "%s"', async (intervalMs, expectedText) => {
    const { pad, device } = await openTestPad(['']);
    placeCursor(pad, '|');
    for (const character of 'abc') {
        device.time += intervalMs;
        insertText(pad, character);
    }

    pad.actions.undoEdit();

    expect(listLineTexts(pad)).toEqual([expectedText]);
});

test('a change of line ends the typing group', async () => {
    const { pad } = await openTestPad(['A', 'B']);
    placeCursor(pad, 'A|');
    insertText(pad, '1');
    placeCursor(pad, 'B|');
    placeCursor(pad, 'A1|');
    insertText(pad, '2');

    pad.actions.undoEdit();

    expect(listLineTexts(pad)).toEqual(['A1', 'B']);
});

test('each keystroke is committed while its typing group is still open', async () => {
    const { pad, device } = await openTestPad(['']);
    placeCursor(pad, '|');

    for (const character of 'ab') {
        insertText(pad, character);
        await jest.advanceTimersByTimeAsync(0);
    }

    const secondReader = await openTestNotebook({ device });
    expect(listLineTexts(secondReader.pad)).toEqual(['ab']);
});

test('a new edit clears the redo stack', async () => {
    const { pad } = await openTestPad(['A']);
    pad.actions.toggleFlag(findLineId(pad, 'A'));
    pad.actions.undoEdit();

    pad.actions.toggleCheckbox(findLineId(pad, 'A'));

    expect(pad.actions.redoEdit()).toBe(false);
});

test('the redo stack survives a restart in order', async () => {
    const opened = await openTestPad(['A']);
    const { actions } = opened.pad;
    actions.toggleFlag(findLineId(opened.pad, 'A'));
    actions.toggleCheckbox(findLineId(opened.pad, 'A'));
    actions.undoEdit();
    actions.undoEdit();
    const { pad } = await restartTestNotebook(opened);

    pad.actions.redoEdit();

    expect(listOutline(pad)).toEqual(['⚑ A']);
});

test('each pad has its own history', async () => {
    const { pad, notebook } = await openTestNotebook();

    pad.actions.addLine();

    expect(notebook.getPad(2).actions.undoEdit()).toBe(false);
});

test('collapsing a line is not in the history', async () => {
    const { pad } = await openTestPad([{ text: 'Shop', subnotes: ['Milk'] }]);

    pad.actions.toggleCollapsed(findLineId(pad, 'Shop'));

    expect(pad.actions.undoEdit()).toBe(false);
});

test('undo expands the parent of the changed line and scrolls to it', async () => {
    const { pad } = await openTestPad([{ text: 'Shop', subnotes: ['Milk'] }]);
    const lineId = findLineId(pad, 'Milk');
    pad.actions.toggleFlag(lineId);
    pad.actions.setAllCollapsed(true);

    pad.actions.undoEdit();

    expect(pad.getState().tree.rowIds).toContain(lineId);
    expect(pad.getState().scrollRequest).toEqual({ lineId, textOffset: 0 });
});

test('undoing "Add line" moves the editor to the line above', async () => {
    const { pad } = await openTestPad(['A']);
    pad.actions.addLine();

    pad.actions.undoEdit();

    expect(getMarkedText(pad)).toBe('A|');
});

test('the last focused line reopens at its cursor after a restart', async () => {
    const opened = await openTestPad(['Buy milk']);
    placeCursor(opened.pad, 'Buy| milk');
    const { pad } = await restartTestNotebook(opened);

    pad.editor.openLine(findLineId(pad, 'Buy milk'));

    expect(getMarkedText(pad)).toBe('Buy| milk');
});
