import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createControlledDevice } from '../support/device_actions';
import { launchApp, restartApp } from '../support/launch_app';
import { launchOnScreen } from '../support/screen_actions';
import { listAlerts } from '../support/screen_queries';
import { pressControl } from '../support/user_actions';

const SWITCH_NAME = 'Hide in app switcher';

test('screen privacy is on after a fresh install', async () => {
    const device = await launchApp();

    expect(device.isScreenPrivacyEnabled).toBe(true);
});

test('the switch turns it off at once', async () => {
    const device = await launchOnScreen('App settings');

    await pressControl('switch', SWITCH_NAME);

    expect(device.isScreenPrivacyEnabled).toBe(false);
});

test('it stays off after a restart', async () => {
    const device = await launchOnScreen('App settings');
    await pressControl('switch', SWITCH_NAME);

    await restartApp(device);

    expect(device.isScreenPrivacyEnabled).toBe(false);
});

test('only Android says that it also blocks screenshots', async () => {
    await launchOnScreen('App settings');

    const hasNotice = screen.queryByText('Also blocks screenshots') !== null;

    expect(hasNotice).toBe(Platform.OS === 'android');
});

test('a failure to apply it is shown', async () => {
    const device = createControlledDevice();
    jest.spyOn(device.services.screenPrivacy, 'setEnabled').mockRejectedValue(new Error('Denied'));

    await launchApp({ device });

    expect(listAlerts()).toEqual(['Could not apply “Hide in app switcher”']);
});
