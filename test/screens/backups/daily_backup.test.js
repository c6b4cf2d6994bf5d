import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS } from '../../support/test_device';
import {
    clearSqlFailure,
    createControlledDevice,
    createDeferred,
    resumeAppAfter,
    simulateFullDisk,
} from '../support/device_actions';
import { launchOnScreen, restoreBackup } from '../support/screen_actions';
import { listBackupLabels, listBackupNames, queryHeading } from '../support/screen_queries';
import { pressButton } from '../support/user_actions';

function launchOnBackups() {
    const pads = [{ lines: ['Call the dentist'] }];
    return launchOnScreen('Backups', { device: createControlledDevice(), pads });
}

async function failDailyBackupAfter(dayCount) {
    const device = await launchOnBackups();
    simulateFullDisk(device);
    await resumeAppAfter(device, dayCount * DAY_MS);
    return device;
}

test('empty pads get no backup, and the screen says when the first one comes', async () => {
    await launchOnScreen('Backups');

    expect(listBackupNames()).toEqual([]);
    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
    expect(queryHeading('Backups will be listed here')).toBeOnTheScreen();
});

test('the screen shows a loading state while the first run is in progress', async () => {
    const device = createControlledDevice();
    const attachment = createDeferred();
    device.onSqlCall = (sql) => sql.startsWith('ATTACH') && attachment.promise;

    await launchOnScreen('Backups', { device, pads: [{ lines: ['Call the dentist'] }] });

    expect(screen.getByLabelText('Loading backups')).toBeOnTheScreen();
    await attachment.resolve();
});

test('a resume on the same day makes no backup', async () => {
    const device = await launchOnBackups();

    await resumeAppAfter(device, DAY_MS / 2);

    expect(listBackupNames()).toEqual(['Daily backup']);
});

test('a resume at 00:30 local time makes the backup of the new day', async () => {
    const device = await launchOnBackups();

    await resumeAppAfter(device, new Date(2027, 0, 10, 0, 30) - device.time);

    expect(screen.getByText('Backed up today at 0:30')).toBeOnTheScreen();
    expect(listBackupLabels()).toEqual([
        'Daily backup, Today, 0:30 · 1 line',
        'Daily backup, Yesterday, 8:12 · 1 line',
    ]);
});

test('a failed run is shown with its cause', async () => {
    await failDailyBackupAfter(1);

    expect(screen.getByText('Today’s backup failed')).toBeOnTheScreen();
    expect(screen.getByText(/^Storage full\. Free some space/)).toBeOnTheScreen();
});

test('a failed run prunes nothing', async () => {
    await failDailyBackupAfter(40);

    expect(listBackupLabels()).toEqual(['Daily backup, 9 Jan, 8:12 · 1 line']);
});

test('"Try again" completes a failed run', async () => {
    const device = await failDailyBackupAfter(1);
    clearSqlFailure(device);

    await pressButton('Try again');

    expect(screen.getByText('Backed up today at 8:12')).toBeOnTheScreen();
    expect(listBackupNames()).toHaveLength(2);
});

test('a second failure of "Try again" is announced', async () => {
    await failDailyBackupAfter(1);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Try again');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Today’s backup failed',
    );
});

test('an expired "Before restore" backup is pruned', async () => {
    const device = await launchOnBackups();
    await restoreBackup('Daily backup');

    await resumeAppAfter(device, 31 * DAY_MS);

    expect(listBackupLabels()).toEqual(['Daily backup, Today, 8:12 · 1 line']);
});
