import { createStore } from 'zustand';

/** The state of the simulated phone, shared by the services, the controls and the panel. */
export const previewStore = createStore(() => ({
    launch: null,
    startupFailure: null,
    isSplashScreenVisible: true,
    isDiskFull: false,
    isEnrolled: true,
    isScreenPrivacyEnabled: false,
    unlockRequest: null,
    shortcutItems: [],
    pendingShortcutPadId: null,
    haptics: [],
}));
