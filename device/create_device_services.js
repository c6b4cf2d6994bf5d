import { MenuView } from '@react-native-menu/menu';

import { authentication } from './authentication';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { documentPicker } from './document_picker';
import { fileSystem } from './file_system';
import { haptics } from './haptics';
import { keystore } from './keystore';
import { screenPrivacy } from './screen_privacy';
import { sharing } from './sharing';
import { createShortcuts } from './shortcuts';
import { sqlDriver } from './sql_driver';
import { createSystemUi } from './system_ui';

/**
 * Call once, before the first render: it also stops the splash screen from hiding by itself.
 *
 * @returns {import('../state/services_context').Services}
 */
export function createDeviceServices() {
    return {
        sqlDriver,
        keystore,
        fileSystem,
        crypto,
        clock: { getTime: () => Date.now() },
        haptics,
        sharing,
        documentPicker,
        clipboard,
        authentication,
        screenPrivacy,
        shortcuts: createShortcuts(),
        systemUi: createSystemUi(),
        MenuView,
    };
}
