import { createContent } from '../../dev/create_content';
import { openNoteStore } from '../../storage/open_note_store';
import { createUpsert } from '../../storage/records';

/**
 * Writes data to the database of a device on which the app is not running.
 * @param {{pads?: PadOutline[], content?: Content, settings?: object}} data
 */
export async function seedDevice(device, { pads = [], content = createContent(pads), settings }) {
    const noteStore = await openNoteStore(device.services);
    await noteStore.replaceContent(content);
    await noteStore.commitWrites([
        createUpsert('settings', { ...(await noteStore.readSettings()), ...settings }),
    ]);
    await noteStore.close();
}
