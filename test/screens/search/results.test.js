import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { launchApp } from '../support/launch_app';
import { launchOnScreen, openScreen, typeQuery } from '../support/screen_actions';
import { getAccessibleName, getButton, getSwitch } from '../support/screen_queries';
import { pressButton } from '../support/user_actions';

const VIEWPORT = { width: 400, height: 900 };

function createNumberedLines(lineCount) {
    return Array.from({ length: lineCount }, (_, index) => `Line ${index + 1}`);
}

/** Gives a pad's list the layout and scroll events that its native view would send. */
function connectNativeScrolling(padId) {
    const list = screen.getByTestId(`line-list-${padId}`, { includeHiddenElements: true });
    act(() => list.props.onLayout({ nativeEvent: { layout: VIEWPORT } }));
    ScrollView.prototype.scrollTo.mockImplementation(({ y }) =>
        list.props.onScroll({
            nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: VIEWPORT },
        }),
    );
}

afterEach(() => ScrollView.prototype.scrollTo.mockReset());

test('the result list is virtualized', async () => {
    await launchOnScreen('Search', { pads: [{ lines: createNumberedLines(1200) }] });

    await typeQuery('line');

    expect(screen.getByText('1,200 matches')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Line \d/).length).toBeLessThan(50);
});

test('a result shows a snippet around a match that is deep in a long line', async () => {
    const text = `${'before '.repeat(100)}needle ${'after '.repeat(100)}`;
    await launchOnScreen('Search', { pads: [{ lines: [text] }] });

    await typeQuery('needle');

    expect(getAccessibleName(getButton(/needle/))).toMatch(/^….{1,100}needle.{1,150}…$/);
});

test('a result 9,000 lines down is scrolled into view and highlighted', async () => {
    await launchOnScreen('Search', { pads: [{}, { lines: createNumberedLines(9100) }] });
    await typeQuery('line 9000');
    connectNativeScrolling(2);

    await pressButton('Line 9000');

    expect(getButton('Line 9000')).toBeSelected();
});

test('a result in a read-only pad expands its parent and is highlighted', async () => {
    const lines = [{ text: 'Shopping', collapsed: true, subnotes: ['milk'] }];
    await launchOnScreen('Search', { pads: [{}, { readOnly: true, lines }] });
    await typeQuery('milk');

    await pressButton('milk, in Shopping');

    expect(screen.getByLabelText('milk')).toBeSelected();
    expect(getSwitch('Read-only')).toBeChecked();
});

test('opening a result closes the editor of its pad', async () => {
    await launchApp({ pads: [{ lines: ['First', 'Second'] }] });
    await pressButton('First');
    await openScreen('Search');
    await typeQuery('second');

    await pressButton('Second');

    expect(screen.queryByLabelText('Line text')).toBeNull();
});
