import { PRERESTORE_BACKUP } from '../../model/backups';
import { AppError, ErrorCode } from '../../model/errors';
import { filterPadLines } from '../../model/lines';

export function listReadOnlyPads(notebook) {
    return notebook.pads.map((pad) => pad.getState().record).filter((record) => record.readOnly);
}

/**
 * Restores a backup or an imported save. It writes a "Before restore" backup, then replaces all
 * pads and lines and clears the history in one transaction. A failure changes no pad or line.
 *
 * @param {Content} content Its lines are in `sortKey` order.
 */
export async function replaceContent(notebook, content, { shouldOverrideReadOnly = false } = {}) {
    const readOnlyCount = listReadOnlyPads(notebook).length;
    if (readOnlyCount > 0 && !shouldOverrideReadOnly) {
        throw new AppError(
            ErrorCode.PAD_READ_ONLY,
            `Cannot replace: readOnlyCount=${readOnlyCount}`,
        );
    }

    await notebook.loadAllPads();
    // An edit after the backup would be in neither the backup nor the new content.
    notebook.setState({ isReplacingContent: true });
    try {
        await notebook.backups.createBackup(PRERESTORE_BACKUP);
        await notebook.writeQueue.replaceContent(content, () => showContent(notebook, content));
    } finally {
        notebook.setState({ isReplacingContent: false });
    }
    notebook.haptics.playMedium();
}

function showContent(notebook, { pads, lines }) {
    notebook.toast.dismissAction();
    for (const record of pads) {
        const pad = notebook.getPad(record.id);
        pad.editor.resetEditor();
        pad.setContent({ record, lines: filterPadLines(lines, record.id), historyEntries: [] });
    }
}
