import { render, screen } from '@testing-library/react-native';

import App from '../../../App';
import { openNoteStore } from '../../../storage/open_note_store';
import { createControlledDevice } from '../support/device_actions';
import FakeMenuView from '../support/fake_menu_view';
import { settleApp } from '../support/launch_app';
import { listButtonNames, queryHeading } from '../support/screen_queries';
import { fillField, pressButton } from '../support/user_actions';

/** Types a line, then makes `MenuView` throw until `menu.shouldThrow` is false. */
async function failRenderAfterTyping() {
    const menu = { shouldThrow: false };
    function FailingMenuView(props) {
        if (menu.shouldThrow) throw new Error('Injected render error');
        return <FakeMenuView {...props} />;
    }
    const device = createControlledDevice();
    render(<App services={{ ...device.services, MenuView: FailingMenuView }} />);
    await settleApp();
    await pressButton('Add line');
    await fillField('Line text', 'Typed before the error');
    menu.shouldThrow = true;
    await pressButton('Flag');
    return { device, menu };
}

beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => console.error.mockRestore());

test('a render error shows a screen with "Try again"', async () => {
    await failRenderAfterTyping();

    expect(queryHeading('This screen did not open')).toBeOnTheScreen();
    expect(listButtonNames()).toEqual(['Try again']);
});

test('the typed text is in the database while that screen is shown', async () => {
    const { device } = await failRenderAfterTyping();

    const noteStore = await openNoteStore(device.services);
    const lines = await noteStore.readLines(1).finally(noteStore.close);

    expect(lines).toMatchObject([{ text: 'Typed before the error' }]);
});

test('"Try again" returns to the edited line', async () => {
    const { menu } = await failRenderAfterTyping();
    menu.shouldThrow = false;

    await pressButton('Try again');

    expect(screen.getByLabelText('Line text')).toHaveDisplayValue('Typed before the error');
});

test('"Try again" shows the screen again while the error persists', async () => {
    await failRenderAfterTyping();

    await pressButton('Try again');

    expect(queryHeading('This screen did not open')).toBeOnTheScreen();
});
