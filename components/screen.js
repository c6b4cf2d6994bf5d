import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, GUTTER } from '../theme/metrics';
import { useStyles } from '../theme/use_theme';
import AppText from './app_text';
import { useSafeAreaPadding } from './hooks/use_safe_area_padding';
import IconButton from './icon_button';
import ToastArea from './toast_area';

/** The frame of a secondary screen: Back, `title`, `headerContent`, the body, and toasts. */
export default function Screen({ title, headerContent, children }) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const safeAreaPadding = useSafeAreaPadding();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.screen}
        >
            <View style={[styles.screen, safeAreaPadding]}>
                <View style={styles.header}>
                    <IconButton
                        icon="arrow-left"
                        label="Back"
                        onPress={() => navigation.goBack()}
                    />
                    {title && (
                        <AppText
                            role="heading"
                            variant="heading"
                            numberOfLines={2}
                            maxFontSizeMultiplier={1.5}
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                    )}
                    {headerContent}
                </View>
                <View style={styles.body}>{children}</View>
                <ToastArea />
            </View>
        </KeyboardAvoidingView>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.header },
        header: {
            ...CONTENT_COLUMN,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 4,
            paddingLeft: 4,
            paddingRight: GUTTER,
            paddingTop: 8,
            paddingBottom: 10,
        },
        title: { flex: 1 },
        body: { ...CONTENT_COLUMN, flex: 1 },
    });
