import { act, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';

import App from '../../../App';
import { seedDevice } from '../../support/seed_device';
import { createTemporaryDevice } from '../../support/temporary_device';
import FakeMenuView from './fake_menu_view';

const SETTLE_STEP_MS = 100;
const SETTLE_STEP_COUNT = 6;

const appStateListeners = new Set();

beforeEach(() => {
    jest.useFakeTimers();
    // React Native's mock of TextInput lacks this method.
    TextInput.prototype.setSelection = jest.fn();
    AppState.addEventListener.mockImplementation((eventName, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Runs the timers, animations and storage calls that an action has started, and their renders. */
export async function settleApp() {
    for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
        await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
    }
}

/** Renders the whole app on real SQLCipher. `data` is passed to `seedDevice` first. */
export async function launchApp({ device = createTemporaryDevice(), ...data } = {}) {
    if (Object.keys(data).length > 0) await seedDevice(device, data);
    render(<App services={{ ...device.services, MenuView: FakeMenuView }} />);
    await settleApp();
    return device;
}

export async function closeApp() {
    screen.unmount();
    await settleApp();
}

export async function restartApp(device) {
    await closeApp();
    await launchApp({ device });
}

export async function setAppState(appState) {
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
    await settleApp();
}
