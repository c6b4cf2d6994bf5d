import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { selectIsContentHidden } from '../../state/app_lock_store';
import { useNotebook } from '../../state/notebook_context';
import LockScreen from './lock_screen';

/**
 * `children` mount after the first unlock. Later locks hide them but keep them mounted, so that
 * unlocking returns to the same screen, dialog, line and cursor.
 */
export default function AppLockGate({ children }) {
    const { appLock } = useNotebook();
    // Hidden is not always locked: Android's share sheet also moves the app to the background.
    const isHidden = useStore(appLock, selectIsContentHidden);
    const isLocked = useStore(appLock, (state) => state.isLocked);
    const [hasUnlocked, setHasUnlocked] = useState(false);
    if (!isHidden && !hasUnlocked) setHasUnlocked(true);

    return (
        <>
            <View
                aria-hidden={isHidden}
                collapsable={false}
                style={[styles.content, isHidden && styles.hidden]}
            >
                {hasUnlocked && children}
            </View>
            {isLocked && <LockScreen />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    hidden: { opacity: 0, pointerEvents: 'none' },
});
