import fs from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createNumberedLines } from '../support/numbered_lines';
import { openApp, restartApp } from './support/app';
import { swipeHorizontally } from './support/gestures';
import {
    getControl,
    getEditor,
    selectMenuItem,
    tapButton,
    waitForPad,
} from './support/user_actions';

async function readSharedText(page) {
    await selectMenuItem(page, 'Export/Import');
    const download = page.waitForEvent('download');
    await tapButton(page, 'Share as text');
    return fs.readFile(await (await download).path(), 'utf8');
}

test.describe('typing 50 lines at full speed', () => {
    const texts = createNumberedLines(50);

    test.beforeEach(async ({ page }) => {
        test.slow();
        await openApp(page);
        await tapButton(page, 'Add line');
        await getEditor(page).evaluate((editor) => {
            window.blurCount = 0;
            editor.addEventListener('blur', () => (window.blurCount += 1));
        });
        await page.keyboard.type(texts.join('\n'));
    });

    test('loses no character', async ({ page }) => {
        await restartApp(page);

        expect(await readSharedText(page)).toBe(texts.map((text) => `- ${text}`).join('\n'));
    });

    test('keeps the editor focused and in view', async ({ page }) => {
        await expect(getEditor(page)).toBeInViewport({ ratio: 1 });
        expect(await page.evaluate(() => window.blurCount)).toBe(0);
    });
});

test('Backspace at full speed deletes across a line boundary', async ({ page }) => {
    await openApp(page, { pads: [{ lines: ['Bins', 'ab'] }] });
    await tapButton(page, 'ab');

    for (let count = 0; count < 4; count += 1) await page.keyboard.press('Backspace');

    await expect(getEditor(page)).toHaveValue('Bin');
});

test('a pasted list becomes lines', async ({ page }) => {
    await openApp(page);
    await page.evaluate(() => navigator.clipboard.writeText('- [x] Pack\n  - Charger\n- Bins'));
    await tapButton(page, 'Add line');

    await page.keyboard.press('ControlOrMeta+V');

    await expect(getControl(page, 'checkbox', 'Pack')).toBeChecked();
    await expect(getEditor(page)).toHaveValue('Bins');
});

test('a composition survives the saves between its steps', async ({ page }) => {
    await openApp(page);
    await tapButton(page, 'Add line');
    const devTools = await page.context().newCDPSession(page);

    for (const text of ['n', 'ni', 'nihao']) {
        await devTools.send('Input.imeSetComposition', {
            text,
            selectionStart: text.length,
            selectionEnd: text.length,
        });
        await page.evaluate(() => window.tercetDev.waitUntilStorageIdle());
    }
    await page.keyboard.insertText('你好');

    await expect(getEditor(page)).toHaveValue('你好');
});

test('the editor has the frame of the text that it covers', async ({ page }) => {
    const text = 'A flagged subnote with a checkbox, long enough to wrap onto more lines';
    await openApp(page, {
        pads: [
            { lines: [{ text: 'Parent', subnotes: [{ text, checked: false, flagged: true }] }] },
        ],
    });
    const textFrame = await page.getByText(text).boundingBox();

    await tapButton(page, text);

    await expect.poll(() => getEditor(page).boundingBox()).toEqual(textFrame);
});

test('swiping back to a pad left mid-edit resumes at the same cursor', async ({ page }) => {
    await openApp(page, { pads: [{ lines: ['Bns'] }] });
    await tapButton(page, 'Bns');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.press('ArrowLeft');

    await swipeHorizontally(page, 'left');
    await waitForPad(page, 2);
    await swipeHorizontally(page, 'right');
    await waitForPad(page, 1);
    await page.keyboard.type('i');

    await expect(getEditor(page)).toHaveValue('Bins');
});

test('a drag that starts inside the editor does not change pad', async ({ page }) => {
    await openApp(page, { pads: [{ lines: ['Bins'] }] });
    await tapButton(page, 'Bins');
    const { y, height } = await getEditor(page).boundingBox();

    await swipeHorizontally(page, 'left', { y: y + height / 2 });

    await waitForPad(page, 1);
    await expect(getEditor(page)).toBeFocused();
});

test('the edited line stays in view when the list gets shorter', async ({ page }) => {
    await openApp(page, { pads: [{ lines: createNumberedLines(30) }] });
    await tapButton(page, 'Line 12');

    await page.setViewportSize({ width: 390, height: 500 });

    await expect(getEditor(page)).toBeInViewport({ ratio: 1 });
});

test('similar texts inserted right after "Add line" stay on their own lines', async ({ page }) => {
    await openApp(page);

    for (const text of ['Buy milk', 'Buy eggs', 'Buy eggs too']) {
        await tapButton(page, 'Add line');
        await page.keyboard.insertText(text);
    }

    expect(await readSharedText(page)).toBe('- Buy milk\n- Buy eggs\n- Buy eggs too');
});
