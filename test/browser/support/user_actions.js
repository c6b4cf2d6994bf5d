import path from 'node:path';

import { expect } from '@playwright/test';

import { longPressElement } from './gestures';

export function getControl(page, role, name) {
    return page.getByRole(role, { name, exact: true });
}

export function tapButton(page, name) {
    return getControl(page, 'button', name).tap();
}

export function getEditor(page) {
    return page.getByLabel('Line text');
}

export async function selectMenuItem(page, title, menuName = 'Menu') {
    await tapButton(page, menuName);
    await getControl(page, 'menuitem', title).tap();
}

export async function selectLineAction(page, text, title) {
    await longPressElement(getControl(page, 'button', text));
    await getControl(page, 'menuitem', title).tap();
}

export async function writeLine(page, text) {
    await tapButton(page, 'Add line');
    await page.keyboard.type(text);
    await tapButton(page, 'Done');
}

export function getSamplePath(fileName) {
    return path.join(__dirname, '../../fixtures/samples', fileName);
}

export async function pickFile(page, buttonName, filePath) {
    const fileChooser = page.waitForEvent('filechooser');
    await tapButton(page, buttonName);
    await (await fileChooser).setFiles(filePath);
}

/** Call on the Backups screen. */
export async function createManualBackup(page, name) {
    await tapButton(page, 'Back up now');
    await page.getByLabel('Backup name').fill(name);
    await tapButton(page, 'Back up');
    await expect(getBackupRows(page, name)).toBeVisible();
}

export function getBackupRows(page, name) {
    return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** Waits until the pad is the active one and has stopped moving. */
export async function waitForPad(page, padId) {
    const padPage = page.getByTestId(`pad-page-${padId}`);
    await expect(padPage).not.toHaveAttribute('aria-hidden', 'true');
    await expect(padPage).toBeInViewport({ ratio: 1 });
}

export function readScrollOffset(page, padId) {
    return page.getByTestId(`line-list-${padId}`).evaluate((list) => list.scrollTop);
}
