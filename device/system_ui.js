import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createSystemUi() {
    SplashScreen.preventAutoHideAsync();

    return {
        hideSplashScreen: () => SplashScreen.hide(),

        setAppearance({ backgroundColor, isDark }) {
            Appearance.setColorScheme(isDark ? 'dark' : 'light');
            setBackgroundColorAsync(backgroundColor);
        },
    };
}
