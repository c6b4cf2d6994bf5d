import { screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { launchApp, restartApp } from '../support/launch_app';
import { launchOnScreen, openScreen } from '../support/screen_actions';
import {
    getAccessibleName,
    getActivePadName,
    getButton,
    listAlerts,
    queryHeading,
} from '../support/screen_queries';
import { fillField, pressButton, pressControl } from '../support/user_actions';

test('Save returns to the pager and shows the trimmed name', async () => {
    await launchOnScreen('Pad settings');
    await fillField('Pad name', '  Work ');

    await pressButton('Save');

    expect(getActivePadName()).toBe('Work');
});

test('the name, icon, theme and colours survive a restart', async () => {
    const device = await launchOnScreen('Pad settings');
    await fillField('Pad name', 'Work');
    await pressControl('radio', 'Heart');
    await pressControl('radio', 'Sepia');
    await pressControl('radio', 'Green');
    await fillField('Background colour', ' #aBc ');
    await pressButton('Save');

    await restartApp(device);

    await openScreen('Pad settings');
    const checkedNames = screen.getAllByRole('radio', { checked: true }).map(getAccessibleName);
    expect(checkedNames).toEqual(['Heart', 'Sepia', 'Green']);
    expect(screen.getByLabelText('Pad name')).toHaveDisplayValue('Work');
    expect(screen.getByLabelText('Background colour')).toHaveDisplayValue('#AABBCC');
});

test('the form edits only the active pad', async () => {
    await launchOnScreen('Pad settings', { settings: { startPadId: 2 } });
    await fillField('Pad name', 'Work');

    await pressButton('Save');

    const tabNames = screen.getAllByRole('tab').map(getAccessibleName);
    expect(tabNames).toEqual(['Important', 'Work', 'Reminder']);
});

test.each([
    ['Pad name', '   ', 'Enter a name'],
    ['Pad name', 'x'.repeat(25), 'Use 24 characters or fewer'],
    ['Accent colour', '#12', 'Use 3 or 6 hex digits, like #A63C27'],
    ['Background colour', 'red', 'Use 3 or 6 hex digits, like #A63C27'],
])('%s "%s" shows an error and disables Save', async (label, text, expectedError) => {
    await launchOnScreen('Pad settings');

    await fillField(label, text);

    expect(listAlerts()).toEqual([expectedError]);
    expect(getButton('Save')).toBeDisabled();
});

test('a name of 24 emoji is valid', async () => {
    await launchOnScreen('Pad settings');

    await fillField('Pad name', '🌿'.repeat(24));

    expect(getButton('Save')).toBeEnabled();
});

test('"More icons" lists at least 48 icons', async () => {
    const themeAndSwatchCount = 15;
    await launchOnScreen('Pad settings');

    await pressButton('More icons');

    expect(screen.getAllByRole('radio').length - themeAndSwatchCount).toBeGreaterThanOrEqual(48);
});

test('choosing a theme sets its two colours', async () => {
    await launchOnScreen('Pad settings');

    await pressControl('radio', 'Nightmode');

    expect(screen.getByLabelText('Accent colour')).toHaveDisplayValue('#64B5F6');
    expect(screen.getByLabelText('Background colour')).toHaveDisplayValue('#1E1E1E');
});

test('the preview follows the form before it is saved', async () => {
    await launchOnScreen('Pad settings');

    await fillField('Pad name', 'Work');
    await fillField('Accent colour', '2f6b4f');

    const preview = within(screen.getByTestId('pad-preview'));
    expect(preview.getByRole('heading', { name: 'Work' })).toHaveStyle({ color: '#2F6B4F' });
});

describe('leaving', () => {
    async function leaveWithChangedName() {
        await launchOnScreen('Pad settings');
        await fillField('Pad name', 'Work');
        await pressButton('Back');
    }

    test('without changes asks nothing', async () => {
        await launchOnScreen('Pad settings');

        await pressButton('Back');

        expect(getActivePadName()).toBe('Important');
    });

    test('with changes asks first, with the keyboard closed', async () => {
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

        await leaveWithChangedName();

        expect(queryHeading('Discard changes?')).toBeOnTheScreen();
        expect(dismissKeyboard).toHaveBeenCalled();
    });

    test('"Keep editing" keeps the typed name', async () => {
        await leaveWithChangedName();

        await pressButton('Keep editing');

        expect(screen.getByLabelText('Pad name')).toHaveDisplayValue('Work');
    });

    test('"Discard" returns to the unchanged pad', async () => {
        await leaveWithChangedName();

        await pressButton('Discard');

        expect(getActivePadName()).toBe('Important');
    });
});

describe('in a read-only pad', () => {
    test('the form is disabled and says why', async () => {
        await launchApp({ pads: [{ readOnly: true }] });

        await openScreen('Pad settings');

        expect(queryHeading('This pad is read-only')).toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
        expect(screen.getByLabelText('Pad name')).toHaveProp('editable', false);
        expect(screen.queryAllByRole('radio', { disabled: false })).toHaveLength(0);
    });

    test('"Turn off read-only" enables the form', async () => {
        await launchOnScreen('Pad settings', { pads: [{ readOnly: true }] });

        await pressButton('Turn off read-only');

        expect(screen.getByLabelText('Pad name')).toBeEnabled();
        expect(screen.getByRole('radio', { name: 'Sepia' })).toBeEnabled();
    });
});
