import { moveLineToPad } from '../../../state/workflows/move_line_to_pad';

const COMMAND_INTERVAL_MS = 1000;

/** Taps `line` at `offset`, and calls `sendInput` unless the pad refuses to open its editor. */
function editLine({ pad, line }, offset, sendInput) {
    pad.editor.openLine(line.id);
    if (!pad.editor.getState().isOpen) return;
    // The native input first confirms the selection that it was given.
    pad.input.handleSelectionChange(pad.editor.getState().selection);
    const start = offset % (line.text.length + 1);
    pad.input.handleSelectionChange({ start, end: start });
    sendInput(pad.input, line.text.slice(0, start), line.text.slice(start));
}

const PAD_ACTIONS = {
    addLine: (actions) => actions.addLine(),
    appendLines: (actions, { drafts }) => actions.appendLines(drafts),
    uncheckAll: (actions) => actions.uncheckAll(),
    deleteCheckedLines: (actions) => actions.deleteCheckedLines(),
    undoEdit: (actions) => actions.undoEdit(),
    redoEdit: (actions) => actions.redoEdit(),
    setAllCollapsed: (actions, { isEnabled }) => actions.setAllCollapsed(isEnabled),
    enableReadOnly: (actions) => actions.setReadOnly(true),
    disableReadOnly: (actions) => actions.setReadOnly(false),
};

const LINE_ACTIONS = {
    moveLine: ({ pad, line }, { isEnabled }) => pad.actions.moveLine(line.id, isEnabled ? 1 : -1),
    moveLineToPad: ({ notebook, pad, line }) =>
        moveLineToPad(notebook, pad, line.id, notebook.getPad((pad.id % 3) + 1)),
    typeWords: (target, { offset, words, pauseMs }) =>
        editLine(target, offset, (input, prefix, suffix) => {
            for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
                input.handleTextChange(prefix + words.slice(0, wordCount).join('') + suffix);
                target.device.time += pauseMs;
            }
        }),
    pasteLines: (target, { offset, words }) =>
        editLine(target, offset, (input, prefix, suffix) =>
            input.handleTextChange(prefix + words.join('\n') + suffix),
        ),
    pressEnter: (target, { offset }) => editLine(target, offset, (input) => input.handleSubmit()),
    pressBackspace: (target) =>
        editLine(target, 0, (input) => {
            input.handleKeyPress('Backspace');
            // The next key event confirms a Backspace without a timer.
            input.handleKeyPress('Shift');
        }),
};

/** Runs a `Command` on the real stores. A command that needs a line skips an empty pad. */
export function runPadCommand({ device, notebook }, command) {
    const { type, padId, index } = command;
    const pad = notebook.getPad(padId);
    const { rowIds } = pad.getState().tree;
    const line = pad.getLine(rowIds[index % rowIds.length]);
    device.time += COMMAND_INTERVAL_MS;

    if (type in PAD_ACTIONS) PAD_ACTIONS[type](pad.actions, command);
    else if (!line) return;
    else if (type in LINE_ACTIONS) LINE_ACTIONS[type]({ device, notebook, pad, line }, command);
    else pad.actions[type](line.id);
}
