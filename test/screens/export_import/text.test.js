import { screen } from '@testing-library/react-native';

import { pickFile } from '../support/device_actions';
import { doubleTapButton, launchOnScreen } from '../support/screen_actions';
import {
    getButton,
    listAlerts,
    listLineTexts,
    listNamesInScreenOrder,
} from '../support/screen_queries';
import { pressButton, pressControl } from '../support/user_actions';

const SAMPLE_TEXTS = [
    'Weekend',
    'Book the café',
    'Pack',
    'Charger',
    'The long cable',
    'Water the fern',
    '1. Lock the door',
];

async function launchAndPickText(fileName, { data, ...options } = {}) {
    const device = await launchOnScreen('Export/Import', options);
    await pickFile(device, 'Add from a text file', fileName, data);
    return device;
}

async function addLinesAndReturn() {
    await pressButton('Add lines');
    await pressButton('Back');
}

function listCheckboxNames(checked) {
    return listNamesInScreenOrder(screen.getAllByRole('checkbox', { checked }));
}

describe('Share as text', () => {
    test('sends the selected pad as a Markdown list', async () => {
        const lines = [
            { text: 'Pack', checked: false, flagged: true, collapsed: true, subnotes: ['Charger'] },
            '',
            '[x] is a marker',
        ];
        const device = await launchOnScreen('Export/Import', { pads: [{}, { lines }] });
        await pressControl('radio', 'Notes');

        await pressButton('Share as text');

        expect(device.sharedTexts).toEqual(['- [ ] ⚑ Pack\n  - Charger\n-\n- \\[x] is a marker']);
    });

    test('says that the text is not encrypted', async () => {
        await launchOnScreen('Export/Import');

        expect(screen.getByText('Shared text is not encrypted.')).toBeOnTheScreen();
    });

    test('is disabled for an empty pad', async () => {
        await launchOnScreen('Export/Import');

        expect(getButton('Share as text')).toBeDisabled();
    });
});

describe('Add from a text file', () => {
    test.each(['task_list.md', 'windows_list.txt'])('adds the lines of %s', async (fileName) => {
        await launchAndPickText(fileName);

        await addLinesAndReturn();

        expect(listLineTexts()).toEqual(SAMPLE_TEXTS);
        expect(listCheckboxNames(true)).toEqual(['Book the café', 'Water the fern']);
        expect(listCheckboxNames(false)).toEqual(['Pack']);
        expect(getButton('Fold subnotes')).toHaveAccessibilityValue({ text: '2 subnotes' });
    });

    test('previews the lines, with the active pad as the target', async () => {
        await launchAndPickText('task_list.md', { settings: { startPadId: 2 } });

        expect(screen.getByText('task_list.md · 7 lines')).toBeOnTheScreen();
        expect(screen.getByText('The long cable')).toBeOnTheScreen();
        expect(screen.getByRole('radio', { name: 'Notes' })).toBeChecked();
    });

    test('appends once to the selected pad on a double tap', async () => {
        await launchAndPickText('list.txt', { data: 'Second', pads: [{}, { lines: ['First'] }] });
        await pressControl('radio', 'Notes');

        await doubleTapButton('Add lines');

        expect(listAlerts()).toEqual(['Added 1 line to Notes']);
        await pressButton('Back');
        await pressControl('tab', 'Notes');
        expect(listLineTexts()).toEqual(['First', 'Second']);
    });

    test('is one undoable operation', async () => {
        await launchAndPickText('task_list.md', { pads: [{ lines: ['First'] }] });
        await addLinesAndReturn();

        await pressButton('Undo');

        expect(listLineTexts()).toEqual(['First']);
    });

    test('refuses a read-only target', async () => {
        await launchAndPickText('task_list.md', { pads: [{ readOnly: true }] });

        expect(listAlerts()).toEqual(['Important is read-only. Choose another pad.']);
        expect(getButton('Add lines')).toBeDisabled();
    });

    test.each([
        ['a binary file', [0x89, 0x50, 0x4e, 0x47, 0, 0], /^That is not a text file/],
        ['a Latin-1 file', Buffer.from('Café au lait', 'latin1'), /^That file is not UTF-8/],
        ['a file over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), /over the limit of 5 MB$/],
        ['a blank file', '\n\n', /^That file has no text in it$/],
    ])('names the cause for %s and deletes its copy', async (description, data, expectedError) => {
        const device = await launchAndPickText('list.txt', { data });

        expect(listAlerts()).toEqual([expect.stringMatching(expectedError)]);
        expect(device.pickerCopyCount).toBe(0);
    });
});
