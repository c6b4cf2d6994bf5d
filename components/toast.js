import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { CONTENT_COLUMN, GUTTER, RADIUS, TOUCH_TARGET } from '../theme/metrics';
import AppText from './app_text';
import { useAnnouncement } from './hooks/use_announcement';
import Icon from './icon';
import Touchable from './touchable';

/** Has a close button only with `onDismiss`. */
export default function Toast({ message, action, onDismiss }) {
    useAnnouncement(message);
    return (
        <Snackbar
            visible
            elevation={0}
            accessibilityLiveRegion="none"
            duration={Infinity}
            onDismiss={onDismiss}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
            contentStyle={styles.content}
        >
            <View style={styles.row}>
                <AppText
                    role="alert"
                    color="background"
                    maxFontSizeMultiplier={1.5}
                    style={styles.message}
                >
                    {message}
                </AppText>
                {action && (
                    <Touchable onPress={() => action.onPress()} style={styles.button}>
                        <AppText variant="label" color="header" maxFontSizeMultiplier={1.5}>
                            {action.label}
                        </AppText>
                    </Touchable>
                )}
                {onDismiss && (
                    <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.button}>
                        <Icon name="close" color="background" />
                    </Touchable>
                )}
            </View>
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    // In the layout instead of over it, so that a toast never covers the edited line or a button.
    wrapper: { ...CONTENT_COLUMN, position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
    toast: { marginHorizontal: GUTTER, marginVertical: 8, borderRadius: RADIUS.field },
    content: { marginHorizontal: 0, marginVertical: 0 },
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        paddingRight: 4,
    },
    message: { flex: 1, paddingVertical: 10, fontSize: 15, lineHeight: 20 },
    button: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 12 },
});
