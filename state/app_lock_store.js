import { createStore } from 'zustand/vanilla';

import { AppError, ErrorCode } from '../model/errors';

export const LOCK_TIMEOUT_MS = 60_000;

export function selectIsContentHidden({ isLocked, backgroundStartTime }) {
    return isLocked || backgroundStartTime !== null;
}

/** A gate in front of the screens. It has no effect on the key or on the stored data. */
export function createAppLockStore({ services, settings, haptics }) {
    const isEnabled = () => settings.getState().isAppLockEnabled;
    const store = createStore(() => ({
        isLocked: isEnabled(),
        /** Set while the app is in the background with the lock enabled. */
        backgroundStartTime: null,
    }));
    let isAuthenticating = false;

    /** @returns {Promise<'passed'|'failed'|'not_enrolled'>} */
    async function authenticateUser(prompt) {
        if (isAuthenticating) return 'failed';
        isAuthenticating = true;
        const result = await services.authentication.authenticate(prompt).catch(() => 'failed');
        isAuthenticating = false;
        // A phone whose screen lock was removed has nothing to ask for, and must still open.
        if (result !== 'failed') clearLock();
        return result;
    }

    /** A prompt can end while the app is in the background. The timeout then starts again. */
    function clearLock() {
        const isInBackground = store.getState().backgroundStartTime !== null;
        const backgroundStartTime = isInBackground ? services.clock.getTime() : null;
        store.setState({ isLocked: false, backgroundStartTime });
    }

    async function waitUntilContentVisible() {
        if (!selectIsContentHidden(store.getState())) return;
        await new Promise((resolve) => {
            const unsubscribe = store.subscribe((state) => {
                if (selectIsContentHidden(state)) return;
                unsubscribe();
                resolve();
            });
        });
    }

    async function setAppLockEnabled(isAppLockEnabled) {
        const result = await authenticateUser(`Turn ${isAppLockEnabled ? 'on' : 'off'} app lock`);
        if (result === 'failed') return;
        if (result === 'not_enrolled' && isAppLockEnabled) {
            throw new AppError(
                ErrorCode.SCREEN_LOCK_MISSING,
                `Cannot enable the app lock: result=${result}`,
            );
        }
        settings.updateSettings({ isAppLockEnabled });
        haptics.playLight();
    }

    function handleBackground() {
        if (!isEnabled() || store.getState().backgroundStartTime !== null) return;
        store.setState({ backgroundStartTime: services.clock.getTime() });
    }

    function handleForeground() {
        const { isLocked, backgroundStartTime } = store.getState();
        if (backgroundStartTime === null) return;
        // A negative duration means that the clock was set back, which must not bypass the lock.
        const durationMs = services.clock.getTime() - backgroundStartTime;
        const hasTimedOut = durationMs >= LOCK_TIMEOUT_MS || durationMs < 0;
        store.setState({ isLocked: isLocked || hasTimedOut, backgroundStartTime: null });
    }

    return {
        ...store,
        unlockApp: () => authenticateUser('Unlock Tercet'),
        waitUntilContentVisible,
        setAppLockEnabled,
        handleBackground,
        handleForeground,
    };
}
