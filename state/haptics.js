export function createHaptics(services, settings) {
    function playImpact(strength) {
        if (!settings.getState().hapticsOn) return;
        // Some Android versions reject an impact. The action that it accompanies has succeeded.
        services.haptics.playImpact(strength).catch(() => {});
    }

    return {
        /** For edits, toggles and navigation. */
        playLight: () => playImpact('light'),
        /** For delete, undo and restore. */
        playMedium: () => playImpact('medium'),
    };
}
