import * as SecureStore from 'expo-secure-store';

import { keystore } from '../../device/keystore';

jest.mock('expo-secure-store', () => ({
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}));

const HEX_KEY = 'ab'.repeat(32);

beforeEach(() => {
    const valuesByName = new Map();
    SecureStore.setItemAsync.mockImplementation(async (name, value) => {
        valuesByName.set(name, value);
    });
    SecureStore.getItemAsync.mockImplementation(async (name) => valuesByName.get(name) ?? null);
});

test('writeKey binds the key to this device, without authentication', async () => {
    await keystore.writeKey(HEX_KEY);

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tercet.database_key', HEX_KEY, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
});

test('readKey resolves with the written key', async () => {
    await keystore.writeKey(HEX_KEY);

    expect(await keystore.readKey()).toBe(HEX_KEY);
});

test('readKey resolves with null when there is no key', async () => {
    expect(await keystore.readKey()).toBeNull();
});

test('readKey rejects when the keystore is unavailable', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

    await expect(keystore.readKey()).rejects.toThrow('not allowed');
});
