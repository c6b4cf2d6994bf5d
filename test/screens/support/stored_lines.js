import { createLineTree, listLines } from '../../../model/line_tree';
import { openNoteStore } from '../../../storage/open_note_store';
import { settleApp } from './launch_app';

/** The committed line texts of a pad in reading order, read through a second connection. */
export async function readStoredTexts(device, padId = 1) {
    await settleApp();
    const noteStore = await openNoteStore(device.services);
    const lines = await noteStore.readLines(padId);
    await noteStore.close();
    return listLines(createLineTree(lines)).map((line) => line.text);
}
