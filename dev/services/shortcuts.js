import { previewStore } from '../preview_store';

export function createFakeShortcuts() {
    return {
        setItems: async (shortcutItems) => previewStore.setState({ shortcutItems }),
        subscribe(listener) {
            function deliverPendingShortcut() {
                const { pendingShortcutPadId } = previewStore.getState();
                if (pendingShortcutPadId !== null) {
                    previewStore.setState({ pendingShortcutPadId: null });
                    listener(pendingShortcutPadId);
                }
            }

            deliverPendingShortcut();
            return previewStore.subscribe(deliverPendingShortcut);
        },
    };
}

export function pressShortcut(padId) {
    previewStore.setState({ pendingShortcutPadId: padId });
}
