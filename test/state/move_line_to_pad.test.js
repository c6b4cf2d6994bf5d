import { moveLineToPad } from '../../state/workflows/move_line_to_pad';
import { recordSqlCalls } from '../support/sql_interceptor';
import { createTemporaryDevice } from '../support/temporary_device';
import { findLineId, listOutline, openTestNotebook } from '../support/test_notebook';

const SOURCE_OUTLINE = ['⚑ Shop', '  [x] Milk'];

async function openPads(targetFields) {
    const device = createTemporaryDevice();
    const statements = recordSqlCalls(device);
    const pads = [
        { lines: [{ text: 'Shop', flagged: true, subnotes: [{ text: 'Milk', checked: true }] }] },
        { lines: ['Bins'], ...targetFields },
    ];
    const { notebook } = await openTestNotebook({ device, pads });
    statements.length = 0;
    const [source, target] = notebook.pads;
    const moveLine = (text) => moveLineToPad(notebook, source, findLineId(source, text), target);
    const listOutlines = () => [listOutline(source), listOutline(target)];
    return { notebook, source, target, statements, moveLine, listOutlines };
}

test('a line moves to the end of the target with its markers and subnotes', async () => {
    const { moveLine, listOutlines } = await openPads();

    moveLine('Shop');

    expect(listOutlines()).toEqual([[], ['Bins', ...SOURCE_OUTLINE]]);
});

test('a moved subnote becomes a top-level line', async () => {
    const { moveLine, listOutlines } = await openPads();

    moveLine('Milk');

    expect(listOutlines()).toEqual([['⚑ Shop'], ['Bins', '[x] Milk']]);
});

test('a moved line gets a new id', async () => {
    const { source, target, moveLine } = await openPads();
    const originalId = findLineId(source, 'Shop');

    moveLine('Shop');

    expect(findLineId(target, 'Shop')).not.toBe(originalId);
});

test('both halves of a move commit in one transaction', async () => {
    const { notebook, statements, moveLine } = await openPads();

    moveLine('Shop');
    await notebook.writeQueue.flush();

    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('the toast undoes both halves', async () => {
    const { notebook, moveLine, listOutlines } = await openPads();
    moveLine('Shop');

    notebook.toast.getState().toast.action.onPress();

    expect(listOutlines()).toEqual([SOURCE_OUTLINE, ['Bins']]);
});

test('undo in the source pad undoes only its half', async () => {
    const { source, moveLine, listOutlines } = await openPads();
    moveLine('Shop');

    source.actions.undoEdit();

    expect(listOutlines()).toEqual([SOURCE_OUTLINE, ['Bins', ...SOURCE_OUTLINE]]);
});

test('the next edit withdraws the toast', async () => {
    const { notebook, target, moveLine } = await openPads();
    moveLine('Shop');

    target.actions.addLine();

    expect(notebook.toast.getState().toast).toBeNull();
});

test('a move to a read-only pad changes neither pad', async () => {
    const { moveLine, listOutlines } = await openPads({ readOnly: true });

    moveLine('Shop');

    expect(listOutlines()).toEqual([SOURCE_OUTLINE, ['Bins']]);
});
