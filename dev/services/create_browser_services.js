import BrowserMenuView from '../components/browser_menu_view';
import { createFakeAuthentication } from './authentication';
import { createBrowserClipboard } from './clipboard';
import { getTime } from './clock';
import { createBrowserCrypto } from './crypto';
import { createBrowserDocumentPicker } from './document_picker';
import { createBrowserFileSystem } from './file_system';
import { createRecordingHaptics } from './haptics';
import { createBrowserKeystore } from './keystore';
import { createRecordingScreenPrivacy } from './screen_privacy';
import { createBrowserSharing } from './sharing';
import { createFakeShortcuts } from './shortcuts';
import { createBrowserSqlDriver } from './sql_driver';
import { createBrowserSystemUi } from './system_ui';

/** @returns {Services} */
export function createBrowserServices(callWorker) {
    return {
        sqlDriver: createBrowserSqlDriver(callWorker),
        keystore: createBrowserKeystore(),
        fileSystem: createBrowserFileSystem(callWorker),
        crypto: createBrowserCrypto(),
        clock: { getTime },
        haptics: createRecordingHaptics(),
        sharing: createBrowserSharing(),
        documentPicker: createBrowserDocumentPicker(),
        clipboard: createBrowserClipboard(),
        authentication: createFakeAuthentication(),
        screenPrivacy: createRecordingScreenPrivacy(),
        shortcuts: createFakeShortcuts(),
        systemUi: createBrowserSystemUi(),
        MenuView: BrowserMenuView,
    };
}
