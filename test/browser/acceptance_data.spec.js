import { expect, test } from '@playwright/test';

import { callControl, openApp, restartApp } from './support/app';
import {
    createManualBackup,
    getBackupRows,
    getControl,
    getSamplePath,
    pickFile,
    selectMenuItem,
    tapButton,
    waitForPad,
    writeLine,
} from './support/user_actions';

const DAY_MS = 24 * 60 * 60 * 1000;
const PADS = [{ lines: ['Bins'] }];

async function restartDaysLater(page, dayCount) {
    await callControl(page, 'advanceClock', dayCount * DAY_MS);
    await restartApp(page);
    await selectMenuItem(page, 'Backups');
}

async function openBackupsWithDailyBackup(page) {
    await openApp(page, { pads: PADS });
    await selectMenuItem(page, 'Backups');
    await expect(getBackupRows(page, 'Daily backup')).toHaveCount(1);
}

async function restoreBackup(page, name) {
    await getBackupRows(page, name).tap();
    await tapButton(page, 'Restore this backup');
    await tapButton(page, 'Restore');
    await expect(getControl(page, 'heading', 'Backups')).toBeVisible();
}

test('acceptance 7: a search result opens its pad and highlights its collapsed line', async ({
    page,
}) => {
    await openApp(page, {
        pads: [{}, {}, { lines: [{ text: 'Shopping', collapsed: true, subnotes: ['milk'] }] }],
    });
    await tapButton(page, 'Search');
    await page.getByLabel('Search all pads').fill('MILK');

    await tapButton(page, 'milk, in Shopping');

    await waitForPad(page, 3);
    await expect(getControl(page, 'button', 'milk')).toBeInViewport();
    await expect(page.getByTestId('highlighted-line')).toHaveText('milk');
});

test('acceptance 8: two launches on the next day add one automatic backup', async ({ page }) => {
    await openBackupsWithDailyBackup(page);

    await restartDaysLater(page, 1);
    await expect(getBackupRows(page, 'Daily backup')).toHaveCount(2);
    await restartDaysLater(page, 0);

    await expect(getBackupRows(page, 'Daily backup')).toHaveCount(2);
});

test('acceptance 9: retention prunes old automatic backups and keeps manual ones', async ({
    page,
}) => {
    await openBackupsWithDailyBackup(page);
    await createManualBackup(page, 'Keep');
    await restartDaysLater(page, 10);
    await tapButton(page, 'Keep daily backups');
    await getControl(page, 'radio', '7 days').tap();

    await restartDaysLater(page, 1);

    await expect(getBackupRows(page, 'Daily backup')).toHaveText([/Today/, /Yesterday/]);
    await expect(getBackupRows(page, 'Keep')).toBeVisible();
});

test.describe('acceptance 10: a protected export on a clean install', () => {
    async function submitPassword(page, password) {
        await page.getByRole('dialog').getByLabel('Password', { exact: true }).fill(password);
        await tapButton(page, 'Open save');
    }

    test.beforeEach(async ({ page }) => {
        await openApp(page, { pads: [{ name: 'Home', lines: ['Bins'] }] });
        await selectMenuItem(page, 'Export/Import');
        await page.getByLabel('Password', { exact: true }).fill('secret1');
        await page.getByLabel('Confirm password').fill('secret1');
        const download = page.waitForEvent('download');
        await tapButton(page, 'Save file');
        const filePath = await (await download).path();

        await callControl(page, 'resetApp');
        await selectMenuItem(page, 'Export/Import');
        await pickFile(page, 'Choose a file', filePath);
        await submitPassword(page, 'secret2');
    });

    test('refuses a wrong password', async ({ page }) => {
        await expect(page.getByRole('alert')).toHaveText('Password incorrect');
    });

    test('restores the pads and lines with the right password', async ({ page }) => {
        await page.getByRole('alert').waitFor();

        await submitPassword(page, 'secret1');
        await tapButton(page, 'Replace all data');
        await tapButton(page, 'Back');

        await expect(getControl(page, 'heading', 'Home')).toBeVisible();
        await expect(getControl(page, 'button', 'Bins')).toBeVisible();
    });
});

test('acceptance 11: a text file is not a valid save and changes nothing', async ({ page }) => {
    await openApp(page, { pads: PADS });
    await selectMenuItem(page, 'Export/Import');

    await pickFile(page, 'Choose a file', getSamplePath('task_list.md'));

    await expect(page.getByRole('alert')).toHaveText('Not a valid save');
    await expect(page.getByText('One file with all 3 pads and 1 line.')).toBeVisible();
});

test('acceptance 12: "Before restore" returns the content that a restore replaced', async ({
    page,
}) => {
    await openBackupsWithDailyBackup(page);
    await createManualBackup(page, 'Early');
    await tapButton(page, 'Back');
    await writeLine(page, 'Added later');
    await selectMenuItem(page, 'Backups');
    await restoreBackup(page, 'Early');
    await expect(page.getByText('Added later')).toHaveCount(0);

    await restoreBackup(page, 'Before restore');
    await tapButton(page, 'Back');

    await expect(getControl(page, 'button', 'Added later')).toBeVisible();
});
