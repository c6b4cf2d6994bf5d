import {
    findSubtreeEnd,
    hasSubnotes,
    LINE_EDITS,
    listVisibleIndexes,
    PAD_EDITS,
    patchLine,
    splitText,
} from './reference_edits';

const MAX_UNDO_COUNT = 100;
const TYPING_TIMEOUT_MS = 800;

/** Each stack holds complete copies of `lines`. */
export function createReferencePad({ lines = [], readOnly = false } = {}) {
    return { lines, readOnly, undoStack: [], redoStack: [] };
}

function commitEdit(pad, lines) {
    if (pad.readOnly || lines === null) return;
    pad.undoStack = [...pad.undoStack, pad.lines].slice(-MAX_UNDO_COUNT);
    pad.redoStack = [];
    pad.lines = lines;
}

function popHistory(pad, sourceStack, targetStack) {
    if (pad.readOnly || sourceStack.length === 0) return;
    targetStack.push(pad.lines);
    pad.lines = sourceStack.pop();
}

const PAD_ACTIONS = {
    undoEdit: (pad) => popHistory(pad, pad.undoStack, pad.redoStack),
    redoEdit: (pad) => popHistory(pad, pad.redoStack, pad.undoStack),
    enableReadOnly: (pad) => Object.assign(pad, { readOnly: true }),
    disableReadOnly: (pad) => Object.assign(pad, { readOnly: false }),
    setAllCollapsed(pad, { isEnabled }) {
        pad.lines = pad.lines.map((line, index) =>
            hasSubnotes(pad.lines, index) ? { ...line, collapsed: isEnabled } : line,
        );
    },
};

const LINE_ACTIONS = {
    toggleCollapsed({ pad, index }) {
        pad.lines = patchLine(pad.lines, index, { collapsed: !pad.lines[index].collapsed });
    },
    typeWords({ pad, index }, { offset, words, pauseMs }) {
        const [prefix, suffix] = splitText(pad.lines[index].text, offset);
        const groups = pauseMs < TYPING_TIMEOUT_MS ? [words.join('')] : words;
        let typedText = '';
        for (const group of groups) {
            typedText += group;
            commitEdit(pad, patchLine(pad.lines, index, { text: prefix + typedText + suffix }));
        }
    },
    moveLineToPad({ pad, index, nextPad }) {
        if (pad.readOnly || nextPad.readOnly) return;
        const movedLines = pad.lines.slice(index, findSubtreeEnd(pad.lines, index));
        commitEdit(pad, LINE_EDITS.deleteLine(pad.lines, index));
        commitEdit(nextPad, [...nextPad.lines, ...patchLine(movedLines, 0, { isSubnote: false })]);
    },
};

/** Runs a `Command` on the three reference pads. */
export function runReferenceCommand(pads, command) {
    const { type, padId } = command;
    const pad = pads[padId - 1];
    const visibleIndexes = listVisibleIndexes(pad.lines);
    const index = visibleIndexes[command.index % visibleIndexes.length];

    if (type in PAD_ACTIONS) PAD_ACTIONS[type](pad, command);
    else if (type in PAD_EDITS) commitEdit(pad, PAD_EDITS[type](pad.lines, command));
    else if (index === undefined) return;
    else if (type in LINE_EDITS) commitEdit(pad, LINE_EDITS[type](pad.lines, index, command));
    else LINE_ACTIONS[type]({ pad, index, nextPad: pads[padId % 3] }, command);
}

export function describeReferencePad({ lines, readOnly, undoStack, redoStack }) {
    return {
        lines,
        readOnly,
        rowIndexes: listVisibleIndexes(lines),
        checkboxCount: lines.filter((line) => line.hasCheckbox).length,
        checkedCount: lines.filter((line) => line.checked).length,
        lineCount: lines.length,
        undoCount: undoStack.length,
        redoCount: redoStack.length,
    };
}
