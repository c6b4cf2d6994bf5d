import { screen, within } from '@testing-library/react-native';

import { launchApp } from '../support/launch_app';
import { launchOnScreen, openScreen, typeQuery } from '../support/screen_actions';
import { getButton, listNamesInScreenOrder } from '../support/screen_queries';
import { longPressLine, pressButton, pressControl, writeLine } from '../support/user_actions';

const PADS = [
    {
        lines: [
            { text: 'Buy milk', checked: false, flagged: true },
            { text: 'Pay the rent', checked: true, flagged: true },
        ],
    },
    { lines: ['A quiet garden'] },
    {
        lines: [
            { text: 'Shopping', collapsed: true, subnotes: [{ text: 'Oat milk', checked: false }] },
        ],
    },
];
const TOOLBAR_BUTTON_NAMES = ['Back', 'Clear search'];

/** The group headings and the results. */
function listResultRows() {
    return listNamesInScreenOrder(screen.getAllByRole(/^(heading|button)$/)).filter(
        (name) => !TOOLBAR_BUTTON_NAMES.includes(name),
    );
}

test('results are grouped by pad, and a subnote names its parent', async () => {
    await launchOnScreen('Search', { pads: PADS });

    await typeQuery('milk');

    expect(listResultRows()).toEqual([
        'Important',
        'Buy milk',
        'Reminder',
        'Oat milk, in Shopping',
    ]);
    expect(screen.getByText('2 matches')).toBeOnTheScreen();
});

test('a blank query shows the prompt instead of results', async () => {
    await launchOnScreen('Search', { pads: PADS });

    await typeQuery('  ');

    expect(listResultRows()).toEqual(['Find any line']);
});

test.each(['zebra', '%', '_', '*', '['])('the query %s shows "No matches"', async (query) => {
    await launchOnScreen('Search', { pads: PADS });

    await typeQuery(query);

    expect(listResultRows()).toEqual(['No matches']);
});

test.each([
    ['cafe', 'The Café opens', 'Café'],
    ['CAFE', 'The Cafe\u0301 opens', 'Cafe\u0301'],
    ['istanbul', 'To İstanbul', 'İstanbul'],
    ['бабушка', 'Моя Бабушка', 'Бабушка'],
    ['好', '你好世界', '好'],
    ['strasse', 'Eine Straße', 'Straße'],
    ['%', '50% off', '%'],
])('the query %s highlights its match in "%s"', async (query, text, expectedMatch) => {
    await launchOnScreen('Search', { pads: [{ lines: [text] }] });

    await typeQuery(query);

    expect(within(getButton(text)).getByText(expectedMatch)).toHaveStyle({ color: '#A63C27' });
});

test.each([
    ['Flagged', ['Important', 'Buy milk', 'Pay the rent']],
    ['To do', ['Important', 'Buy milk', 'Reminder', 'Oat milk, in Shopping']],
])('the %s filter lists its lines without a query', async (filterName, expectedRows) => {
    await launchOnScreen('Search', { pads: PADS });

    await pressControl('checkbox', filterName);

    expect(screen.getByRole('checkbox', { name: filterName })).toBeChecked();
    expect(listResultRows()).toEqual(expectedRows);
});

test('a filter narrows the results of a query', async () => {
    await launchOnScreen('Search', { pads: PADS });
    await typeQuery('milk');

    await pressControl('checkbox', 'Flagged');

    expect(listResultRows()).toEqual(['Important', 'Buy milk']);
});

test('"Clear search" empties the query', async () => {
    await launchOnScreen('Search', { pads: PADS });
    await typeQuery('milk');

    await pressButton('Clear search');

    expect(screen.getByLabelText('Search all pads')).toHaveDisplayValue('');
});

test('the query is discarded when the screen closes', async () => {
    await launchOnScreen('Search', { pads: PADS });
    await typeQuery('milk');
    await pressButton('Back');

    await openScreen('Search');

    expect(screen.getByLabelText('Search all pads')).toHaveDisplayValue('');
});

test('a line written after an earlier search is found', async () => {
    await launchOnScreen('Search', { pads: PADS });
    await pressButton('Back');
    await writeLine('Feed the zebra');
    await openScreen('Search');

    await typeQuery('zebra');

    expect(listResultRows()).toEqual(['Important', 'Feed the zebra']);
});

test('the results follow an edit made through a toast', async () => {
    await launchApp({ pads: PADS });
    await longPressLine('Pay the rent');
    await pressControl('menuitem', 'Move…');
    await pressButton('Move to Notes');
    await openScreen('Search');
    await typeQuery('rent');

    await pressButton('Undo');

    expect(listResultRows()).toEqual(['Important', 'Pay the rent']);
});
