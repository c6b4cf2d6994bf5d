import { ScrollView, StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../theme/metrics';
import { useStyles } from '../theme/use_theme';
import EmptyState from './empty_state';
import { useSafeAreaPadding } from './hooks/use_safe_area_padding';

/** A whole screen with one message, and its actions as `children`. */
export default function MessageScreen({ icon, title, message, children }) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.screen, useSafeAreaPadding()]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <EmptyState icon={icon} title={title} titleVariant="headline" message={message} />
                <View style={styles.actions}>{children}</View>
            </ScrollView>
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.header },
        content: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
        actions: { gap: CARD_GAP, paddingHorizontal: 24, paddingBottom: 24 },
    });
