import { decodeSaveContent, readSaveFile } from '../../formats/save_file';
import { readTextFile } from '../../formats/text_file';
import { renumberSortKeys } from '../../model/sort_keys';

/** Resolves with null if the user cancels. The picker's copy is deleted in every case. */
async function pickAndReadFile({ documentPicker }, readFile) {
    const pickedFile = await documentPicker.pickFile();
    if (!pickedFile) return null;
    try {
        return await readFile(pickedFile);
    } finally {
        // A copy that cannot be deleted now is deleted by the next launch.
        await Promise.allSettled([pickedFile.deleteCopy()]);
    }
}

/** @returns {Promise<?{header: object, body: object|string}>} */
export function pickSaveFile(services) {
    return pickAndReadFile(services, (pickedFile) => readSaveFile(pickedFile, services.crypto));
}

/** @returns {Promise<Content>} */
export async function openSaveFile(services, saveFile, password) {
    const { pads, lines } = await decodeSaveContent(saveFile, password, services.crypto);
    return { pads, lines: renumberSortKeys(lines) };
}

/** @returns {Promise<?{fileName: string, drafts: LineDraft[]}>} */
export function pickTextFile(services) {
    return pickAndReadFile(services, async (pickedFile) => ({
        fileName: pickedFile.name,
        drafts: await readTextFile(pickedFile),
    }));
}
