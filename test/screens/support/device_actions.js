import { pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { act } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { resolveDevicePath } from '../../support/device_files';
import { readSampleText } from '../../support/picked_files';
import { interceptSqlCalls } from '../../support/sql_interceptor';
import { createTemporaryDevice } from '../../support/temporary_device';
import { setAppState, settleApp } from './launch_app';
import { pressButton } from './user_actions';

/**
 * A device that derives keys synchronously, so that they settle under fake timers, and that awaits
 * its `onSqlCall(sql)` field before each SQL call.
 */
export function createControlledDevice() {
    const device = createTemporaryDevice();
    device.services.crypto.loadPbkdf2 = () => computePbkdf2;
    interceptSqlCalls(device, ({ sql }) => device.onSqlCall?.(sql));
    return device;
}

async function computePbkdf2({ password, salt, iterations, keyLength }) {
    return new Uint8Array(pbkdf2Sync(password, salt, iterations, keyLength, 'sha256'));
}

export function failSqlCalls(device, sqlPattern, message = 'disk I/O error') {
    device.onSqlCall = (sql) => {
        if (sqlPattern.test(sql)) throw new Error(message);
    };
}

export function simulateFullDisk(device) {
    failSqlCalls(device, /^COMMIT$/, 'database or disk is full');
}

export function clearSqlFailure(device) {
    device.onSqlCall = null;
}

/** `resolve(value)` resolves `promise`, then settles the app. */
export function createDeferred() {
    let resolvePromise;
    const promise = new Promise((resolve) => {
        resolvePromise = resolve;
    });
    async function resolve(value) {
        await act(async () => resolvePromise(value));
        await settleApp();
    }
    return { promise, resolve };
}

/** Returns the function that resumes the calls. */
export function suspendSqlCalls(device) {
    const { promise, resolve } = createDeferred();
    device.onSqlCall = () => promise;
    return resolve;
}

/** Presses a button that opens the document picker. `data` defaults to the sample `fileName`. */
export function pickFile(device, buttonName, fileName, data = readSampleText(fileName)) {
    device.fileToPick = { name: fileName, bytes: Buffer.from(data) };
    return pressButton(buttonName);
}

/** The absolute paths of the `.db` files in `directory` and below it. */
export function listDatabasePaths(device, directory) {
    const absoluteDirectory = resolveDevicePath(device, directory);
    return fs
        .readdirSync(absoluteDirectory, { recursive: true })
        .filter((filePath) => filePath.endsWith('.db'))
        .map((filePath) => path.join(absoluteDirectory, filePath));
}

/** Call it before the launch. Jest's own window has a `fontScale` of 2. */
export function setWindowMetrics({ width = 390, height = 844, fontScale = 1 } = {}) {
    const metrics = { width, height, fontScale, scale: 2 };
    Dimensions.set({ window: metrics, screen: metrics });
}

export async function resumeAppAfter(device, backgroundDurationMs) {
    await setAppState('background');
    device.time += backgroundDurationMs;
    await setAppState('active');
}

export async function selectShortcut(device, title) {
    const { padId } = device.shortcutItems.find((item) => item.title === title);
    await act(async () => device.shortcutListener(padId));
    await settleApp();
}

/**
 * Gives both presets the `BackHandler` of Android, which calls the newest handler first.
 * Call it before the launch. Returns the function that presses Back.
 */
export function mockBackButton() {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'exitApp').mockReset().mockReturnValue(undefined);
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
        handlers.add(handler);
        return { remove: () => handlers.delete(handler) };
    });

    return async function pressBack() {
        await act(async () => {
            const isHandled = [...handlers].reverse().some((handler) => handler());
            if (!isHandled) BackHandler.exitApp();
        });
        await settleApp();
    };
}
