import { createContent } from '../../dev/create_content';
import { ErrorCode } from '../../model/errors';
import { replaceContent } from '../../state/workflows/replace_content';
import { blockSqlCall, createSqlFailure, openHookedNotebook } from '../support/sql_hook';
import { appendTexts, typeInFirstLine } from '../support/storage_edits';
import { readStoredRecords, readStoredTexts } from '../support/stored_records';
import { listAllTexts } from '../support/test_launch';
import { findLineId, openTestPad } from '../support/test_notebook';

// Its first line has the same id as the first line of a test pad.
const CONTENT = createContent([{ name: 'Work', lines: ['Report'] }, { lines: ['Invoice'] }]);
const REPLACEMENT_SQL_PATTERN = /DELETE FROM history; DELETE FROM lines/;

test('replaceContent replaces the pads and lines on screen and on disk', async () => {
    const { device, notebook } = await openTestPad(['Milk', 'Bins', 'Rent']);

    await replaceContent(notebook, CONTENT);

    expect(notebook.getContent()).toEqual(CONTENT);
    expect(await readStoredRecords(device)).toMatchObject(CONTENT);
});

test('replaceContent clears the undo and redo stacks', async () => {
    const { device, notebook, pad } = await openTestPad([]);
    appendTexts(pad, ['Milk']);
    appendTexts(pad, ['Bins']);
    pad.actions.undoEdit();

    await replaceContent(notebook, CONTENT);

    expect(pad.getState().history).toEqual({ undo: [], redo: [] });
    expect((await readStoredRecords(device)).history).toEqual([]);
});

test('"Before restore" brings back the old lines, with the text that was being typed', async () => {
    const { notebook, pad } = await openTestPad(['Milk']);
    typeInFirstLine(pad, 'Milk and eggs');
    await replaceContent(notebook, CONTENT);
    const backup = notebook.backups
        .getState()
        .backups.find(({ name }) => name === 'Before restore');

    await replaceContent(notebook, await notebook.backups.readContent(backup));

    expect(listAllTexts(notebook)).toEqual(['Milk and eggs']);
});

test.each([
    ['the backup', /ATTACH/],
    ['the replacement', REPLACEMENT_SQL_PATTERN],
])('input during %s is not written over the restored data', async (_, sqlPattern) => {
    const { device, notebook, pad, sqlHook } = await openHookedNotebook();
    const lineId = findLineId(pad, 'Milk');
    pad.editor.openLine(lineId);
    const replacement = replaceContent(notebook, CONTENT);
    const resumeCall = await blockSqlCall(sqlHook, sqlPattern);

    pad.input.handleTextChange('Milk and eggs');
    pad.actions.toggleCollapsed(lineId);
    pad.updateViewState({ scrollOffset: 300 });
    resumeCall();
    await replacement;
    await notebook.writeQueue.flushOrThrow();

    expect(await readStoredRecords(device)).toMatchObject(CONTENT);
});

test('dictation that arrives after a restore is not written over the restored data', async () => {
    const { device, notebook, pad } = await openTestPad(['Milk']);
    typeInFirstLine(pad, 'Milk and');
    await replaceContent(notebook, CONTENT);

    pad.input.handleTextChange('Milk and eggs');
    await notebook.writeQueue.flushOrThrow();

    expect(await readStoredTexts(device)).toEqual(['Report', 'Invoice']);
});

test('a setting that changes during the replacement is saved', async () => {
    const { device, notebook, sqlHook } = await openHookedNotebook();
    const replacement = replaceContent(notebook, CONTENT);
    const resumeCall = await blockSqlCall(sqlHook, REPLACEMENT_SQL_PATTERN);

    notebook.settings.updateSettings({ retentionDays: 90 });
    resumeCall();
    await replacement.then(notebook.writeQueue.flushOrThrow);

    expect((await readStoredRecords(device)).settings.retentionDays).toBe(90);
});

test.each([
    ['the backup', /ATTACH/],
    ['the replacement', /INSERT INTO lines/],
])('a failure of %s keeps the lines, the history and editing', async (_, sqlPattern) => {
    const { device, notebook, pad, sqlHook } = await openHookedNotebook();
    appendTexts(pad, ['Bins']);
    await notebook.writeQueue.flushOrThrow();
    const { pads, lines, history } = await readStoredRecords(device);
    sqlHook.onCall = createSqlFailure(sqlPattern);

    const replacement = replaceContent(notebook, CONTENT);

    await expect(replacement).rejects.toMatchObject({ code: ErrorCode.STORAGE_FULL });
    expect(await readStoredRecords(device)).toMatchObject({ pads, lines, history });
    expect(notebook.getContent()).toEqual({ pads, lines });
    expect(pad.isEditable()).toBe(true);
});

test('a read-only pad blocks the replacement', async () => {
    const { device, notebook } = await openTestPad(['Milk'], { readOnly: true });

    const replacement = replaceContent(notebook, CONTENT);

    await expect(replacement).rejects.toMatchObject({ code: ErrorCode.PAD_READ_ONLY });
    expect(await readStoredTexts(device)).toEqual(['Milk']);
});

test('shouldOverrideReadOnly replaces a read-only pad', async () => {
    const { notebook } = await openTestPad(['Milk'], { readOnly: true });

    await replaceContent(notebook, CONTENT, { shouldOverrideReadOnly: true });

    expect(notebook.getContent()).toEqual(CONTENT);
});
