import { listLineWithSubnotes } from '../../model/line_tree';
import { convertLinesToDrafts } from '../../model/lines';

/** Cut and paste. Both halves are queued synchronously, so they commit in one transaction. */
export function moveLineToPad(notebook, sourcePad, lineId, targetPad) {
    const drafts = convertLinesToDrafts(listLineWithSubnotes(sourcePad.getState().tree, lineId));
    if (!targetPad.isEditable() || !sourcePad.actions.deleteLine(lineId)) return false;
    targetPad.actions.appendLines(drafts);

    function undoMove() {
        targetPad.actions.undoEdit();
        sourcePad.actions.undoEdit();
    }
    const message = `Moved to ${targetPad.getState().record.name}`;
    notebook.toast.showMessage(message, { label: 'Undo', onPress: undoMove });
    return true;
}
