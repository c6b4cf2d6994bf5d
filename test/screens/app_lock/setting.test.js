import { isAppLocked } from '../support/app_lock_actions';
import { restartApp } from '../support/launch_app';
import { launchOnScreen } from '../support/screen_actions';
import { getSwitch, listAlerts } from '../support/screen_queries';
import { pressControl } from '../support/user_actions';

async function toggleAppLock({ isAppLockEnabled, result }) {
    const device = await launchOnScreen('App settings', { settings: { isAppLockEnabled } });
    Object.assign(device, { authenticationResult: result, authenticationPrompts: [] });
    await pressControl('switch', 'App lock');
    return device;
}

test.each([
    { isAppLockEnabled: false, result: 'passed', expected: true },
    { isAppLockEnabled: false, result: 'failed', expected: false },
    { isAppLockEnabled: true, result: 'passed', expected: false },
    { isAppLockEnabled: true, result: 'failed', expected: true },
    { isAppLockEnabled: true, result: 'not_enrolled', expected: false },
])(
    'toggling from $isAppLockEnabled with the result $result gives $expected after a restart',
    async ({ expected, ...options }) => {
        const device = await toggleAppLock(options);
        device.authenticationResult = 'failed';

        await restartApp(device);

        expect(isAppLocked()).toBe(expected);
    },
);

test('turning the lock on takes one unlock and stays on the screen', async () => {
    const device = await toggleAppLock({ isAppLockEnabled: false, result: 'passed' });

    expect(device.authenticationPrompts).toEqual(['Turn on app lock']);
    expect(getSwitch('App lock')).toBeChecked();
});

test('a phone without a screen lock cannot turn it on, and is told why', async () => {
    await toggleAppLock({ isAppLockEnabled: false, result: 'not_enrolled' });

    expect(getSwitch('App lock')).not.toBeChecked();
    expect(listAlerts()).toEqual(['Set a screen lock in your phone’s settings first']);
});

test('turning the lock on does not write the key', async () => {
    const device = await launchOnScreen('App settings');
    const writeKey = jest.spyOn(device.services.keystore, 'writeKey');

    await pressControl('switch', 'App lock');

    expect(writeKey).not.toHaveBeenCalled();
});
