import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { listControls } from '../support/control_audit';
import { setWindowMetrics } from '../support/device_actions';
import { launchApp } from '../support/launch_app';
import { launchOnScreen } from '../support/screen_actions';
import {
    getAccessibleName,
    getButton,
    listAncestorStyles,
    listButtonNames,
} from '../support/screen_queries';
import { DIALOG_STATES, SCREEN_STATES } from '../support/screen_states';
import { pressButton } from '../support/user_actions';

const WINDOW = { width: 320, height: 568, fontScale: 2 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const KEYBOARD_HEIGHT = 260;

const keyboardStore = createStore(() => ({ height: 0 }));

function useFakeKeyboardState(selector) {
    return useStore(keyboardStore, selector);
}

function hasAncestorStyle(element, name, value) {
    return listAncestorStyles(element).some((style) => style[name] === value);
}

// Each test runs on a small phone with a notch, a home bar and 200% system text.
beforeEach(() => {
    setWindowMetrics(WINDOW);
    useSafeAreaInsets.mockReturnValue(INSETS);
    keyboardStore.setState({ height: 0 });
    useKeyboardState.mockImplementation(useFakeKeyboardState);
});

test.each(SCREEN_STATES)('%s is padded by the top and bottom insets', async (name, showScreen) => {
    await showScreen();

    const bottomPaddedViews = screen.root.findAll(
        ({ props }) => StyleSheet.flatten(props.style)?.paddingBottom === INSETS.bottom,
    );
    const unpaddedControls = listControls().filter(
        (control) => !hasAncestorStyle(control, 'paddingTop', INSETS.top),
    );
    expect(unpaddedControls.map(getAccessibleName)).toEqual([]);
    expect(bottomPaddedViews.some((view) => !isHiddenFromAccessibility(view))).toBe(true);
});

test.each(DIALOG_STATES)(
    'the dialog "%s" scrolls between the top inset and the keyboard',
    async (title, showDialog) => {
        await showDialog();

        act(() => keyboardStore.setState({ height: KEYBOARD_HEIGHT }));

        const [dialog] = screen.getAllByLabelText(title);
        const { width, maxHeight } = StyleSheet.flatten(dialog.props.style);
        expect(dialog.type).toBe('RCTScrollView');
        expect(width).toBeLessThan(WINDOW.width);
        expect(maxHeight).toBeLessThanOrEqual(WINDOW.height - INSETS.top - KEYBOARD_HEIGHT);
        expect(hasAncestorStyle(dialog, 'paddingBottom', KEYBOARD_HEIGHT)).toBe(true);
    },
);

test('the pager header shrinks to the tabs and "Done" while the keyboard is up', async () => {
    await launchApp();
    await pressButton('Add line');

    act(() => keyboardStore.setState({ height: KEYBOARD_HEIGHT }));

    expect(screen.queryByRole('heading', { name: 'Important' })).not.toBeOnTheScreen();
    expect(getButton('Done')).toBeOnTheScreen();
});

test('a secondary screen is padded by the side insets', async () => {
    useSafeAreaInsets.mockReturnValue({ top: 0, right: 48, bottom: 21, left: 47 });

    await launchOnScreen('Backups');

    expect(listAncestorStyles(getButton('Back'))).toContainEqual(
        expect.objectContaining({ paddingLeft: 47, paddingRight: 48 }),
    );
});

test.each([
    [1, 34],
    [1.6, 54],
])('a text scale of %d gives lines a font size of %i', async (textScale, expectedFontSize) => {
    await launchApp({ pads: [{ lines: ['Pack'] }], settings: { textScale } });

    expect(screen.getByText('Pack')).toHaveStyle({ fontSize: expectedFontSize });
});

test('the bar keeps its three buttons, with icons in place of two labels', async () => {
    await launchApp();

    expect(listButtonNames().slice(-3)).toEqual(['Undo', 'Redo', 'Add line']);
    expect(screen.queryByText('Undo')).toBeNull();
});

test('a text field grows with its text', async () => {
    await launchOnScreen('Pad settings');

    expect(screen.getByLabelText('Pad name')).toHaveStyle({ height: 72 });
});

test('the two buttons of a dialog stack', async () => {
    await launchOnScreen('Backups');

    await pressButton('Back up now');

    const { flexBasis } = listAncestorStyles(getButton('Cancel')).find((style) => style.flexBasis);
    expect(flexBasis).toBeGreaterThan(WINDOW.width / 2);
});
