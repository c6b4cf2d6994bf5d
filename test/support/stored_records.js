import { PAD_IDS } from '../../model/pads';
import { openNoteStore } from '../../storage/open_note_store';

/** Reads every committed record on a connection of its own. Each backup has its `content`. */
export async function readStoredRecords(device) {
    const noteStore = await openNoteStore(device.services);
    try {
        const backups = [];
        for (const backup of await noteStore.backups.listBackups()) {
            backups.push({ ...backup, content: await noteStore.backups.readContent(backup) });
        }
        return {
            settings: await noteStore.readSettings(),
            pads: await noteStore.readPads(),
            lines: (await Promise.all(PAD_IDS.map(noteStore.readLines))).flat(),
            history: (await Promise.all(PAD_IDS.map(noteStore.readHistory))).flat(),
            backups,
        };
    } finally {
        await noteStore.close();
    }
}

export async function readStoredTexts(device) {
    const { lines } = await readStoredRecords(device);
    return lines.map((line) => line.text);
}
