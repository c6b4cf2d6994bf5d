import { expect, test } from '@playwright/test';

import { callControl, openApp, waitUntilAppReady } from './support/app';
import { readStoredFiles } from './support/stored_files';

const LINE_TEXT = 'Spare key is in the blue coat';
const PADS = [{ lines: [LINE_TEXT] }];
const DAY_MS = 24 * 60 * 60 * 1000;

test('the stored files contain no note text', async ({ page }) => {
    await openApp(page, { pads: PADS });

    const storedBytes = (await readStoredFiles(page)).join('');

    expect(storedBytes.includes('notes.db')).toBe(true);
    expect(storedBytes.includes(LINE_TEXT)).toBe(false);
});

test('a wrong key does not open the database', async ({ page }) => {
    await openApp(page, { pads: PADS });

    await page.evaluate(() => localStorage.setItem('tercet.databaseKey', 'ab'.repeat(32)));
    await page.reload();

    await expect(page.getByText('Cannot open your notes')).toBeVisible();
});

test('notes survive reloads in quick succession', async ({ page }) => {
    await openApp(page, { pads: PADS });

    for (let reloadCount = 0; reloadCount < 3; reloadCount++) {
        await page.reload();
    }

    await expect(page.getByText(LINE_TEXT)).toBeVisible();
});

test('a second tab reports the first one', async ({ page, context }) => {
    await openApp(page);
    const secondPage = await context.newPage();

    await secondPage.goto('/');

    await expect(secondPage.getByRole('alert')).toContainText('Tercet is open in another tab');
});

test('a second tab opens the notes after the first one closes', async ({ page, context }) => {
    await openApp(page, { pads: PADS });
    const secondPage = await context.newPage();
    await secondPage.goto('/');

    await page.close();

    await expect(secondPage.getByText(LINE_TEXT)).toBeVisible();
});

test('the clock offset survives a reload', async ({ page }) => {
    const startTime = Date.now();
    await openApp(page);
    await callControl(page, 'advanceDays', 2);

    await page.reload();
    await waitUntilAppReady(page);

    expect(await callControl(page, 'getTime')).toBeGreaterThan(startTime + 2 * DAY_MS);
});

test('on a touch device the app fills the window without the controls', async ({ page }) => {
    await openApp(page);

    expect(await page.locator('#root').boundingBox()).toMatchObject(page.viewportSize());
    await expect(page.getByLabel('Preview controls')).toHaveCount(0);
});

test.describe('on a wide window with a mouse', () => {
    test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

    test('the app has the size of a phone', async ({ page }) => {
        await openApp(page);

        expect(await page.locator('#root').boundingBox()).toMatchObject({
            width: 390,
            height: 844,
        });
    });

    test('a menu opens inside the frame', async ({ page }) => {
        await openApp(page);

        await page.getByRole('button', { name: 'Menu', exact: true }).click();

        await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
    });

    test('"Load sample pads" fills the pads', async ({ page }) => {
        await openApp(page);

        await page.getByRole('button', { name: 'Load sample pads' }).click();

        await expect(page.getByText('Pick up prescription before 6')).toBeVisible();
    });

    test('"Reset" returns to a fresh install', async ({ page }) => {
        await openApp(page, { pads: PADS });

        await page.getByRole('button', { name: 'Reset' }).click();

        await expect(page.getByText('Tap + to start').first()).toBeInViewport();
    });

    test('"Full disk" makes the next change fail', async ({ page }) => {
        await openApp(page);
        await page.getByRole('switch', { name: 'Full disk' }).click();

        await page.getByRole('button', { name: 'Add line' }).click();

        await expect(page.getByText('Storage full, change not saved')).toBeVisible();
    });

    test('an app shortcut focuses a new line', async ({ page }) => {
        await openApp(page);

        await page.getByRole('button', { name: 'Add to Notes' }).click();

        await expect(page.getByRole('textbox', { name: 'Line text' })).toBeFocused();
    });

    for (const name of ['Lose the key', 'Corrupt the database']) {
        test(`"${name}" leads to the recovery screen`, async ({ page }) => {
            await openApp(page);

            await page.getByRole('button', { name }).click();

            await expect(page.getByText('Cannot open your notes')).toBeVisible();
        });
    }
});
