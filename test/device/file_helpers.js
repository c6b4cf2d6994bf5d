import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const DISK_FULL_MESSAGE = Platform.select({
    ios: 'You can’t save the file “Tercet.padsave” because the volume “User” is out of space.',
    android: 'java.io.IOException: write failed: ENOSPC (No space left on device)',
});

export const IOS_INBOX_URI = 'file:///mock/tmp/app.tercet.notepad-Inbox';

export function throwDiskFullError() {
    throw new Error(DISK_FULL_MESSAGE);
}

/** Writes to the in-memory file system that expo-file-system provides under Jest. */
export function writeTestFile(directory, relativePath, text = 'Milk') {
    const file = new File(directory, relativePath);
    file.create({ intermediates: true });
    file.write(text);
    return file;
}

export function deleteTestFiles() {
    [Paths.document, Paths.cache, new Directory(IOS_INBOX_URI)]
        .filter((directory) => directory.exists)
        .flatMap((directory) => directory.list())
        .forEach((entry) => entry.delete());
}
