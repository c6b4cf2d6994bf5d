import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deletePickerCopies } from './document_picker';
import { deleteEntry, runFileWrite } from './file_operations';

// With any other type, Android appends that type's extension to the file name.
const MIME_TYPE = 'application/octet-stream';

const PICKER_CANCELLED_CODE = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
});

export const sharing = {
    async saveFile(fileName, text) {
        const directory = await pickDirectory();
        if (directory === null) {
            return false;
        }
        await runFileWrite(() => writeNewFile(directory, fileName, text));
        return true;
    },

    // An Android receiver may read the file after the sheet has closed, so the file stays until
    // the next `shareFile` or `deleteTemporaryFiles`.
    async shareFile(fileName, text) {
        const directory = getShareDirectory();
        deleteEntry(directory);
        const file = await runFileWrite(() => {
            directory.create();
            return writeNewFile(directory, fileName, text);
        });
        await shareAsync(file.uri, { mimeType: MIME_TYPE });
    },

    async shareText(text) {
        await Share.share({ message: text });
    },

    async deleteTemporaryFiles() {
        deleteEntry(getShareDirectory());
        deletePickerCopies();
    },
};

function getShareDirectory() {
    return new Directory(Paths.cache, 'outgoing_shares');
}

async function pickDirectory() {
    try {
        return await Directory.pickDirectoryAsync();
    } catch (error) {
        if (error.code === PICKER_CANCELLED_CODE) {
            return null;
        }
        throw error;
    }
}

function writeNewFile(directory, fileName, text) {
    // Android's document providers number a duplicate name themselves. iOS throws instead.
    const unusedName = Platform.OS === 'ios' ? findUnusedName(directory, fileName) : fileName;
    const file = directory.createFile(unusedName, MIME_TYPE);
    try {
        file.write(text);
    } catch (error) {
        // A truncated file would look like a valid export.
        deleteEntry(file);
        throw error;
    }
    return file;
}

function findUnusedName(directory, fileName) {
    const { name: baseName, ext: extension } = Paths.parse(fileName);
    let candidateName = fileName;
    for (let copyNumber = 1; new File(directory, candidateName).exists; copyNumber += 1) {
        candidateName = `${baseName} (${copyNumber})${extension}`;
    }
    return candidateName;
}
