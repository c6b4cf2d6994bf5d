import { fireEvent, screen } from '@testing-library/react-native';

import { settleApp } from './launch_app';

export async function pressControl(role, name) {
    fireEvent.press(screen.getByRole(role, { name }));
    await settleApp();
}

export function pressButton(name) {
    return pressControl('button', name);
}

export async function selectMenuItem(menuName, itemName) {
    await pressButton(menuName);
    await pressControl('menuitem', itemName);
}

export async function fillField(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settleApp();
}

export async function longPressLine(text) {
    fireEvent(screen.getByText(text), 'longPress', { nativeEvent: { pageX: 100, pageY: 200 } });
    await settleApp();
}

/** Adds a line to the active pad and closes the editor. */
export async function writeLine(text) {
    await pressButton('Add line');
    await fillField('Line text', text);
    await pressButton('Done');
}
