import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext(null);

/** Hides the screen from screen readers for as long as the calling component is mounted. */
export function useModalOverlay() {
    const setOverlayCount = useContext(SetOverlayCountContext);
    useEffect(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, [setOverlayCount]);
}

/** Where dialogs and menus are drawn. Android has no equivalent of `accessibilityViewIsModal`. */
export default function OverlayHost({ children }) {
    const [overlayCount, setOverlayCount] = useState(0);
    return (
        <SetOverlayCountContext value={setOverlayCount}>
            <Portal.Host>
                <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
        </SetOverlayCountContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
