import { previewStore } from '../preview_store';

export function createBrowserSystemUi() {
    return {
        hideSplashScreen: () => previewStore.setState({ isSplashScreenVisible: false }),
        setAppearance({ backgroundColor, isDark }) {
            const { style } = document.getElementById('root');
            style.backgroundColor = backgroundColor;
            style.colorScheme = isDark ? 'dark' : 'light';
        },
    };
}
