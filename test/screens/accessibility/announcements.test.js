import { AccessibilityInfo } from 'react-native';

import {
    createControlledDevice,
    failSqlCalls,
    pickFile,
    simulateFullDisk,
} from '../support/device_actions';
import { launchApp } from '../support/launch_app';
import {
    launchOnScreen,
    openBackup,
    submitImportPassword,
    typeQuery,
} from '../support/screen_actions';
import { fillField, pressButton, writeLine } from '../support/user_actions';

const PADS = [{ lines: ['Buy milk', 'Oat milk'] }];

function listAnnouncements() {
    return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test.each([
    ['milk', '2 matches'],
    ['oat', '1 match'],
    ['zebra', 'No matches'],
])('the query "%s" announces "%s"', async (query, expected) => {
    await launchOnScreen('Search', { pads: PADS });

    await typeQuery(query);

    expect(listAnnouncements()).toEqual([expected]);
});

test('an undo is announced', async () => {
    await launchApp();
    await writeLine('Buy milk');

    await pressButton('Undo');

    expect(listAnnouncements()).toEqual(['Undone']);
});

test('the error of a field is announced', async () => {
    await launchOnScreen('Pad settings');

    await fillField('Pad name', '');

    expect(listAnnouncements()).toEqual(['Enter a name']);
});

test('each wrong password is announced', async () => {
    const device = await launchOnScreen('Export/Import', { device: createControlledDevice() });
    await pickFile(device, 'Choose a file', 'protected.padsave');

    await submitImportPassword('first guess');
    await submitImportPassword('second guess');

    expect(listAnnouncements()).toEqual(['Password incorrect', 'Password incorrect']);
});

test('each refused export is announced', async () => {
    await launchOnScreen('Export/Import');

    await pressButton('Save file');
    await pressButton('Share');

    expect(listAnnouncements()).toEqual(['Use at least 6 characters', 'Use at least 6 characters']);
});

test('a failed write is announced once', async () => {
    const device = await launchApp({ device: createControlledDevice() });
    simulateFullDisk(device);

    await writeLine('Buy milk');

    expect(listAnnouncements()).toEqual(['Storage full, change not saved']);
});

test('a backup that does not open is announced', async () => {
    const device = await launchOnScreen('Backups', {
        device: createControlledDevice(),
        pads: PADS,
    });
    failSqlCalls(device, /FROM lines/);

    await openBackup('Daily backup');

    expect(listAnnouncements()).toEqual(['Cannot open this backup']);
});

test('a change of the text size is announced', async () => {
    await launchOnScreen('App settings');
    await pressButton('Text size');

    await pressButton('Larger');

    expect(listAnnouncements()).toEqual(['Large']);
});
