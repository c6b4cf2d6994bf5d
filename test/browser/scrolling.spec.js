import { expect, test } from '@playwright/test';

import { createNumberedLines } from '../support/numbered_lines';
import { callControl, openApp, restartApp } from './support/app';
import { dragHorizontally, scrollVertically } from './support/gestures';
import {
    getControl,
    getEditor,
    readScrollOffset,
    selectMenuItem,
    tapButton,
    waitForPad,
} from './support/user_actions';

// Every seventh line wraps, so that estimated row positions differ from measured ones.
const LONG_PAD_LINES = createNumberedLines(10_000).map((text, index) =>
    index % 7 === 3 ? text + ' wraps'.repeat(20) : text,
);

async function openSearchResult(page, text) {
    await tapButton(page, 'Search');
    await page.getByLabel('Search all pads').fill(text);
    await tapButton(page, text);
    await expect(page.getByLabel('Search all pads')).toHaveCount(0);
}

for (const [widthFraction, expectedPadId] of [
    [0.65, 2],
    [0.3, 1],
]) {
    test(`a slow drag across ${widthFraction} of the width ends on pad ${expectedPadId}`, async ({
        page,
    }) => {
        await openApp(page);

        await dragHorizontally(page, 'left', { widthFraction });

        await waitForPad(page, expectedPadId);
        await expect(getControl(page, 'heading', 'Tap + to start')).toBeInViewport();
    });
}

test('a search result 9,000 lines down a read-only pad comes into view', async ({ page }) => {
    await openApp(page, { pads: [{}, { readOnly: true, lines: LONG_PAD_LINES }] });

    await openSearchResult(page, 'Line 9000');

    await expect(page.getByTestId('highlighted-line')).toBeInViewport({ ratio: 1 });
});

test('a restart shows a line far down at the same position', async ({ page }) => {
    await openApp(page, { pads: [{ lines: LONG_PAD_LINES }] });
    await openSearchResult(page, 'Line 9000');
    await scrollVertically(page, 130);
    const line = getControl(page, 'button', 'Line 9000');
    const { y } = await line.boundingBox();

    await restartApp(page);

    await expect.poll(async () => Math.abs((await line.boundingBox()).y - y)).toBeLessThan(1);
});

test('the lines do not jump while a scroll upward measures new rows', async ({ page }) => {
    await openApp(page, { pads: [{ lines: LONG_PAD_LINES }] });
    await openSearchResult(page, 'Line 9000');
    await scrollVertically(page, -30);
    const line = getControl(page, 'button', 'Line 8995');
    const { y: startY } = await line.boundingBox();

    for (let distance = 100; distance <= 600; distance += 100) {
        await page.getByTestId('line-list-1').evaluate((list) => list.scrollBy(0, -100));
        await page.evaluate(
            () =>
                new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
        );

        await expect
            .poll(async () => Math.abs((await line.boundingBox()).y - startY - distance))
            .toBeLessThan(5);
    }
});

test('a visit to another screen keeps the scroll offset', async ({ page }) => {
    await openApp(page, { pads: [{ lines: createNumberedLines(100) }] });
    await scrollVertically(page, 400);
    const scrollOffset = await readScrollOffset(page, 1);

    await selectMenuItem(page, 'App settings');
    await tapButton(page, 'Back');

    expect(await readScrollOffset(page, 1)).toBe(scrollOffset);
});

test('"Add line" brings the end of a long pad into view', async ({ page }) => {
    await openApp(page, { pads: [{ lines: LONG_PAD_LINES }] });

    await tapButton(page, 'Add line');

    await expect(getEditor(page)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Line 9998')).toBeInViewport();
});

test('an app shortcut brings the end of another long pad into view', async ({ page }) => {
    await openApp(page, { pads: [{}, {}, { lines: LONG_PAD_LINES, scrollOffset: 500 }] });

    await callControl(page, 'restartApp', { shortcutPadId: 3 });

    await waitForPad(page, 3);
    await expect(getEditor(page)).toBeInViewport({ ratio: 1 });
});

test('Undo brings the changed line into view', async ({ page }) => {
    await openApp(page, {
        pads: [{ lines: [{ text: 'Bins', checked: false }, ...LONG_PAD_LINES] }],
    });
    await getControl(page, 'checkbox', 'Bins').tap();
    await openSearchResult(page, 'Line 9000');

    await tapButton(page, 'Undo');

    await expect(getControl(page, 'checkbox', 'Bins')).toBeInViewport({ ratio: 1 });
});

test('a search match near the end of a very long line comes into view', async ({ page }) => {
    await openApp(page, { pads: [{ lines: [`${'word '.repeat(1000)}needle`] }] });
    await tapButton(page, 'Search');
    await page.getByLabel('Search all pads').fill('needle');

    await page.getByRole('button', { name: /^….*needle$/ }).tap();

    const readRowBottom = () =>
        page.getByTestId('highlighted-line').evaluate((row) => row.getBoundingClientRect().bottom);
    await expect.poll(readRowBottom).toBeLessThan(page.viewportSize().height);
});
