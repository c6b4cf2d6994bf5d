import * as SecureStore from 'expo-secure-store';

const ITEM_NAME = 'tercet.database_key';

// The default accessibility lets iOS migrate the item to another phone. `requireAuthentication`
// stays off, because a change of enrolled biometrics would then destroy the key.
const ITEM_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore = {
    readKey: () => SecureStore.getItemAsync(ITEM_NAME, ITEM_OPTIONS),
    writeKey: (hexKey) => SecureStore.setItemAsync(ITEM_NAME, hexKey, ITEM_OPTIONS),
};
