import { fireEvent, screen } from '@testing-library/react-native';

import LineView from '../../../components/line/line_view';
import { createNumberedLines } from '../../support/numbered_lines';
import { recordSqlCalls } from '../../support/sql_interceptor';
import { createTemporaryDevice } from '../../support/temporary_device';
import { launchApp, settleApp } from '../support/launch_app';
import { scrollList } from '../support/line_list';
import { fillField, longPressLine, pressButton, pressControl } from '../support/user_actions';

jest.mock('../../../components/line/line_view', () =>
    jest.fn(jest.requireActual('../../../components/line/line_view').default),
);

/** `recordWork(action)` resolves with the rows that `action` renders and the SQL that it runs. */
async function launchRecordingApp(lineCount = 100) {
    const device = createTemporaryDevice();
    const statements = recordSqlCalls(device);
    const lines = [{ text: 'Task', checked: false }, ...createNumberedLines(lineCount - 1)];
    await launchApp({ device, pads: [{ lines }, { lines: ['Other pad'] }] });

    return async function recordWork(action) {
        LineView.mockClear();
        statements.length = 0;
        await action();
        await settleApp();
        return {
            renderedTexts: LineView.mock.calls.map(([{ line }]) => line.text),
            statements: statements.slice(),
        };
    };
}

test.each([100, 10_000])('a keystroke in a pad of %i lines renders one row', async (lineCount) => {
    const recordWork = await launchRecordingApp(lineCount);
    await pressButton('Line 2');

    const { renderedTexts } = await recordWork(() => fillField('Line text', 'Line 2!'));

    expect(renderedTexts).toEqual(['Line 2!']);
});

test('Enter renders the split row and the new row', async () => {
    const recordWork = await launchRecordingApp();
    await pressButton('Line 2');

    const { renderedTexts } = await recordWork(() =>
        fireEvent(screen.getByLabelText('Line text'), 'submitEditing'),
    );

    expect(renderedTexts.sort()).toEqual(['', 'Line 2']);
});

test('checking a line renders one row', async () => {
    const recordWork = await launchRecordingApp();

    const { renderedTexts } = await recordWork(() => pressControl('checkbox', 'Task'));

    expect(renderedTexts).toEqual(['Task']);
});

test('undo renders the row that it changes', async () => {
    const recordWork = await launchRecordingApp();
    await pressControl('checkbox', 'Task');

    const { renderedTexts } = await recordWork(() => pressButton('Undo'));

    expect(renderedTexts).toEqual(['Task']);
});

test('a move renders the two rows that swap', async () => {
    const recordWork = await launchRecordingApp();
    await longPressLine('Line 2');
    await pressControl('menuitem', 'Move…');

    const { renderedTexts } = await recordWork(() => pressButton('Move down'));

    expect(renderedTexts.sort()).toEqual(['Line 2', 'Line 3']);
});

test('a delete renders no remaining row', async () => {
    const recordWork = await launchRecordingApp(6);
    await longPressLine('Line 2');

    const { renderedTexts } = await recordWork(() => pressControl('menuitem', 'Delete'));

    expect(renderedTexts).toEqual([]);
});

test('a pad switch renders no row', async () => {
    const recordWork = await launchRecordingApp();

    const { renderedTexts } = await recordWork(() => pressControl('tab', 'Notes'));

    expect(renderedTexts).toEqual([]);
});

test('a pad switch reads nothing from the database', async () => {
    const recordWork = await launchRecordingApp();

    const { statements } = await recordWork(() => pressControl('tab', 'Notes'));

    expect(statements.filter((sql) => sql.startsWith('SELECT'))).toEqual([]);
});

test('a scroll writes its position once', async () => {
    const recordWork = await launchRecordingApp();

    const { statements } = await recordWork(() => scrollList(1, 40));

    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('a scroll renders no more rows in 10,000 lines than in 100', async () => {
    async function countRenderedRows(lineCount) {
        const recordWork = await launchRecordingApp(lineCount);
        return (await recordWork(() => scrollList(1, 40))).renderedTexts.length;
    }

    const smallPadCount = await countRenderedRows(100);
    const largePadCount = await countRenderedRows(10_000);

    expect(largePadCount).toBeLessThanOrEqual(smallPadCount);
});
