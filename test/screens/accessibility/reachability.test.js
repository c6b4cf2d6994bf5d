import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launch_app';
import { launchOnScreen, openScreen, performEscapeGesture } from '../support/screen_actions';
import {
    getAccessibleName,
    getButton,
    listButtonNames,
    queryHeading,
} from '../support/screen_queries';
import { DIALOG_STATES, showLineMenu } from '../support/screen_states';
import { longPressLine, pressButton, pressControl } from '../support/user_actions';

// Testing Library also honours `accessibilityViewIsModal`, which Android ignores. Paper sets it on
// a view without siblings, so these queries show what both platforms hide.
test.each(DIALOG_STATES)(
    'nothing behind the dialog "%s" is reachable',
    async (title, showDialog) => {
        await showDialog();

        expect(screen.getAllByRole('heading').map(getAccessibleName)).toEqual([title]);
        expect(listButtonNames()).not.toContain('Back');
    },
);

test('the screen is reachable again after the escape gesture closes its dialog', async () => {
    await launchOnScreen('App settings');
    await pressButton('Font');

    await performEscapeGesture();

    expect(queryHeading('App settings')).toBeOnTheScreen();
});

test('nothing behind the line menu is reachable', async () => {
    await showLineMenu();

    expect(listButtonNames()).not.toContain('Add line');
    expect(screen.queryByText('Pack')).toBeNull();
});

test('the pager is not reachable behind another screen', async () => {
    await launchApp({ pads: [{ lines: ['Call the dentist'] }] });

    await openScreen('App settings');

    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByText('Call the dentist')).toBeNull();
});

test('only the lines of the active pad are reachable', async () => {
    await launchApp({
        pads: [{ lines: ['Line A'] }, { lines: ['Line B'] }, { lines: ['Line C'] }],
    });

    await pressControl('tab', 'Notes');

    expect(screen.getAllByText(/^Line /).map(getAccessibleName)).toEqual(['Line B']);
});

test('the checkbox, text and chevron of a line are separate controls', async () => {
    await launchApp({
        pads: [{ lines: [{ text: 'Pack', checked: true, subnotes: ['Charger'] }] }],
    });

    expect(screen.getByRole('checkbox', { name: 'Pack' })).toBeChecked();
    expect(getButton('Pack')).not.toContainElement(screen.getByRole('checkbox'));
    expect(getButton('Pack')).not.toContainElement(getButton('Fold subnotes'));
});

test('a line offers the items of its menu as accessibility actions', async () => {
    await launchApp({ pads: [{ lines: ['Pack'] }] });
    const actionLabels = getButton('Pack').props.accessibilityActions.map(({ label }) => label);

    await longPressLine('Pack');

    expect(screen.getAllByRole('menuitem').map(getAccessibleName)).toEqual(actionLabels);
});
