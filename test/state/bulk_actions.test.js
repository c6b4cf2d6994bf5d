import { listOutline, openTestPad } from '../support/test_notebook';

const createCheckedLine = (text, fields) => ({ text, checked: true, ...fields });
const LINES = [
    createCheckedLine('Pack', { collapsed: true, subnotes: [createCheckedLine('Charger')] }),
    createCheckedLine('Shop', {
        collapsed: true,
        subnotes: [createCheckedLine('Milk'), 'Ask for a bag'],
    }),
    { text: 'Bins', checked: false },
];

test('uncheckAll reaches collapsed subnotes', async () => {
    const { pad } = await openTestPad(LINES);

    pad.actions.uncheckAll();

    expect(pad.getState().tree).toMatchObject({ checkboxCount: 5, checkedCount: 0 });
});

test('deleteCheckedLines skips a checked line with a subnote that is not checked', async () => {
    const { pad } = await openTestPad(LINES);

    pad.actions.deleteCheckedLines();

    expect(listOutline(pad)).toEqual(['[x] Shop', '  Ask for a bag', '[ ] Bins']);
});

test.each(['uncheckAll', 'deleteCheckedLines'])('%s is one undo step', async (actionName) => {
    const { pad, notebook } = await openTestPad(LINES);
    const expectedLines = notebook.getContent().lines;
    pad.actions[actionName]();

    pad.actions.undoEdit();

    expect(notebook.getContent().lines).toEqual(expectedLines);
});

test.each(['uncheckAll', 'deleteCheckedLines'])(
    '%s without a checked line adds no history entry',
    async (actionName) => {
        const { pad } = await openTestPad(['Bins']);

        pad.actions[actionName]();

        expect(pad.getState().history.undo).toEqual([]);
    },
);
