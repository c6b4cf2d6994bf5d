import { screen } from '@testing-library/react-native';

import { BACKUP_DIRECTORY } from '../../../storage/database_files';
import { DAY_MS } from '../../support/test_device';
import {
    clearSqlFailure,
    createControlledDevice,
    failSqlCalls,
    listDatabasePaths,
    resumeAppAfter,
    simulateFullDisk,
    suspendSqlCalls,
} from '../support/device_actions';
import {
    createManualBackup,
    doubleTapButton,
    launchOnScreen,
    performEscapeGesture,
} from '../support/screen_actions';
import {
    getButton,
    listAlerts,
    listBackupLabels,
    listBackupNames,
} from '../support/screen_queries';
import { fillField, pressButton, pressControl, selectMenuItem } from '../support/user_actions';

let device;

beforeEach(async () => {
    const pads = [{ lines: ['Call the dentist', 'Pay the rent'] }];
    device = await launchOnScreen('Backups', { device: createControlledDevice(), pads });
});

describe('Back up now', () => {
    test('lists the backup first, with its date and line count', async () => {
        await createManualBackup('  Before the trip ');

        expect(listBackupLabels()[0]).toBe('Before the trip, Today, 8:12 · 2 lines');
        expect(listAlerts()).toEqual(['Backup saved']);
    });

    test('stores the selected icon', async () => {
        await pressButton('Back up now');
        await fillField('Backup name', 'Monday');

        await pressControl('radio', 'Heart');
        await pressButton('Back up');

        await selectMenuItem('Actions for Monday', 'Rename');
        expect(screen.getByRole('radio', { name: 'Heart' })).toBeChecked();
    });

    test.each([
        ['', 'Enter a name'],
        ['x'.repeat(41), 'Use 40 characters or fewer'],
    ])('refuses the name "%s"', async (name, expectedError) => {
        await createManualBackup(name);

        expect(listAlerts()).toEqual([expectedError]);
    });

    test('makes one backup on a double tap', async () => {
        await pressButton('Back up now');
        await fillField('Backup name', 'Monday');

        await doubleTapButton('Back up');

        expect(listBackupNames()).toEqual(['Monday', 'Daily backup']);
    });

    test('shows progress and cannot be dismissed while it runs', async () => {
        const resumeSqlCalls = suspendSqlCalls(device);
        await createManualBackup('Monday');

        await performEscapeGesture();

        expect(getButton('Back up')).toBeBusy();
        expect(getButton('Cancel')).toBeDisabled();
        await resumeSqlCalls();
    });

    test('keeps the typed name and shows the error on a full disk', async () => {
        simulateFullDisk(device);

        await createManualBackup('Monday');

        expect(listAlerts()).toEqual(['Storage full, change not saved']);
        expect(screen.getByLabelText('Backup name')).toHaveDisplayValue('Monday');
    });

    test('succeeds on the attempt after a failure', async () => {
        failSqlCalls(device, /^ATTACH/);
        await createManualBackup('Monday');
        clearSqlFailure(device);

        await pressButton('Back up');

        expect(listBackupNames()).toEqual(['Monday', 'Daily backup']);
    });
});

describe('Rename', () => {
    async function renameDailyBackup(name) {
        await selectMenuItem('Actions for Daily backup', 'Rename');
        await fillField('Backup name', name);
        await pressButton('Rename');
    }

    test('says that an automatic backup becomes manual', async () => {
        await selectMenuItem('Actions for Daily backup', 'Rename');

        expect(screen.getByText(/^Renaming makes this a manual backup/)).toBeOnTheScreen();
    });

    test('exempts an automatic backup from pruning', async () => {
        await renameDailyBackup('January');

        await resumeAppAfter(device, 40 * DAY_MS);

        expect(listBackupNames()).toEqual(['Daily backup', 'January']);
    });

    test('shows a storage failure in the dialog', async () => {
        failSqlCalls(device, /^COMMIT$/);

        await renameDailyBackup('January');

        expect(listAlerts()).toEqual(['Could not save the backup']);
    });
});

describe('Delete', () => {
    beforeEach(() => selectMenuItem('Actions for Daily backup', 'Delete'));

    test('keeps the backup when it is cancelled', async () => {
        await pressButton('Cancel');

        expect(listBackupNames()).toEqual(['Daily backup']);
    });

    test('removes the row and the file when it is confirmed', async () => {
        await pressButton('Delete');

        expect(listBackupNames()).toEqual([]);
        expect(listDatabasePaths(device, BACKUP_DIRECTORY)).toEqual([]);
    });

    test('shows a toast and keeps the row when the file cannot be deleted', async () => {
        jest.spyOn(device.services.fileSystem, 'deleteFile').mockRejectedValue(new Error('EIO'));

        await pressButton('Delete');

        expect(listAlerts()).toEqual(['Could not delete the backup']);
        expect(listBackupNames()).toEqual(['Daily backup']);
    });
});
