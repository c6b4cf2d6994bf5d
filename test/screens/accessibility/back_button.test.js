import { screen } from '@testing-library/react-native';
import { BackHandler, View } from 'react-native';

import { mockBackButton } from '../support/device_actions';
import { launchApp } from '../support/launch_app';
import { launchOnScreen, openScreen } from '../support/screen_actions';
import { queryHeading } from '../support/screen_queries';
import { DIALOG_STATES } from '../support/screen_states';
import { fillField, longPressLine, pressButton } from '../support/user_actions';

// Android itself closes an open keyboard on the first Back, which never reaches the app.
let pressBack;

beforeEach(() => {
    pressBack = mockBackButton();
});

test.each(DIALOG_STATES)(
    'Back closes the dialog "%s" and not its screen',
    async (title, showDialog) => {
        await showDialog();

        await pressBack();

        expect(queryHeading(title)).toBeNull();
        expect(screen.queryAllByRole('tab')).toHaveLength(0);
        expect(BackHandler.exitApp).not.toHaveBeenCalled();
    },
);

test('Back closes one screen at a time', async () => {
    await launchOnScreen('App settings');
    await pressButton('Font licences');

    await pressBack();

    expect(queryHeading('App settings')).toBeOnTheScreen();
});

test('Back asks before it discards pad settings', async () => {
    await launchOnScreen('Pad settings');
    await fillField('Pad name', 'Work');

    await pressBack();

    expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

describe('with the editor open', () => {
    beforeEach(async () => {
        await launchApp({ pads: [{ lines: ['First', 'Second'] }] });
        await pressButton('First');
    });

    test('Back closes the line menu before the editor', async () => {
        // Paper's menu listens for Back only after it has been measured.
        View.prototype.measureInWindow.mockImplementation((onMeasure) => onMeasure(0, 0, 240, 270));
        await longPressLine('Second');

        await pressBack();

        expect(screen.queryAllByRole('menuitem')).toHaveLength(0);
        expect(screen.getByLabelText('Line text')).toHaveDisplayValue('First');
    });

    test('Back closes another screen before the editor', async () => {
        await openScreen('Search');

        await pressBack();

        expect(screen.getByLabelText('Line text')).toHaveDisplayValue('First');
    });

    test('Back closes the editor before the app', async () => {
        await pressBack();

        expect(screen.queryByLabelText('Line text')).toBeNull();
        expect(BackHandler.exitApp).not.toHaveBeenCalled();
    });
});

test('Back on the pager leaves the app', async () => {
    await launchApp();

    await pressBack();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});
