import { formatTextLines } from '../../formats/text_format';
import { listLines } from '../../model/line_tree';
import { convertLinesToDrafts } from '../../model/lines';
import { openNotebook } from '../../state/notebook';
import { openNoteStore } from '../../storage/open_note_store';
import { seedDevice } from './seed_device';
import { createTemporaryDevice } from './temporary_device';

const openNotebooks = new Set();

afterEach(async () => {
    for (const notebook of openNotebooks) await closeTestNotebook(notebook);
});

/** Opens the real stores with all pads loaded. `data` is passed to `seedDevice` first. */
export async function openTestNotebook({ device = createTemporaryDevice(), ...data } = {}) {
    if (Object.keys(data).length > 0) await seedDevice(device, data);
    const notebook = await openNotebook(device.services, await openNoteStore(device.services));
    openNotebooks.add(notebook);
    await notebook.loadAllPads();
    return { device, notebook, pad: notebook.getPad(1) };
}

/** `lines` are the `LineOutline`s of the first pad. */
export function openTestPad(lines, padFields) {
    return openTestNotebook({ pads: [{ lines, ...padFields }] });
}

export async function closeTestNotebook(notebook) {
    openNotebooks.delete(notebook);
    await notebook.close();
}

export async function restartTestNotebook({ device, notebook }) {
    await closeTestNotebook(notebook);
    return openTestNotebook({ device });
}

export function listLineTexts(pad) {
    return listLines(pad.getState().tree).map((line) => line.text);
}

/** Each line with its markers, for example `['[x] ⚑ Shopping', '  Milk']`. */
export function listOutline(pad) {
    return convertLinesToDrafts(listLines(pad.getState().tree)).map((draft) =>
        formatTextLines([draft]).replace(/- ?/, ''),
    );
}

export function findLineId(pad, text) {
    return listLines(pad.getState().tree).find((line) => line.text === text).id;
}
