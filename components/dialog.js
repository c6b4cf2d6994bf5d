import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS } from '../theme/metrics';
import { useStyles } from '../theme/use_theme';
import AppText from './app_text';
import Caption from './caption';
import { useModalOverlay } from './overlay_host';

/**
 * Open for as long as it is mounted. `isPending` blocks dismissal, and `hasInput` blocks dismissal
 * by a tap outside. A text field's state must live inside `children`: `Portal` delivers props one
 * render late, which would move the cursor.
 */
export default function Dialog({
    title,
    subtitle,
    isCentered = false,
    isPending = false,
    hasInput = false,
    onDismiss,
    children,
}) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
    useModalOverlay();

    const size = {
        width: Math.min(width - 2 * GUTTER, width > 600 ? 420 : 342),
        maxHeight: height - insets.top - insets.bottom - keyboardHeight - GUTTER,
    };
    return (
        <Portal>
            <Modal
                visible
                dismissable={!isPending && !hasInput}
                dismissableBackButton={!isPending}
                onDismiss={isPending ? undefined : onDismiss}
                overlayAccessibilityLabel="Close dialog"
                style={{ paddingBottom: keyboardHeight }}
                contentContainerStyle={styles.surface}
            >
                <ScrollView
                    role="dialog"
                    aria-label={title}
                    keyboardShouldPersistTaps="handled"
                    alwaysBounceVertical={false}
                    style={[styles.dialog, size]}
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.heading}>
                        <AppText
                            role="heading"
                            variant="heading"
                            style={isCentered && styles.centered}
                        >
                            {title}
                        </AppText>
                        {subtitle && <Caption>{subtitle}</Caption>}
                    </View>
                    {children}
                </ScrollView>
            </Modal>
        </Portal>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        surface: { alignSelf: 'center', borderRadius: RADIUS.sheet, shadowColor: 'transparent' },
        dialog: { flexGrow: 0, borderRadius: RADIUS.sheet, backgroundColor: colors.background },
        content: { gap: 12, padding: 24, paddingBottom: 20 },
        heading: { gap: 2 },
        centered: { textAlign: 'center' },
    });
