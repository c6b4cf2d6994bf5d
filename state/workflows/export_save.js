import { encodeSaveFile, getSaveFileName } from '../../formats/save_file';

/**
 * The content comes from memory and a failed flush is no obstacle, so an export also rescues
 * changes that a full disk has refused.
 */
async function createSaveFile(notebook, password) {
    await notebook.loadAllPads();
    await notebook.writeQueue.flush();
    const { clock, crypto } = notebook.services;
    const createdAt = clock.getTime();
    const text = await encodeSaveFile(
        { content: notebook.getContent(), password, createdAt },
        crypto,
    );
    return { fileName: getSaveFileName(createdAt), text, createdAt };
}

/** `password` is null for an unprotected file. Resolves with false if the user cancels. */
export async function exportToFile(notebook, password) {
    const { fileName, text, createdAt } = await createSaveFile(notebook, password);
    const isSaved = await notebook.services.sharing.saveFile(fileName, text);
    if (isSaved) notebook.settings.updateSettings({ lastExportAt: createdAt });
    return isSaved;
}

/** The share sheet does not report a cancellation, so this leaves `lastExportAt` unchanged. */
export async function exportToShareSheet(notebook, password) {
    const { fileName, text } = await createSaveFile(notebook, password);
    await notebook.services.sharing.shareFile(fileName, text);
}
