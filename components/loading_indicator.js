import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/use_theme';
import Caption from './caption';

export default function LoadingIndicator({ label }) {
    const { colors } = useTheme();
    return (
        <View style={styles.container}>
            <ActivityIndicator accessible accessibilityLabel={label} color={colors.accent} />
            <Caption aria-hidden>{label}</Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 32,
    },
});
