import { expect, test } from '@playwright/test';

import { createNumberedLines } from '../support/numbered_lines';
import { openApp, restartApp } from './support/app';
import { longPressElement, scrollVertically, swipeHorizontally } from './support/gestures';
import {
    getControl,
    getEditor,
    readScrollOffset,
    selectLineAction,
    tapButton,
    waitForPad,
    writeLine,
} from './support/user_actions';

test('acceptance 1: a fresh install has three empty pads', async ({ page }) => {
    await openApp(page);

    for (const [index, name] of ['Important', 'Notes', 'Reminder'].entries()) {
        await waitForPad(page, index + 1);
        await expect(getControl(page, 'heading', name)).toBeVisible();
        await expect(getControl(page, 'heading', 'Tap + to start')).toBeInViewport();
        await swipeHorizontally(page, 'left');
    }
});

test('acceptance 2: a pad keeps its scroll offset across a swipe', async ({ page }) => {
    await openApp(page, {
        pads: [{}, { lines: createNumberedLines(100) }],
        settings: { startPadId: 2 },
    });
    await scrollVertically(page, 700);
    const scrollOffset = await readScrollOffset(page, 2);

    await swipeHorizontally(page, 'left');
    await waitForPad(page, 3);
    await swipeHorizontally(page, 'right');
    await waitForPad(page, 2);

    expect(scrollOffset).toBeGreaterThan(500);
    expect(await readScrollOffset(page, 2)).toBe(scrollOffset);
});

test.describe('acceptance 3: a second after typing a line', () => {
    test.beforeEach(async ({ page }) => {
        await openApp(page);
        await tapButton(page, 'Add line');
        await page.keyboard.insertText('Book the dentist');
        await page.waitForTimeout(1000);
        await tapButton(page, 'Undo');
    });

    test('Undo removes its text', async ({ page }) => {
        await expect(getEditor(page)).toHaveValue('');
    });

    test('Redo returns its text', async ({ page }) => {
        await tapButton(page, 'Redo');

        await expect(getEditor(page)).toHaveValue('Book the dentist');
    });
});

test('acceptance 4: of 105 edits, exactly 100 are undone', async ({ page }) => {
    test.slow();
    async function tapRepeatedly(name, count) {
        const { x, y, width, height } = await getControl(page, 'button', name).boundingBox();
        for (let index = 0; index < count; index += 1) {
            await page.touchscreen.tap(x + width / 2, y + height / 2);
        }
    }
    await openApp(page);
    await tapButton(page, 'Add line');
    await tapRepeatedly('Add line', 104);
    await tapButton(page, 'Done');

    await tapRepeatedly('Undo', 105);

    await expect(getControl(page, 'button', 'Empty line')).toHaveCount(5);
    await expect(getControl(page, 'button', 'Undo')).toBeDisabled();
});

test('acceptance 5: a collapsed line and the undo history survive a restart', async ({ page }) => {
    await openApp(page);
    await writeLine(page, 'Shopping');
    await selectLineAction(page, 'Shopping', 'Add subnote');
    await page.keyboard.type('Milk\nRice');
    await tapButton(page, 'Fold subnotes');

    await restartApp(page);

    await expect(getControl(page, 'button', 'Unfold subnotes')).toContainText('2');
    await expect(page.getByText('Rice')).toBeHidden();
    await expect(getControl(page, 'button', 'Undo')).toBeEnabled();
});

test('acceptance 6: a line of a read-only pad has no menu and no editor', async ({ page }) => {
    await openApp(page, { pads: [{ lines: ['Bins'] }] });
    await getControl(page, 'switch', 'Read-only').tap();

    await longPressElement(page.getByText('Bins'));
    await page.getByText('Bins').tap();

    await expect(page.getByRole('menuitem')).toHaveCount(0);
    await expect(page.locator('textarea:focus')).toHaveCount(0);
});
