import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createDeviceServices } from '../../device/create_device_services';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native-quick-crypto', () => {
    throw new Error('react-native-quick-crypto was loaded before loadPbkdf2');
});

beforeEach(() => jest.clearAllMocks());

test('creating the services does not load quick-crypto', () => {
    expect(createDeviceServices).not.toThrow();
});

test('creating the services keeps the splash screen visible', () => {
    createDeviceServices();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hideSplashScreen hides the splash screen', () => {
    createDeviceServices().systemUi.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalled();
});

test('setAppearance colours the root view', () => {
    createDeviceServices().systemUi.setAppearance({ backgroundColor: '#0A0A0A', isDark: true });

    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0A0A0A');
});

test.each([
    [true, 'dark'],
    [false, 'light'],
])('setAppearance with isDark=%s sets the %s colour scheme', (isDark, expectedScheme) => {
    jest.spyOn(Appearance, 'setColorScheme');

    createDeviceServices().systemUi.setAppearance({ backgroundColor: '#808080', isDark });

    expect(Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test.each([
    ['light', ImpactFeedbackStyle.Light],
    ['medium', ImpactFeedbackStyle.Medium],
])('playImpact plays a %s impact', async (strength, expectedStyle) => {
    await createDeviceServices().haptics.playImpact(strength);

    expect(impactAsync).toHaveBeenCalledWith(expectedStyle);
});

test('writeText copies the text to the clipboard', async () => {
    await createDeviceServices().clipboard.writeText('Milk');

    expect(setStringAsync).toHaveBeenCalledWith('Milk');
});
