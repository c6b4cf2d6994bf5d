import fc from 'fast-check';

import { listLines } from '../../model/line_tree';
import { createCursorSelection } from '../../model/text_change';
import { TYPING_GROUP_TIMEOUT_MS } from '../../state/pad_edits';
import { moveLineToPad } from '../../state/workflows/move_line_to_pad';
import { openTestNotebook, restartTestNotebook } from '../support/test_notebook';
import {
    insertText,
    pressBackspaceAtStart,
    pressEnter,
    settleInput,
} from './support/editor_actions';

const INITIAL_PAD = {
    lines: ['Bins', { text: 'Shop', checked: true, subnotes: ['Milk', 'Rice'] }],
};

function openAtOffset({ pad, lineId }, offset) {
    pad.editor.openLine(lineId);
    settleInput(pad);
    pad.input.handleSelectionChange(
        createCursorSelection(offset % (pad.getLine(lineId).text.length + 1)),
    );
    return pad;
}

const ACTIONS = {
    typeText: (step) => insertText(openAtOffset(step, step.number), 'ab'),
    pasteList: (step) =>
        insertText(
            openAtOffset(step, step.number),
            '- [x] a\n  - b\n'.repeat(1 + (step.number % 25)),
        ),
    splitLine: (step) => pressEnter(openAtOffset(step, step.number)),
    joinLine: (step) => pressBackspaceAtStart(openAtOffset(step, 0)),
    addLine: ({ pad }) => pad.actions.addLine(),
    addSubnote: ({ pad, lineId }) => pad.actions.addSubnote(lineId),
    toggleCheckbox: ({ pad, lineId }) => pad.actions.toggleCheckbox(lineId),
    toggleChecked: ({ pad, lineId }) => pad.actions.toggleChecked(lineId),
    toggleFlag: ({ pad, lineId }) => pad.actions.toggleFlag(lineId),
    toggleIndent: ({ pad, lineId }) => pad.actions.toggleIndent(lineId),
    toggleCollapsed: ({ pad, lineId }) => pad.actions.toggleCollapsed(lineId),
    moveLine: ({ pad, lineId, number }) => pad.actions.moveLine(lineId, number % 2 === 0 ? 1 : -1),
    deleteLine: ({ pad, lineId }) => pad.actions.deleteLine(lineId),
    uncheckAll: ({ pad }) => pad.actions.uncheckAll(),
    deleteCheckedLines: ({ pad }) => pad.actions.deleteCheckedLines(),
    moveToNextPad: ({ notebook, pad, lineId }) =>
        moveLineToPad(notebook, pad, lineId, notebook.pads[pad.id % 3]),
};

const stepsArbitrary = fc.array(
    fc.record({
        actionName: fc.constantFrom(...Object.keys(ACTIONS)),
        padIndex: fc.nat(2),
        rowNumber: fc.nat(1000),
        number: fc.nat(1000),
    }),
    { minLength: 30, maxLength: 90 },
);

/** `collapsed` is view state, which the history does not restore. */
function takeSnapshot(pad) {
    return listLines(pad.getState().tree).map(({ collapsed, ...line }) => line);
}

/** `snapshots[padIndex][n]` is the pad's state with n entries on its undo stack. */
async function runSteps(steps) {
    const { notebook, device } = await openTestNotebook({ pads: [INITIAL_PAD, INITIAL_PAD] });
    const snapshots = notebook.pads.map((pad) => [takeSnapshot(pad)]);
    for (const { actionName, padIndex, rowNumber, number } of steps) {
        device.time += TYPING_GROUP_TIMEOUT_MS;
        const pad = notebook.pads[padIndex];
        const { rowIds } = pad.getState().tree;
        const lineId = rowIds[rowNumber % rowIds.length];
        ACTIONS[lineId ? actionName : 'addLine']({ notebook, pad, lineId, number });
        notebook.pads.forEach((changedPad, index) => {
            snapshots[index][changedPad.getState().history.undo.length] ??=
                takeSnapshot(changedPad);
        });
    }
    return { notebook, device, snapshots };
}

function collectSnapshots(pad, applyHistoryEntry) {
    const snapshots = [takeSnapshot(pad)];
    while (applyHistoryEntry()) snapshots.push(takeSnapshot(pad));
    return snapshots;
}

function assertForRandomSteps(checkProperty) {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
        checkProperty(await runSteps(steps)),
    );
    return fc.assert(property, { seed: 3, numRuns: 20 });
}

test('undo restores each earlier state, also after a restart', () =>
    assertForRandomSteps(async ({ snapshots, ...opened }) => {
        const { notebook } = await restartTestNotebook(opened);

        const undoneSnapshots = notebook.pads.map((pad) =>
            collectSnapshots(pad, pad.actions.undoEdit).reverse(),
        );

        expect(undoneSnapshots).toEqual(snapshots);
    }));

test('redo restores each later state', () =>
    assertForRandomSteps(({ notebook, snapshots }) => {
        notebook.pads.forEach((pad) => collectSnapshots(pad, pad.actions.undoEdit));

        const redoneSnapshots = notebook.pads.map((pad) =>
            collectSnapshots(pad, pad.actions.redoEdit),
        );

        expect(redoneSnapshots).toEqual(snapshots);
    }));

test('a restart shows the same content and the same rows', () =>
    assertForRandomSteps(async (opened) => {
        const describeNotebook = (notebook) => [
            notebook.getContent(),
            notebook.pads.map((pad) => pad.getState().tree.rowIds),
        ];

        const restarted = await restartTestNotebook(opened);

        expect(describeNotebook(restarted.notebook)).toEqual(describeNotebook(opened.notebook));
    }));
