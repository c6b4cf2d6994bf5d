import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { settleApp } from './launch_app';

/**
 * Simulates the native view behind React Native's real `TextInput`, after its source on each
 * platform. `commandQueue` receives `[commandName, ...arguments]` from JavaScript. Commands take
 * effect only in `deliverCommands`, so a test controls what is typed before they arrive.
 */
export function createNativeTextInput(device, commandQueue) {
    const input = { text: '', selection: { start: 0, end: 0 }, eventCount: 0 };
    const emitEvent = (eventName, nativeEvent) =>
        fireEvent(screen.getByLabelText('Line text'), eventName, {
            nativeEvent: { ...nativeEvent, eventCount: input.eventCount },
        });
    const emitKeyPress = (key) => emitEvent('keyPress', { key });

    function moveCursor(offset) {
        input.selection = { start: offset, end: offset };
        emitEvent('selectionChange', { selection: input.selection });
    }

    function replaceRange(start, end, insertedText) {
        input.text = input.text.slice(0, start) + insertedText + input.text.slice(end);
        input.eventCount += 1;
        emitEvent('change', { text: input.text });
        moveCursor(start + insertedText.length);
    }

    const insertText = (text) => replaceRange(input.selection.start, input.selection.end, text);

    /** iOS reports a key before its change. Android reports it when the batch edit ends. */
    function pressKey(key, applyChange) {
        if (Platform.OS === 'ios') emitKeyPress(key);
        applyChange();
        if (Platform.OS === 'android') emitKeyPress(key);
    }

    function pressEnter() {
        const { submitBehavior } = screen.getByLabelText('Line text').props;
        if (submitBehavior === 'newline') pressKey('Enter', () => insertText('\n'));
        else emitEvent('submitEditing', { text: input.text });
    }

    function deleteBackward() {
        const { start, end } = input.selection;
        if (end > 0) replaceRange(start === end ? start - 1 : start, end, '');
    }

    /** Both platforms ignore a command that predates their last text change. */
    function applyCommand([commandName, eventCount, text, start, end]) {
        if (commandName !== 'setTextAndSelection' || eventCount < input.eventCount) return;
        input.text = text ?? input.text;
        if (start !== -1) input.selection = { start, end };
    }

    /** Lets a second pass, and applies the commands in the queue. */
    async function deliverCommands() {
        await settleApp();
        device.time += 1000;
        commandQueue.splice(0).forEach(applyCommand);
    }

    return {
        /** The mocked native view, whose `focus` and `blur` are Jest mocks. */
        getView: () => screen.getByLabelText('Line text').parent.instance,
        emitKeyPress,
        moveCursor,
        replaceRange,
        insertText,
        typeKeys: (text) => Array.from(text).forEach((key) => pressKey(key, () => insertText(key))),
        pressBackspace: () => pressKey('Backspace', deleteBackward),
        pressEnter,
        deliverCommands,
        getMarkedText: () =>
            `${input.text.slice(0, input.selection.end)}|${input.text.slice(input.selection.end)}`,
    };
}
