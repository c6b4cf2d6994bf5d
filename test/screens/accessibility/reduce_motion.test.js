import { act } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { launchApp } from '../support/launch_app';
import { openScreen } from '../support/screen_actions';
import { longPressLine, pressButton, pressControl } from '../support/user_actions';

const PADS = [{ lines: [{ text: 'Pack', checked: false, subnotes: ['Charger'] }] }];
const MAX_DURATION_MS = 220;

async function turnOnReduceMotion() {
    const subscriptions = AccessibilityInfo.addEventListener.mock.calls.filter(
        ([eventName]) => eventName === 'reduceMotionChanged',
    );
    await act(async () => subscriptions.forEach(([, listener]) => listener(true)));
}

/** The longest `Animated.timing` that `runAction` starts, or 0. */
async function measureAnimationDuration(runAction) {
    const timing = jest.spyOn(Animated, 'timing').mockClear();
    await runAction();
    return Math.max(0, ...timing.mock.calls.map(([, { duration }]) => duration));
}

async function copyLine() {
    await longPressLine('Pack');
    await pressControl('menuitem', 'Copy');
}

beforeEach(async () => {
    AccessibilityInfo.addEventListener.mockClear();
    await launchApp({ pads: PADS });
});

describe.each([
    ['checking a line', () => pressControl('checkbox', 'Pack')],
    ['collapsing a line', () => pressButton('Fold subnotes')],
    ['opening a screen', () => openScreen('App settings')],
    ['showing a toast', copyLine],
])('%s', (name, runAction) => {
    test('has a short animation', async () => {
        const durationMs = await measureAnimationDuration(runAction);

        expect(durationMs).toBeGreaterThan(0);
        expect(durationMs).toBeLessThanOrEqual(MAX_DURATION_MS);
    });

    test('has no animation under Reduce Motion', async () => {
        await turnOnReduceMotion();

        const durationMs = await measureAnimationDuration(runAction);

        expect(durationMs).toBe(0);
    });
});
