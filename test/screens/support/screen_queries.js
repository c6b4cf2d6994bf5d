import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

export function getAccessibleName({ props }) {
    return props['aria-label'] ?? props.accessibilityLabel ?? props.children;
}

function getTopOffset(element) {
    return listAncestorStyles(element).find((style) => style.top !== undefined)?.top ?? 0;
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
export function listNamesInScreenOrder(elements) {
    return elements.toSorted((a, b) => getTopOffset(a) - getTopOffset(b)).map(getAccessibleName);
}

export function getButton(name) {
    return screen.getByRole('button', { name });
}

export function listButtonNames() {
    return screen.queryAllByRole('button').map(getAccessibleName);
}

export function getSwitch(name) {
    return screen.getByRole('switch', { name });
}

/** Null if no screen, card or dialog that a screen reader can reach has this title. */
export function queryHeading(name) {
    return screen.queryByRole('heading', { name });
}

export function getActivePadName() {
    return getAccessibleName(screen.getByRole('tab', { selected: true }));
}

/** The texts of inline errors and toasts. */
export function listAlerts() {
    return screen.queryAllByRole('alert').map(getAccessibleName);
}

/** Each has the form "Daily backup, Today, 8:12 · 1 line". */
export function listBackupLabels() {
    return listNamesInScreenOrder(screen.queryAllByLabelText(/ · [\d,]+ lines?$/));
}

export function listBackupNames() {
    return listBackupLabels().map((label) => label.split(', ')[0]);
}

/** The texts of the active pad's visible lines. */
export function listLineTexts() {
    const elements = within(screen.getByTestId(/^pad-page-/)).queryAllByLabelText(/./);
    return listNamesInScreenOrder(elements.filter(isLineText));
}

// Of a row's checkbox, text and chevron, only the text has a selected state.
function isLineText({ props }) {
    return props.accessibilityState?.selected !== undefined;
}

/** The flattened styles of `element` and of the native views around it, innermost first. */
export function listAncestorStyles(element) {
    if (!element) return [];
    const isNativeView = typeof element.type === 'string';
    const ownStyles = isNativeView ? [StyleSheet.flatten(element.props.style) ?? {}] : [];
    return [...ownStyles, ...listAncestorStyles(element.parent)];
}
