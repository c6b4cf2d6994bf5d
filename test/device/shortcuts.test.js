import { createShortcuts } from '../../device/shortcuts';

jest.mock('expo-quick-actions', () => {
    const listeners = new Set();
    return {
        __esModule: true,
        initial: null,
        listeners,
        setItems: jest.fn(),
        addListener(listener) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
    };
});

const quickActions = jest.requireMock('expo-quick-actions');

const emitAction = (action) => quickActions.listeners.forEach((listener) => listener(action));

beforeEach(() => {
    quickActions.initial = null;
    quickActions.listeners.clear();
});

test('setItems identifies each action by its padId', async () => {
    await createShortcuts().setItems([{ padId: 2, title: 'Add to Notes' }]);

    expect(quickActions.setItems).toHaveBeenCalledWith([
        { id: '2', title: 'Add to Notes', icon: expect.any(String) },
    ]);
});

test('a warm start delivers the padId', () => {
    const listener = jest.fn();
    createShortcuts().subscribe(listener);

    emitAction({ id: '3' });

    expect(listener.mock.calls).toEqual([[3]]);
});

test('a cold start delivers the padId to the first subscription only', () => {
    quickActions.initial = { id: '2' };
    const shortcuts = createShortcuts();
    const listener = jest.fn();

    shortcuts.subscribe(listener);
    shortcuts.subscribe(listener);

    expect(listener.mock.calls).toEqual([[2]]);
});

test('an unsubscribed listener receives nothing', () => {
    const listener = jest.fn();
    const unsubscribe = createShortcuts().subscribe(listener);
    unsubscribe();

    emitAction({ id: '3' });

    expect(listener).not.toHaveBeenCalled();
});
