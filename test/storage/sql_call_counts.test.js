import { createContent } from '../../dev/create_content';
import { replaceContent } from '../../state/workflows/replace_content';
import { openHookedNotebook } from '../support/sql_hook';
import { typeInFirstLine } from '../support/storage_edits';
import { createManualBackup } from '../support/test_launch';

const WORKFLOWS = {
    'a backup': ({ notebook }) => createManualBackup(notebook),
    'a restore': async ({ notebook, backup }) =>
        replaceContent(notebook, await notebook.backups.readContent(backup)),
    'an import': ({ notebook, content }) => replaceContent(notebook, content),
    'an import as a backup': ({ notebook, content }) =>
        createManualBackup(notebook, 'Imported', content),
    'a paste': ({ notebook, content }) => {
        typeInFirstLine(notebook.getPad(1), content.lines.map((line) => line.text).join('\n'));
        return notebook.writeQueue.flushOrThrow();
    },
};

async function countSqlCalls(runWorkflow, lineCount) {
    const lines = Array.from({ length: lineCount }, (_, index) => `Line ${index}`);
    const content = createContent([{ lines }]);
    const { notebook, sqlHook } = await openHookedNotebook({ content });
    const backup = await createManualBackup(notebook);
    sqlHook.onCall = jest.fn();
    await runWorkflow({ notebook, backup, content });
    return sqlHook.onCall.mock.calls.length;
}

test.each(Object.entries(WORKFLOWS))(
    '%s makes as many SQL calls for 1,000 lines as for 3',
    async (_, runWorkflow) => {
        const expectedCallCount = await countSqlCalls(runWorkflow, 3);

        const callCount = await countSqlCalls(runWorkflow, 1000);

        expect(callCount).toBeGreaterThan(0);
        expect(callCount).toBe(expectedCallCount);
    },
);
