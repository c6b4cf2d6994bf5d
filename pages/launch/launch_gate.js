import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance, View } from 'react-native';
import { useStore } from 'zustand';

import { waitForPaint } from '../../components/wait_for_paint';
import OverlayHost from '../../components/overlay_host';
import ThemedRoot from '../../components/themed_root';
import { THEME_COLORS } from '../../model/pads';
import { DEFAULT_SETTINGS } from '../../model/settings';
import { createLaunchStore } from '../../state/launch_store';
import { NotebookContext } from '../../state/notebook_context';
import { useServices } from '../../state/services_context';
import { FONT_ASSETS } from '../../theme/font_assets';
import { useDerivedTheme } from '../../theme/use_theme';
import RecoveryPage from '../recovery/recovery_page';
import NotebookRoot from './notebook_root';
import RenderErrorScreen from './render_error_screen';

/** Shows `children` once the fonts and the data are ready, or the recovery screen. */
export default function LaunchGate({ children }) {
    const launchStore = useLaunchStore();
    const { notebook, error } = useStore(launchStore);
    const [hasFonts, fontError] = useFonts(FONT_ASSETS);
    const theme = useSystemTheme();

    if (!(hasFonts || fontError) || !(notebook || error)) {
        return <View style={{ flex: 1, backgroundColor: theme.colors.header }} />;
    }
    const renderFallback = ({ resetErrorBoundary }) => (
        <ThemedRoot theme={theme}>
            <RenderErrorScreen resetErrorBoundary={resetErrorBoundary} />
        </ThemedRoot>
    );
    return (
        <ErrorBoundary fallbackRender={renderFallback}>
            {notebook ? (
                <NotebookContext value={notebook}>
                    <NotebookRoot>{children}</NotebookRoot>
                </NotebookContext>
            ) : (
                <ThemedRoot theme={theme}>
                    <OverlayHost>
                        <RecoveryPage launchStore={launchStore} error={error} />
                    </OverlayHost>
                </ThemedRoot>
            )}
        </ErrorBoundary>
    );
}

function useLaunchStore() {
    const services = useServices();
    const [launchStore] = useState(() => createLaunchStore(services));
    const notebook = useStore(launchStore, (state) => state.notebook);

    useEffect(() => {
        launchStore.openData();
        return () => launchStore.closeData();
    }, [launchStore]);

    useEffect(() => {
        if (notebook) waitForPaint().then(launchStore.finishLaunch);
    }, [launchStore, notebook]);

    return launchStore;
}

/** For the screens that have no pad to follow. It matches the splash screen. */
function useSystemTheme() {
    const [theme] = useState(Appearance.getColorScheme() === 'dark' ? 'night' : 'paper');
    return useDerivedTheme({ theme, ...THEME_COLORS[theme] }, DEFAULT_SETTINGS);
}
