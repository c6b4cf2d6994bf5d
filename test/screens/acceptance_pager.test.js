import { act, fireEvent, screen } from '@testing-library/react-native';

import { createNumberedLines } from '../support/numbered_lines';
import { launchApp, restartApp, settleApp } from './support/launch_app';
import { fillField, longPressLine, pressButton, pressControl } from './support/user_actions';
import { scrollList } from './support/line_list';

async function pressRepeatedly(name, count) {
    const button = screen.getByRole('button', { name });
    for (let index = 0; index < count; index += 1) await act(async () => fireEvent.press(button));
    await settleApp();
}

test.each(['Important', 'Notes', 'Reminder'])(
    'acceptance 1: a fresh install has an empty %s pad',
    async (name) => {
        await launchApp();

        await pressControl('tab', name);

        expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
        expect(screen.getByText('Tap + to start')).toBeOnTheScreen();
    },
);

test('acceptance 2: a pad shows the same rows after a visit to another pad', async () => {
    await launchApp({ pads: [{}, { lines: createNumberedLines(200) }] });
    await pressControl('tab', 'Notes');
    await scrollList(2, 40);

    await pressControl('tab', 'Reminder');
    await pressControl('tab', 'Notes');

    expect(screen.getByText('Line 40')).toBeOnTheScreen();
    expect(screen.queryByText('Line 1')).not.toBeOnTheScreen();
});

describe('acceptance 3: a second after typing a line', () => {
    async function typeLineAndUndo() {
        const device = await launchApp();
        await pressButton('Add line');
        await fillField('Line text', 'Book the dentist');
        device.time += 1000;
        await pressButton('Undo');
    }

    test('Undo removes its text', async () => {
        await typeLineAndUndo();

        expect(screen.getByLabelText('Line text')).toHaveDisplayValue('');
    });

    test('Redo returns its text', async () => {
        await typeLineAndUndo();

        await pressButton('Redo');

        expect(screen.getByLabelText('Line text')).toHaveDisplayValue('Book the dentist');
    });
});

test('acceptance 4: of 105 edits, exactly 100 are undone', async () => {
    await launchApp();
    await pressButton('Add line');
    await pressRepeatedly('Add line', 104);
    await pressButton('Done');

    await pressRepeatedly('Undo', 105);

    expect(screen.getAllByRole('button', { name: 'Empty line' })).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('acceptance 5: a collapsed line and the undo history survive a restart', async () => {
    const device = await launchApp({
        pads: [{ lines: [{ text: 'Shopping', subnotes: ['Milk'] }] }],
    });
    await longPressLine('Shopping');
    await pressControl('menuitem', 'Add subnote');
    await fillField('Line text', 'Rice');
    await pressButton('Fold subnotes');

    await restartApp(device);

    expect(screen.getByRole('button', { name: 'Unfold subnotes' })).toHaveAccessibilityValue({
        text: '2 subnotes',
    });
    expect(screen.queryByText('Rice')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('acceptance 6: a line of a read-only pad has no menu and no editor', async () => {
    await launchApp({ pads: [{ lines: ['Bins'] }] });
    await pressControl('switch', 'Read-only');

    await longPressLine('Bins');
    fireEvent.press(screen.getByText('Bins'));

    expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Line text')).not.toBeOnTheScreen();
});
