import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's Back calls `onPress`. The handler enabled last takes precedence. */
export function useBackButton(isEnabled, onPress) {
    useEffect(() => {
        if (!isEnabled) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onPress();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled, onPress]);
}
