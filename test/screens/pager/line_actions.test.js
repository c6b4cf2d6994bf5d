import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, settleApp } from '../support/launch_app';
import { readStoredTexts } from '../support/stored_lines';
import { longPressLine, pressButton, pressControl, selectMenuItem } from '../support/user_actions';

const LINES = ['Bins', { text: 'Shop', subnotes: [{ text: 'Milk', checked: true }] }, 'Fern'];
const launchWithLines = (secondPad = {}) => launchApp({ pads: [{ lines: LINES }, secondPad] });
const listMenuTitles = () =>
    screen.getAllByRole('menuitem').map((item) => item.props.accessibilityLabel);

async function selectLineAction(text, actionTitle) {
    await longPressLine(text);
    await pressControl('menuitem', actionTitle);
}

test.each([
    ['a long press', () => longPressLine('Bins')],
    ['"Line actions"', () => pressButton('Bins').then(() => pressButton('Line actions'))],
])('%s lists the actions of the line', async (_, openMenu) => {
    await launchWithLines();

    await openMenu();

    expect(listMenuTitles()).toEqual([
        'Add checkbox',
        'Flag',
        'Add subnote',
        'Move…',
        'Copy',
        'Delete',
    ]);
});

test('"Delete" removes a line with its subnotes', async () => {
    const device = await launchWithLines();

    await selectLineAction('Shop', 'Delete');

    expect(await readStoredTexts(device)).toEqual(['Bins', 'Fern']);
});

test('"Copy" confirms with a toast', async () => {
    await launchWithLines();

    await selectLineAction('Shop', 'Copy');

    expect(screen.getByRole('alert')).toHaveTextContent('Copied');
});

test('the editing bar adds a checkbox to the edited line', async () => {
    await launchWithLines();
    await pressButton('Bins');

    await pressButton('Checkbox');

    expect(screen.getByRole('checkbox', { name: 'Bins' })).not.toBeChecked();
});

test.each([
    ['Flag', 'Flagged'],
    ['Subnote', 'Subnote'],
])('"%s" in the editing bar makes the line read as "%s"', async (buttonName, text) => {
    await launchWithLines();
    await pressButton('Fern');

    await pressButton(buttonName);
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Fern' })).toHaveAccessibilityValue({ text });
});

test('"Subnote" is disabled for a line that has subnotes', async () => {
    await launchWithLines();

    await pressButton('Shop');

    expect(screen.getByRole('button', { name: 'Subnote' })).toBeDisabled();
});

test('a tap on the blank page starts a line', async () => {
    await launchWithLines();

    fireEvent.press(screen.getByTestId('blank-page'));
    await settleApp();

    expect(screen.getByLabelText('Line text')).toHaveDisplayValue('');
});

test('"Move…" stays open for repeated steps', async () => {
    const device = await launchWithLines();
    await selectLineAction('Bins', 'Move…');

    await pressButton('Move down');
    await pressButton('Move down');

    expect(await readStoredTexts(device)).toEqual(['Shop', 'Milk', 'Fern', 'Bins']);
});

test('"Move…" gives way to the editing bar when another line opens', async () => {
    await launchWithLines();
    await selectLineAction('Bins', 'Move…');

    await pressButton('Fern');

    expect(screen.getByRole('button', { name: 'Checkbox' })).toBeOnTheScreen();
});

test('"Move…" does not offer a read-only pad', async () => {
    await launchWithLines({ readOnly: true });

    await selectLineAction('Bins', 'Move…');

    expect(screen.getByRole('button', { name: /^Move to/ })).toHaveAccessibleName(
        'Move to Reminder',
    );
});

test('a move to another pad names that pad in a toast', async () => {
    await launchWithLines();
    await selectLineAction('Shop', 'Move…');

    await pressButton('Move to Notes');

    expect(screen.getByRole('alert')).toHaveTextContent('Moved to Notes');
});

test('"Uncheck all" updates the progress chip', async () => {
    await launchWithLines();

    await selectMenuItem('Menu', 'Uncheck all');

    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
});

test('"Remove checked lines" removes a checked subnote', async () => {
    const device = await launchWithLines();

    await selectMenuItem('Menu', 'Remove checked lines');

    expect(await readStoredTexts(device)).toEqual(['Bins', 'Shop', 'Fern']);
});

test('"Unfold all" follows "Fold all" and shows the subnotes again', async () => {
    await launchWithLines();
    await selectMenuItem('Menu', 'Fold all');

    await selectMenuItem('Menu', 'Unfold all');

    expect(screen.getByText('Milk')).toBeOnTheScreen();
});
