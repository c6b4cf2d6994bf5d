import { fireEvent, screen } from '@testing-library/react-native';

import { recordSqlCalls } from '../../support/sql_interceptor';
import { createTemporaryDevice } from '../../support/temporary_device';
import { launchApp, setAppState, settleApp } from '../support/launch_app';
import { createNativeTextInput } from '../support/native_text_input';
import { readStoredTexts } from '../support/stored_lines';
import { pressButton, pressControl } from '../support/user_actions';

const DICTATION_PLACEHOLDER = '\uFFFC';
const mockCommandQueue = [];

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
    __esModule: true,
    default: ({ supportedCommands }) =>
        Object.fromEntries(
            supportedCommands.map((name) => [
                name,
                (view, ...args) => mockCommandQueue.push([name, ...args]),
            ]),
        ),
}));

/** Launches the app and taps the last of `lines`. */
async function startEditing(lines) {
    const device = createTemporaryDevice();
    const statements = recordSqlCalls(device);
    await launchApp({ device, pads: [{ lines }] });
    mockCommandQueue.length = 0;
    const input = createNativeTextInput(device, mockCommandQueue);
    await pressButton(lines.at(-1) || 'Empty line');
    await input.deliverCommands();
    statements.length = 0;
    return { device, input, statements };
}

test('a tapped line reaches the native input with the cursor at its end', async () => {
    const { input } = await startEditing(['Buy milk']);

    expect(input.getMarkedText()).toBe('Buy milk|');
});

test('a tap on a word puts the cursor after that word', async () => {
    const { input } = await startEditing(['Buy oat milk', 'Bins']);
    const text = screen.getByText('Buy oat milk');
    fireEvent(text, 'textLayout', {
        nativeEvent: { lines: [{ text: 'Buy oat milk', x: 0, y: 0, width: 120 }] },
    });

    fireEvent.press(text, {
        target: text.parent.instance,
        nativeEvent: { locationX: 50, locationY: 24 },
    });
    await input.deliverCommands();

    expect(input.getMarkedText()).toBe('Buy oat| milk');
});

test('Enter hands the text after the cursor to the native input', async () => {
    const { input } = await startEditing(['Buy milk']);
    input.moveCursor(4);

    input.pressEnter();
    await input.deliverCommands();

    expect(input.getMarkedText()).toBe('|milk');
});

test('Enter keeps the same native input focused', async () => {
    const { input } = await startEditing(['Buy milk']);
    const view = input.getView();
    view.blur.mockClear();

    input.pressEnter();
    await settleApp();

    expect(input.getView()).toBe(view);
    expect(view.blur).not.toHaveBeenCalled();
});

test('a line break without a key event splits the line', async () => {
    const { device, input } = await startEditing(['Buy milk']);
    input.moveCursor(4);

    input.insertText('\n');

    expect(await readStoredTexts(device)).toEqual(['Buy ', 'milk']);
});

test('keys typed right after Enter are neither lost nor doubled', async () => {
    const { device, input } = await startEditing(['Bins']);

    input.pressEnter();
    input.typeKeys('Mi');
    await input.deliverCommands();
    input.typeKeys('lk');

    expect(await readStoredTexts(device)).toEqual(['Bins', 'Milk']);
});

test('three lines typed before any command arrives stay three lines', async () => {
    const { device, input } = await startEditing(['Bins']);

    input.pressEnter();
    input.typeKeys('Milk');
    input.pressEnter();
    input.typeKeys('Rice');

    expect(await readStoredTexts(device)).toEqual(['Bins', 'Milk', 'Rice']);
});

test('Backspace at offset 0 joins the lines in the native input', async () => {
    const { input } = await startEditing(['Buy ', 'milk']);
    input.moveCursor(0);

    input.pressBackspace();
    await input.deliverCommands();

    expect(input.getMarkedText()).toBe('Buy |milk');
});

test('the Backspace that deletes the first character does not join', async () => {
    const { device, input } = await startEditing(['Bins', 'm']);

    input.pressBackspace();

    expect(await readStoredTexts(device)).toEqual(['Bins', '']);
});

test('a held Backspace deletes a line and then joins it', async () => {
    const { device, input } = await startEditing(['Bins', 'mi']);

    input.pressBackspace();
    input.pressBackspace();
    input.pressBackspace();

    expect(await readStoredTexts(device)).toEqual(['Bins']);
});

test('a key typed right after Backspace at offset 0 lands at the merge offset', async () => {
    const { device, input } = await startEditing(['Buy', 'milk']);
    input.moveCursor(0);

    input.pressBackspace();
    input.typeKeys(' ');

    expect(await readStoredTexts(device)).toEqual(['Buy milk']);
});

test('the Backspace that Android infers after a composition shrinks does not join', async () => {
    const { device, input } = await startEditing(['Bins', 'に']);

    input.replaceRange(0, 1, '');
    input.emitKeyPress('Backspace');

    expect(await readStoredTexts(device)).toEqual(['Bins', '']);
});

test('the Backspace that Android infers before a forward deletion does not join', async () => {
    const { device, input } = await startEditing(['Bins', 'milk']);
    input.moveCursor(0);

    input.emitKeyPress('Backspace');
    input.replaceRange(0, 1, '');

    expect(await readStoredTexts(device)).toEqual(['Bins', 'ilk']);
});

test('the Backspace that Android infers before a whole word does not join', async () => {
    const { device, input } = await startEditing(['Milk', '']);

    input.emitKeyPress('Backspace');
    input.insertText('Eggs');

    expect(await readStoredTexts(device)).toEqual(['Milk', 'Eggs']);
});

test('a tapped line reaches the native input although the previous line changed late', async () => {
    const { input } = await startEditing(['Eggs', 'Call the']);
    await pressButton('Eggs');

    input.insertText(' dentist');
    await input.deliverCommands();
    input.pressBackspace();

    expect(input.getMarkedText()).toBe('Egg|');
});

test('the dictation placeholder is not stored', async () => {
    const { device, input } = await startEditing(['Call']);

    input.insertText(` mum${DICTATION_PLACEHOLDER}`);

    expect(await readStoredTexts(device)).toEqual(['Call mum']);
});

test.each([
    ['dictation', [DICTATION_PLACEHOLDER, `call${DICTATION_PLACEHOLDER}`, 'Call mum']],
    ['composition', ['n', 'ni', 'ni h', 'ni hao', '你好']],
])('saving during %s sends no command to the native input', async (_, successiveTexts) => {
    const { input } = await startEditing(['']);

    for (const text of successiveTexts) {
        input.replaceRange(0, Infinity, text);
        await settleApp();
    }

    expect(mockCommandQueue.filter(([name]) => name === 'setTextAndSelection')).toEqual([]);
});

test('words dictated around "new line" are all kept', async () => {
    const { device, input } = await startEditing(['']);

    ['Call mum', '\n', 'buy', ' milk'].forEach(input.insertText);

    expect(await readStoredTexts(device)).toEqual(['Call mum', 'buy milk']);
});

test('text that arrives after the app has left the foreground is committed', async () => {
    const { device, input } = await startEditing(['Call']);
    await setAppState('background');

    input.insertText(' mum');

    expect(await readStoredTexts(device)).toEqual(['Call mum']);
});

test('a keystroke commits one transaction', async () => {
    const { input, statements } = await startEditing(['Bin']);

    input.typeKeys('s');
    await settleApp();

    expect(statements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
});

test('returning to a pad left mid-edit focuses the input at the same cursor', async () => {
    const { input } = await startEditing(['Buy milk']);
    input.moveCursor(3);
    input.getView().focus.mockClear();
    await pressControl('tab', 'Notes');
    mockCommandQueue.length = 0;

    await pressControl('tab', 'Important');

    expect(input.getView().focus).toHaveBeenCalledTimes(1);
    expect(mockCommandQueue).toEqual([['setTextAndSelection', 0, null, 3, 3]]);
});
