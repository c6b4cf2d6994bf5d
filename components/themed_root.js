import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { useServices } from '../state/services_context';
import { createPaperTheme } from '../theme/paper_theme';
import { RootThemeContext } from '../theme/use_theme';

/** Applies `theme` to the app's components, to Paper's and to the system's, and ends the splash. */
export default function ThemedRoot({ theme, children }) {
    const { systemUi } = useServices();
    const baseTheme = usePaperTheme();
    const paperTheme = useMemo(() => createPaperTheme(baseTheme, theme), [baseTheme, theme]);
    const backgroundColor = theme.colors.header;

    useEffect(() => {
        systemUi.setAppearance({ backgroundColor, isDark: theme.isDark });
    }, [systemUi, backgroundColor, theme.isDark]);

    useEffect(() => {
        systemUi.hideSplashScreen();
    }, [systemUi]);

    return (
        <RootThemeContext value={theme}>
            <PaperThemeProvider theme={paperTheme}>
                <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                <View style={[styles.root, { backgroundColor }]}>{children}</View>
            </PaperThemeProvider>
        </RootThemeContext>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
