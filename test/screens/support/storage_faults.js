import fs from 'node:fs';

import { runWithConnection } from '../../../storage/connection';
import { DATABASE_PATH } from '../../../storage/database_files';
import { resolveDevicePath } from '../../support/device_files';
import { createControlledDevice } from './device_actions';
import { closeApp, launchApp } from './launch_app';

export function failKeystore(device) {
    jest.spyOn(device.services.keystore, 'readKey').mockRejectedValue(new Error('Keystore busy'));
}

export function deleteKey(device) {
    device.key = null;
}

export function replaceKey(device) {
    device.key = 'ab'.repeat(32);
}

export function corruptDatabase(device) {
    fs.writeFileSync(resolveDevicePath(device, DATABASE_PATH), 'x'.repeat(8192));
}

export function deleteDatabase(device) {
    fs.rmSync(resolveDevicePath(device, DATABASE_PATH));
}

export function raiseSchemaVersion({ services, key }) {
    return runWithConnection(services.sqlDriver, DATABASE_PATH, key, (connection) =>
        connection.execute('PRAGMA user_version = 99'),
    );
}

/** Runs the app once, which leaves one line and a daily backup, then again after `injectFault`. */
export async function launchAfterFault(injectFault, settings) {
    const pads = [{ lines: ['Call the dentist'] }];
    const device = await launchApp({ device: createControlledDevice(), pads, settings });
    await closeApp();
    await injectFault(device);
    return launchApp({ device });
}
