import { deepStrictEqual } from 'node:assert';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { ErrorCode } from '../../model/errors';
import { listLines } from '../../model/line_tree';
import { replaceContent } from '../../state/workflows/replace_content';
import { createSqlFailure, openHookedNotebook } from '../support/sql_hook';
import { createManualBackup } from '../support/test_launch';
import { restartTestNotebook } from '../support/test_notebook';
import { runPadCommand } from './support/pad_commands';
import { generateCommands } from './support/random_commands';
import {
    createReferencePad,
    describeReferencePad,
    runReferenceCommand,
} from './support/reference_model';
import { IS_STRESS_RUN, listSeeds } from './support/stress';

const COMMANDS_PER_SEED = 500;
const COMMAND_COUNT = IS_STRESS_RUN ? 100_000 : 3000;
const COLLAPSE_TYPES = ['toggleCollapsed', 'setAllCollapsed'];
const STORAGE_COMMAND_WEIGHTS = {
    restartApp: 3,
    createBackup: 1,
    restoreBackup: 1,
    delayWrites: 2,
    failWrites: 2,
    resetWrites: 3,
};

/** Resolves with whether `promise` fulfilled. It may reject only while writes fail. */
async function hasSucceeded({ isFailing }, promise) {
    const [{ status, reason }] = await Promise.allSettled([promise]);
    expect(reason).toEqual(
        isFailing ? expect.objectContaining({ code: ErrorCode.STORAGE_FULL }) : undefined,
    );
    return status === 'fulfilled';
}

function setSqlHook(session, onCall, isFailing = false) {
    session.sqlHook.onCall = onCall;
    session.isFailing = isFailing;
}

const STORAGE_COMMANDS = {
    resetWrites: (session) => setSqlHook(session, null),
    delayWrites: (session) => setSqlHook(session, () => yieldToEventLoop()),
    failWrites: (session, { isEnabled }) =>
        setSqlHook(session, createSqlFailure(isEnabled ? /^COMMIT/ : /^INSERT/), true),
    async restartApp(session) {
        setSqlHook(session, null);
        Object.assign(session, await restartTestNotebook(session));
    },
    async createBackup(session) {
        const creation = createManualBackup(session.notebook);
        if (!(await hasSucceeded(session, creation))) return;
        session.backups.push({
            backup: await creation,
            pads: session.pads.map(createReferencePad),
        });
    },
    async restoreBackup(session, { index }) {
        const { notebook, backups } = session;
        if (backups.length === 0) return;
        const { backup, pads } = backups[index % backups.length];
        const content = await notebook.backups.readContent(backup);
        const replacement = replaceContent(notebook, content, { shouldOverrideReadOnly: true });
        if (!(await hasSucceeded(session, replacement))) return;
        session.pads = pads.map(createReferencePad);
    },
};

function describePad(pad) {
    const { tree, history, record } = pad.getState();
    const lines = listLines(tree);
    return {
        lines: lines.map(({ text, hasCheckbox, checked, flagged, collapsed, parentId }) => {
            return { text, hasCheckbox, checked, flagged, collapsed, isSubnote: parentId !== null };
        }),
        readOnly: record.readOnly,
        rowIndexes: tree.rowIds.map((lineId) => lines.indexOf(pad.getLine(lineId))),
        checkboxCount: tree.checkboxCount,
        checkedCount: tree.checkedCount,
        lineCount: tree.linesById.size,
        undoCount: history.undo.length,
        redoCount: history.redo.length,
    };
}

/** An edit may expand a parent to show its effect. The reference model does not predict that. */
function copyCollapsedFlags({ notebook, pads }) {
    pads.forEach((pad, padIndex) => {
        const actualLines = listLines(notebook.pads[padIndex].getState().tree);
        pad.lines = pad.lines.map((line, index) => ({
            ...line,
            collapsed: actualLines[index]?.collapsed,
        }));
    });
}

async function runCommand(session, command) {
    if (command.type in STORAGE_COMMANDS) return STORAGE_COMMANDS[command.type](session, command);
    runPadCommand(session, command);
    runReferenceCommand(session.pads, command);
    if (!COLLAPSE_TYPES.includes(command.type)) copyCollapsedFlags(session);
    // A delayed commit advances by one SQL call, so it overlaps the following commands.
    await yieldToEventLoop();
}

function assertMatchesReference({ notebook, pads }, location) {
    try {
        deepStrictEqual(notebook.pads.map(describePad), pads.map(describeReferencePad));
    } catch (error) {
        throw new Error(`Mismatch at ${location}: ${error.message}`);
    }
}

test.each(listSeeds(COMMAND_COUNT / COMMANDS_PER_SEED))(
    `the stores match the reference model after each of ${COMMANDS_PER_SEED} commands, seed %i`,
    async (seed) => {
        const commands = generateCommands({
            seed,
            commandCount: COMMANDS_PER_SEED,
            extraWeights: STORAGE_COMMAND_WEIGHTS,
        });
        const session = {
            ...(await openHookedNotebook({})),
            pads: [createReferencePad(), createReferencePad(), createReferencePad()],
            backups: [],
            isFailing: false,
        };

        for (const [commandIndex, command] of [...commands, { type: 'restartApp' }].entries()) {
            await runCommand(session, command);

            assertMatchesReference(session, `commandIndex=${commandIndex}, type=${command.type}`);
        }
    },
);
