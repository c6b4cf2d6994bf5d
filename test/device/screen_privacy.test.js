import { Platform } from 'react-native';

import { screenPrivacy } from '../../device/screen_privacy';

const mockWindow = { isSecure: false, blurIntensity: null };

// Only the native module is mocked, because the library's JavaScript keeps state of its own.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
    preventScreenCapture: async () => (mockWindow.isSecure = true),
    allowScreenCapture: async () => (mockWindow.isSecure = false),
    enableAppSwitcherProtection: async (intensity) => (mockWindow.blurIntensity = intensity),
    disableAppSwitcherProtection: async () => (mockWindow.blurIntensity = null),
}));

test('enabling blurs the snapshot on iOS and sets FLAG_SECURE on Android', async () => {
    await screenPrivacy.setEnabled(true);

    expect(mockWindow).toEqual(
        Platform.select({
            ios: { isSecure: false, blurIntensity: 1 },
            android: { isSecure: true, blurIntensity: null },
        }),
    );
});

test('disabling removes the protection', async () => {
    await screenPrivacy.setEnabled(true);

    await screenPrivacy.setEnabled(false);

    expect(mockWindow).toEqual({ isSecure: false, blurIntensity: null });
});

test('the later of two overlapping calls takes effect', async () => {
    await Promise.all([screenPrivacy.setEnabled(true), screenPrivacy.setEnabled(false)]);

    expect(mockWindow).toEqual({ isSecure: false, blurIntensity: null });
});

if (Platform.OS === 'android') {
    test('enabling again protects the window of a recreated activity', async () => {
        await screenPrivacy.setEnabled(true);
        mockWindow.isSecure = false;

        await screenPrivacy.setEnabled(true);

        expect(mockWindow.isSecure).toBe(true);
    });
}
