import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from '../../theme/use_theme';

/**
 * An `Animated.Value` that moves to 1 while `isOn` and to 0 otherwise. It jumps instead when
 * `itemId` changes, so that a recycled list cell does not animate.
 */
export function useToggleAnimation(isOn, itemId) {
    const { motionDurationMs } = useTheme();
    const [progress] = useState(() => new Animated.Value(Number(isOn)));
    const previousRef = useRef({ isOn, itemId });

    useLayoutEffect(() => {
        const previous = previousRef.current;
        previousRef.current = { isOn, itemId };
        if (previous.isOn === isOn) return;
        if (previous.itemId !== itemId || motionDurationMs === 0) {
            progress.setValue(Number(isOn));
        } else {
            Animated.timing(progress, {
                toValue: Number(isOn),
                duration: motionDurationMs,
                easing: Easing.out(Easing.cubic),
                useNativeDriver: true,
            }).start();
        }
    }, [isOn, itemId, motionDurationMs, progress]);

    return progress;
}
