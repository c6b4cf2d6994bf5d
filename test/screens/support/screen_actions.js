import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, settleApp } from './launch_app';
import { fillField, pressButton, pressControl, selectMenuItem } from './user_actions';

export function openScreen(title) {
    return title === 'Search' ? pressButton('Search') : selectMenuItem('Menu', title);
}

/** `options` is passed to `launchApp`. */
export async function launchOnScreen(title, options) {
    const device = await launchApp(options);
    await openScreen(title);
    return device;
}

export async function selectOption(rowName, optionName) {
    await pressButton(rowName);
    await pressControl('radio', optionName);
}

export async function doubleTapButton(name) {
    const button = screen.getByRole('button', { name });
    // One `act` defers the render, so the second tap finds the button still enabled.
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await settleApp();
}

export function typeQuery(query) {
    return fillField('Search all pads', query);
}

export async function createManualBackup(name) {
    await pressButton('Back up now');
    await fillField('Backup name', name);
    await pressButton('Back up');
}

export function openBackup(name) {
    return pressButton(new RegExp(`^${name}, `));
}

export async function restoreBackup(name) {
    await openBackup(name);
    await pressButton('Restore this backup');
    await pressButton('Restore');
}

export async function fillExportPassword(password, confirmation = password) {
    await fillField('Password', password);
    await fillField('Confirm password', confirmation);
}

export async function submitImportPassword(password) {
    await fillField('Password', password);
    await pressButton('Open save');
}

/** VoiceOver's gesture for closing a dialog. */
export async function performEscapeGesture() {
    fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
    await settleApp();
}
