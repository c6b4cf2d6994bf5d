import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { launchWithAppLock, lockApp, SECRET_TEXT, unlockApp } from '../support/app_lock_actions';
import { createControlledDevice, selectShortcut, suspendSqlCalls } from '../support/device_actions';
import { launchApp, restartApp, setAppState } from '../support/launch_app';
import { launchOnScreen, openBackup } from '../support/screen_actions';
import { getActivePadName, listAlerts, listLineTexts } from '../support/screen_queries';
import { fillField, longPressLine, pressButton, pressControl } from '../support/user_actions';

const PADS = [{ lines: ['Call the dentist'] }, { lines: ['A quiet garden'] }];

function listShortcutTitles(device) {
    return device.shortcutItems.map((item) => item.title);
}

function expectNewLineInPad(padName) {
    expect(getActivePadName()).toBe(padName);
    expect(screen.getByLabelText('Line text')).toHaveDisplayValue('');
}

describe('the titles', () => {
    test('follow a renamed pad', async () => {
        const device = await launchOnScreen('Pad settings');
        await fillField('Pad name', 'Work');

        await pressButton('Save');

        expect(listShortcutTitles(device)).toEqual([
            'Add to Work',
            'Add to Notes',
            'Add to Reminder',
        ]);
    });

    test('have numbers instead of names once the app lock is on', async () => {
        const device = await launchOnScreen('App settings');

        await pressControl('switch', 'App lock');

        expect(listShortcutTitles(device)).toEqual([
            'Add to pad 1',
            'Add to pad 2',
            'Add to pad 3',
        ]);
    });
});

test('a cold start opens the pad with a new line after its stored lines', async () => {
    const device = Object.assign(createControlledDevice(), { launchShortcutPadId: 2 });
    await launchApp({ device, pads: PADS });

    await fillField('Line text', 'A new thought');
    await pressButton('Done');

    expect(listLineTexts()).toEqual(['A quiet garden', 'A new thought']);
});

test('a warm start opens the pad with a new line focused', async () => {
    const device = await launchApp({ pads: PADS });
    await setAppState('background');
    TextInput.prototype.focus.mockClear();

    await selectShortcut(device, 'Add to Notes');
    await setAppState('active');

    expectNewLineInPad('Notes');
    expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test('a read-only pad just opens', async () => {
    const device = await launchApp({ pads: [{}, { ...PADS[1], readOnly: true }] });

    await selectShortcut(device, 'Add to Notes');

    expect(listLineTexts()).toEqual(['A quiet garden']);
    expect(screen.queryByLabelText('Line text')).toBeNull();
});

test('another screen and its dialog are closed', async () => {
    const device = await launchOnScreen('Backups', { pads: PADS });
    await openBackup('Daily backup');
    await pressButton('Restore this backup');

    await selectShortcut(device, 'Add to Notes');

    expectNewLineInPad('Notes');
});

test('an open line menu is closed', async () => {
    const device = await launchApp({ pads: PADS });
    await longPressLine('Call the dentist');

    await selectShortcut(device, 'Add to Notes');

    expectNewLineInPad('Notes');
});

test('a restore in progress completes', async () => {
    const device = await launchOnScreen('Backups', {
        device: createControlledDevice(),
        pads: PADS,
    });
    await openBackup('Daily backup');
    await pressButton('Restore this backup');
    const resumeSqlCalls = suspendSqlCalls(device);
    await pressButton('Restore');

    await selectShortcut(device, 'Add to Notes');
    await resumeSqlCalls();

    expect(getActivePadName()).toBe('Notes');
    expect(listAlerts()).toEqual(['Backup restored']);
});

test('unsaved pad settings are discarded only after a question', async () => {
    const device = await launchOnScreen('Pad settings');
    await fillField('Pad name', 'Work');
    await selectShortcut(device, 'Add to Notes');

    await pressButton('Discard');

    expectNewLineInPad('Notes');
});

describe('with the app lock on', () => {
    test('a cold start opens the new line after the unlock', async () => {
        const device = await launchWithAppLock({
            launchShortcutPadId: 3,
            authenticationResult: 'failed',
        });

        await unlockApp(device);

        expectNewLineInPad('Reminder');
    });

    test('a warm start opens the new line after the unlock', async () => {
        const device = await launchWithAppLock();
        await setAppState('background');
        await selectShortcut(device, 'Add to pad 3');
        await lockApp(device);

        await unlockApp(device);

        expectNewLineInPad('Reminder');
    });

    test('no line is added without an unlock', async () => {
        const device = await launchWithAppLock();
        await lockApp(device);

        await selectShortcut(device, 'Add to pad 1');

        device.authenticationResult = 'passed';
        await restartApp(device);
        expect(listLineTexts()).toEqual([SECRET_TEXT]);
    });
});
