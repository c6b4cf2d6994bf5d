import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Reanimated's hook gives the value at launch. This one also follows later changes. */
export function useReduceMotion() {
    const [isEnabled, setIsEnabled] = useState(useReducedMotion());
    useEffect(() => {
        const subscription = AccessibilityInfo.addEventListener(
            'reduceMotionChanged',
            setIsEnabled,
        );
        return () => subscription.remove();
    }, []);
    return isEnabled;
}
