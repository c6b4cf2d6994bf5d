import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteEntry, listEntries, runFileWrite } from './file_operations';

// A save file has no registered MIME type, so a narrower `type` would hide it.
const PICKER_OPTIONS = { type: '*/*', copyToCacheDirectory: true };

export const documentPicker = {
    async pickFile() {
        const result = await runFileWrite(() => getDocumentAsync(PICKER_OPTIONS));
        if (result.canceled) {
            return null;
        }

        const [asset] = result.assets;
        const cachedCopy = new File(asset.uri);
        return {
            name: asset.name,
            // `asset.size` is missing when an Android document provider does not report it.
            size: cachedCopy.size,
            readBytes: () => cachedCopy.bytes(),
            async deleteCopy() {
                deleteEntry(cachedCopy);
                deleteInboxCopies();
            },
        };
    },
};

/** Deletes every copy that the picker has left, for example before a crash. */
export function deletePickerCopies() {
    deleteEntry(new Directory(Paths.cache, 'DocumentPicker'));
    deleteInboxCopies();
}

// iOS copies the picked file to `tmp/<bundle identifier>-Inbox`. expo-document-picker copies it
// from there to the cache, and leaves the first copy behind.
function deleteInboxCopies() {
    if (Platform.OS === 'ios') {
        listEntries(new Directory(Paths.document.parentDirectory, 'tmp'))
            .filter((entry) => entry.name.endsWith('-Inbox'))
            .flatMap(listEntries)
            .forEach(deleteEntry);
    }
}
