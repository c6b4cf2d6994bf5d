import { createNodeCrypto } from './node_crypto';
import { createNodeFileSystem } from './node_file_system';
import { createNodeSqlDriver } from './node_sql_driver';

export const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * A simulated phone. Its `services` use real SQLCipher, files and crypto. The others are fakes
 * that read and write the fields of the returned object. It does not depend on Jest.
 */
export function createTestDevice(documentDirectory) {
    const device = {
        documentDirectory,
        key: null,
        /** The clock stands still until a test changes this. */
        time: new Date(2027, 0, 9, 8, 12).getTime(),
        hapticImpacts: [],
        clipboardText: null,
        /** `{name, bytes}` that the picker returns, or null to cancel it. */
        fileToPick: null,
        pickerCopyCount: 0,
        shouldCancelSave: false,
        savedFiles: [],
        sharedFiles: [],
        sharedTexts: [],
        temporaryFileCount: 0,
        authenticationResult: 'passed',
        authenticationPrompts: [],
        isScreenPrivacyEnabled: false,
        shortcutItems: [],
        shortcutListener: null,
        launchShortcutPadId: null,
        isSplashScreenVisible: true,
        appearance: null,
    };

    device.services = {
        sqlDriver: createNodeSqlDriver(documentDirectory),
        fileSystem: createNodeFileSystem(documentDirectory),
        crypto: createNodeCrypto(),
        clock: { getTime: () => device.time },
        keystore: {
            readKey: async () => device.key,
            writeKey: async (key) => Object.assign(device, { key }),
        },
        haptics: { playImpact: async (strength) => device.hapticImpacts.push(strength) },
        clipboard: { writeText: async (clipboardText) => Object.assign(device, { clipboardText }) },
        sharing: createFakeSharing(device),
        documentPicker: createFakeDocumentPicker(device),
        authentication: createFakeAuthentication(device),
        screenPrivacy: {
            setEnabled: async (isScreenPrivacyEnabled) =>
                Object.assign(device, { isScreenPrivacyEnabled }),
        },
        shortcuts: createFakeShortcuts(device),
        systemUi: {
            hideSplashScreen: () => Object.assign(device, { isSplashScreenVisible: false }),
            setAppearance: (appearance) => Object.assign(device, { appearance }),
        },
    };
    return device;
}

function createFakeSharing(device) {
    return {
        async saveFile(fileName, text) {
            if (!device.shouldCancelSave) device.savedFiles.push({ fileName, text });
            return !device.shouldCancelSave;
        },
        async shareFile(fileName, text) {
            device.sharedFiles.push({ fileName, text });
            device.temporaryFileCount = 1;
        },
        async shareText(text) {
            device.sharedTexts.push(text);
        },
        async deleteTemporaryFiles() {
            device.temporaryFileCount = 0;
        },
    };
}

function createFakeDocumentPicker(device) {
    return {
        async pickFile() {
            if (!device.fileToPick) return null;
            const { name, bytes } = device.fileToPick;
            device.pickerCopyCount += 1;
            return {
                name,
                size: bytes.length,
                readBytes: async () => new Uint8Array(bytes),
                async deleteCopy() {
                    device.pickerCopyCount -= 1;
                },
            };
        },
    };
}

function createFakeAuthentication(device) {
    return {
        async authenticate(prompt) {
            device.authenticationPrompts.push(prompt);
            return device.authenticationResult;
        },
    };
}

function createFakeShortcuts(device) {
    return {
        async setItems(items) {
            device.shortcutItems = items;
        },
        subscribe(listener) {
            device.shortcutListener = listener;
            if (device.launchShortcutPadId) listener(device.launchShortcutPadId);
            device.launchShortcutPadId = null;
            return () => Object.assign(device, { shortcutListener: null });
        },
    };
}
