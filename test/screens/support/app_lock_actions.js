import { createControlledDevice, createDeferred, resumeAppAfter } from './device_actions';
import { launchApp } from './launch_app';
import { queryHeading } from './screen_queries';
import { pressButton } from './user_actions';

export const SECRET_TEXT = 'A private thought';

/** `deviceFields` are set before the launch. Each later unlock prompt is cancelled by default. */
export async function launchWithAppLock(deviceFields) {
    const device = await launchApp({
        device: Object.assign(createControlledDevice(), deviceFields),
        pads: [{ lines: [SECRET_TEXT] }],
        settings: { isAppLockEnabled: true },
    });
    device.authenticationResult = 'failed';
    return device;
}

export function lockApp(device) {
    return resumeAppAfter(device, 60_000);
}

export function unlockApp(device) {
    device.authenticationResult = 'passed';
    return pressButton('Unlock');
}

export function isAppLocked() {
    return queryHeading('Tercet is locked') !== null;
}

/** Keeps the next unlock prompt open. Returns the function that ends it with a result. */
export function suspendNextPrompt(device) {
    const { promise, resolve } = createDeferred();
    jest.spyOn(device.services.authentication, 'authenticate').mockReturnValueOnce(promise);
    return resolve;
}
