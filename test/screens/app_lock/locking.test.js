import { screen } from '@testing-library/react-native';

import {
    isAppLocked,
    launchWithAppLock,
    lockApp,
    SECRET_TEXT,
    suspendNextPrompt,
    unlockApp,
} from '../support/app_lock_actions';
import { resumeAppAfter } from '../support/device_actions';
import { launchApp, setAppState } from '../support/launch_app';
import { listLineTexts } from '../support/screen_queries';
import { pressButton } from '../support/user_actions';

describe('at launch', () => {
    test('nothing is asked while the lock is off', async () => {
        const device = await launchApp();

        await lockApp(device);

        expect(device.authenticationPrompts).toEqual([]);
    });

    test.each(['passed', 'not_enrolled'])('the result %s opens the app', async (result) => {
        const device = await launchWithAppLock({ authenticationResult: result });

        expect(device.authenticationPrompts).toEqual(['Unlock Tercet']);
        expect(listLineTexts()).toEqual([SECRET_TEXT]);
    });

    test('a cancelled prompt renders no note', async () => {
        await launchWithAppLock({ authenticationResult: 'failed' });

        expect(isAppLocked()).toBe(true);
        expect(screen.queryByText(SECRET_TEXT, { includeHiddenElements: true })).toBeNull();
    });

    test('"Unlock" asks again after a cancelled prompt', async () => {
        const device = await launchWithAppLock({ authenticationResult: 'failed' });

        await unlockApp(device);

        expect(listLineTexts()).toEqual([SECRET_TEXT]);
    });

    test('a prompt that throws leaves the app locked', async () => {
        const { services } = await launchWithAppLock({ authenticationResult: 'failed' });
        jest.spyOn(services.authentication, 'authenticate').mockRejectedValue(new Error('Busy'));

        await pressButton('Unlock');

        expect(isAppLocked()).toBe(true);
    });
});

describe('in the background', () => {
    test.each([
        [59_000, false],
        [60_000, true],
        [-1000, true],
    ])('a duration of %i ms gives isLocked=%s', async (durationMs, expected) => {
        const device = await launchWithAppLock();

        await resumeAppAfter(device, durationMs);

        expect(isAppLocked()).toBe(expected);
    });

    test('the notes are hidden without a claim that the app is locked', async () => {
        await launchWithAppLock();

        await setAppState('background');

        expect(screen.queryByText(SECRET_TEXT)).toBeNull();
        expect(isAppLocked()).toBe(false);
    });

    test('a second background event does not restart the timeout', async () => {
        const device = await launchWithAppLock();
        await setAppState('background');
        device.time += 50_000;
        await setAppState('inactive');

        await resumeAppAfter(device, 10_000);

        expect(isAppLocked()).toBe(true);
    });

    test('a short absence does not unlock a locked app', async () => {
        const device = await launchWithAppLock({ authenticationResult: 'failed' });

        await resumeAppAfter(device, 1000);

        expect(isAppLocked()).toBe(true);
    });

    test('time in the inactive state does not count', async () => {
        const device = await launchWithAppLock();
        await setAppState('inactive');
        device.time += 120_000;

        await setAppState('active');

        expect(isAppLocked()).toBe(false);
    });
});

// Android's passcode screen is another activity, so it moves the app to the background.
describe('when the app is in the background during a prompt of 90 seconds', () => {
    let device;
    let endPrompt;

    beforeEach(async () => {
        device = await launchWithAppLock({ authenticationResult: 'failed' });
        endPrompt = suspendNextPrompt(device);
        await pressButton('Unlock');
        await setAppState('background');
        device.time += 90_000;
    });

    test('a success before the resume opens the app', async () => {
        await endPrompt('passed');
        await setAppState('active');

        expect(listLineTexts()).toEqual([SECRET_TEXT]);
    });

    test('a success after the resume opens the app', async () => {
        await setAppState('active');
        await endPrompt('passed');

        expect(listLineTexts()).toEqual([SECRET_TEXT]);
    });

    test('a success 60 seconds before the resume leaves the app locked', async () => {
        await endPrompt('passed');
        device.time += 60_000;

        await setAppState('active');

        expect(isAppLocked()).toBe(true);
    });
});
