import { buildDeleteCheckedLines, buildDeleteLine } from '../model/edits/delete_edits';
import { buildAddLine, buildAddSubnote, buildAppendLines } from '../model/edits/insert_edits';
import {
    buildToggleCheckbox,
    buildToggleChecked,
    buildToggleFlag,
    buildUncheckAll,
} from '../model/edits/marker_edits';
import { buildMoveLine, buildToggleIndent } from '../model/edits/move_edits';
import { listParentLines } from '../model/line_tree';

/** What the buttons, menus and gestures of a pad do. An edit returns whether it was applied. */
export function createPadActions({ padStore, edits, editor }, { haptics, toast }) {
    function finishEdit(result, { playHaptic = haptics.playLight, shouldReveal = false } = {}) {
        if (!result) return false;
        if (shouldReveal && result.affectedLineId) padStore.revealLine(result.affectedLineId);
        editor.followEdit(result);
        playHaptic();
        return true;
    }

    /** The action passes its arguments to `buildOperation`, after the `EditContext`. */
    function createEditAction(buildOperation, options) {
        return (...args) =>
            finishEdit(
                edits.applyEdit((context) => buildOperation(context, ...args)),
                options,
            );
    }

    function startLine(buildOperation) {
        const result = edits.applyEdit(buildOperation);
        if (result) editor.openLine(result.cursor.lineId);
        return result !== null;
    }

    /** Opens the last row if it is empty, so that repeated taps on the page add one line. */
    function continueWriting() {
        const lastLine = padStore.getLine(padStore.getState().tree.rowIds.at(-1));
        if (lastLine?.text === '') editor.openLine(lastLine.id);
        else startLine(buildAddLine);
    }

    function applyHistoryEntry(stack, playHaptic) {
        return finishEdit(edits.applyHistoryEntry(stack), { playHaptic, shouldReveal: true });
    }

    function setCollapsed(lines, collapsed) {
        padStore.setCollapsed(lines, collapsed);
        editor.closeIfHidden();
        haptics.playLight();
    }

    function toggleCollapsed(lineId) {
        const line = padStore.getLine(lineId);
        setCollapsed([line], !line.collapsed);
    }

    function setReadOnly(readOnly) {
        editor.closeEditor();
        toast.dismissAction();
        padStore.updateRecord({ readOnly });
        haptics.playLight();
    }

    function updateAppearance({ name, icon, theme, accentColor, bgColor }) {
        if (!edits.isEditable()) return false;
        padStore.updateRecord({ name, icon, theme, accentColor, bgColor });
        haptics.playLight();
        return true;
    }

    return {
        addLine: () => startLine(buildAddLine),
        addSubnote: (lineId) => startLine((context) => buildAddSubnote(context, lineId)),
        continueWriting,
        appendLines: createEditAction(buildAppendLines),
        toggleCheckbox: createEditAction(buildToggleCheckbox),
        toggleChecked: createEditAction(buildToggleChecked),
        toggleFlag: createEditAction(buildToggleFlag),
        uncheckAll: createEditAction(buildUncheckAll),
        toggleIndent: createEditAction(buildToggleIndent, { shouldReveal: true }),
        moveLine: createEditAction(buildMoveLine, { shouldReveal: true }),
        deleteLine: createEditAction(buildDeleteLine, { playHaptic: haptics.playMedium }),
        deleteCheckedLines: createEditAction(buildDeleteCheckedLines, {
            playHaptic: haptics.playMedium,
        }),
        undoEdit: () => applyHistoryEntry('undo', haptics.playMedium),
        redoEdit: () => applyHistoryEntry('redo', haptics.playLight),
        toggleCollapsed,
        setAllCollapsed: (collapsed) =>
            setCollapsed(listParentLines(padStore.getState().tree), collapsed),
        setReadOnly,
        updateAppearance,
    };
}
