import { fireEvent, screen } from '@testing-library/react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { createNumberedLines } from '../../support/numbered_lines';
import {
    clearSqlFailure,
    createControlledDevice,
    simulateFullDisk,
} from '../support/device_actions';
import { launchApp, restartApp } from '../support/launch_app';
import { scrollList } from '../support/line_list';
import { readStoredTexts } from '../support/stored_lines';
import { fillField, pressButton, pressControl, writeLine } from '../support/user_actions';

test('a restart marks the last focused line without opening the editor', async () => {
    const device = await launchApp();
    await writeLine('Bins');
    await pressButton('Bins');

    await restartApp(device);

    expect(screen.getByRole('button', { name: 'Bins' })).toBeSelected();
    expect(screen.queryByLabelText('Line text')).not.toBeOnTheScreen();
});

test('a restart opens a pad at the row that was first visible', async () => {
    const device = await launchApp({ pads: [{ lines: createNumberedLines(200) }] });
    await scrollList(1, 40);

    await restartApp(device);

    expect(screen.getByText('Line 40')).toBeOnTheScreen();
});

test('a read-only pad keeps its badge and has no bar after a restart', async () => {
    const device = await launchApp({ pads: [{ lines: ['Bins'] }] });
    await pressControl('switch', 'Read-only');

    await restartApp(device);

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add line' })).not.toBeOnTheScreen();
});

test('read-only applies to one pad', async () => {
    await launchApp({ pads: [{ readOnly: true }] });

    await pressControl('tab', 'Notes');

    expect(screen.getByRole('switch', { name: 'Read-only' })).not.toBeChecked();
});

test('a read-only pad still expands subnotes', async () => {
    await launchApp({
        pads: [{ readOnly: true, lines: [{ text: 'Shop', collapsed: true, subnotes: ['Milk'] }] }],
    });

    await pressButton('Unfold subnotes');

    expect(screen.getByText('Milk')).toBeOnTheScreen();
});

test('a touch inside the editor turns off the swipe between pads', async () => {
    await launchApp({ pads: [{ lines: ['Bins'] }] });
    await pressButton('Bins');

    fireEvent(screen.getByLabelText('Line text'), 'touchStart');

    expect(screen.UNSAFE_getByType(Carousel).props.scrollEnabled).toBe(false);
});

describe('when storage is full', () => {
    async function typeOnFullDisk() {
        const device = await launchApp({ device: createControlledDevice() });
        simulateFullDisk(device);
        await pressButton('Add line');
        await fillField('Line text', 'Book the dentist');
        return device;
    }

    test('a toast says so, and the text stays in the editor', async () => {
        await typeOnFullDisk();

        expect(screen.getByRole('alert')).toHaveTextContent('Storage full, change not saved');
        expect(screen.getByLabelText('Line text')).toHaveDisplayValue('Book the dentist');
    });

    test('"Try again" saves the text and closes the toast', async () => {
        const device = await typeOnFullDisk();
        clearSqlFailure(device);

        await pressButton('Try again');

        expect(await readStoredTexts(device)).toEqual(['Book the dentist']);
        expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
});
