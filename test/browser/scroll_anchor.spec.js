import { expect, test } from '@playwright/test';

import { createNumberedLines } from '../support/numbered_lines';
import { openApp } from './support/app';
import { scrollVertically } from './support/gestures';
import {
    getControl,
    readScrollOffset,
    selectMenuItem,
    tapButton,
    waitForPad,
} from './support/user_actions';

const ANCHOR_INDEX = 60;

/** Opens a pad of 200 lines, scrolled so that "Line 60" is its first visible row. */
async function openAtAnchor(page, getLineFields) {
    const lines = createNumberedLines(200).map((text, index) => ({
        id: `line-${index}`,
        text,
        ...getLineFields(index),
    }));
    await openApp(page, {
        pads: [{ lines, scrollOffset: 1, anchorLineId: `line-${ANCHOR_INDEX}` }],
    });
    await expectFirstVisibleLine(page, `Line ${ANCHOR_INDEX}`);
}

async function expectFirstVisibleLine(page, text) {
    const readTop = async (locator) => (await locator.boundingBox()).y;
    const readDistance = async () =>
        (await readTop(getControl(page, 'button', text))) -
        (await readTop(page.getByTestId('line-list-1')));
    await expect.poll(async () => Math.abs(await readDistance())).toBeLessThan(3);
}

const getWrappingFields = (index) => (index % 2 === 1 ? { text: 'wraps '.repeat(25) } : {});

test('"Fold all" keeps the first visible line', async ({ page }) => {
    await openAtAnchor(page, () => ({ subnotes: ['One', 'Two', 'Three'] }));

    await selectMenuItem(page, 'Fold all');

    await expectFirstVisibleLine(page, 'Line 60');
});

test('"Remove checked lines" shows the line after a removed first visible line', async ({
    page,
}) => {
    await openAtAnchor(page, (index) => ({ checked: index % 2 === 0 }));

    await selectMenuItem(page, 'Remove checked lines');

    await expectFirstVisibleLine(page, 'Line 61');
});

test('a rotation keeps the first visible line', async ({ page }) => {
    await openAtAnchor(page, getWrappingFields);

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(page.getByTestId('line-list-1')).toHaveCSS('width', '720px');
    await expectFirstVisibleLine(page, 'Line 60');
});

test('a change of text size keeps the first visible line', async ({ page }) => {
    await openAtAnchor(page, getWrappingFields);

    await selectMenuItem(page, 'App settings');
    for (const name of ['Text size', 'Larger', 'Larger', 'Done', 'Back'])
        await tapButton(page, name);

    await expectFirstVisibleLine(page, 'Line 60');
});

test('a rotation keeps the third pad on screen', async ({ page }) => {
    await openApp(page, { settings: { startPadId: 3 } });

    await page.setViewportSize({ width: 844, height: 390 });

    await expect(page.getByTestId('line-list-3')).toHaveCSS('width', '720px');
    await waitForPad(page, 3);
});

test('a pad scrolled away from its edited line keeps its offset across a pad switch', async ({
    page,
}) => {
    await openApp(page, { pads: [{ lines: createNumberedLines(200) }] });
    await tapButton(page, 'Line 2');
    await scrollVertically(page, 800);
    const scrollOffset = await readScrollOffset(page, 1);

    await getControl(page, 'tab', 'Notes').tap();
    await waitForPad(page, 2);
    await getControl(page, 'tab', 'Important').tap();
    await waitForPad(page, 1);

    expect(await readScrollOffset(page, 1)).toBe(scrollOffset);
});
