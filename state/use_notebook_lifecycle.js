import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAllPadProperties, useNotebook, useSetting } from './notebook_context';

/** Connects the open notebook to the operating system. */
export function useNotebookLifecycle() {
    useAppStateEvents();
    useScreenPrivacy();
    useAppShortcuts();
}

function useAppStateEvents() {
    const { appLock, backups, writeQueue } = useNotebook();
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            writeQueue.flush();
            if (appState === 'background') appLock.handleBackground();
            if (appState === 'active') {
                appLock.handleForeground();
                backups.runDailyBackup();
            }
        });
        return () => subscription.remove();
    }, [appLock, backups, writeQueue]);
}

function useScreenPrivacy() {
    const { services, toast } = useNotebook();
    const isEnabled = useSetting('isScreenPrivacyEnabled');
    useEffect(() => {
        services.screenPrivacy
            .setEnabled(isEnabled)
            .catch((error) => toast.showError(error, 'Could not apply “Hide in app switcher”'));
    }, [services, toast, isEnabled]);
}

function useAppShortcuts() {
    const notebook = useNotebook();
    const { services, toast } = notebook;
    const isAppLockEnabled = useSetting('isAppLockEnabled');
    const pads = useAllPadProperties();

    useEffect(() => {
        // The home screen is outside the app lock, so it must not show the pads' names.
        const items = pads.map(({ id, name }) => ({
            padId: id,
            title: `Add to ${isAppLockEnabled ? `pad ${id}` : name}`,
        }));
        services.shortcuts
            .setItems(items)
            .catch((error) => toast.showError(error, 'Could not update the app icon’s shortcuts'));
    }, [services, toast, pads, isAppLockEnabled]);

    useEffect(
        () => services.shortcuts.subscribe((shortcutPadId) => notebook.setState({ shortcutPadId })),
        [services, notebook],
    );
}
