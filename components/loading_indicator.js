import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/use_theme';

export default function LoadingIndicator({ label }) {
    const { colors } = useTheme();
    return (
        <ActivityIndicator
            accessible
            aria-label={label}
            color={colors.accent}
            style={styles.indicator}
        />
    );
}

const styles = StyleSheet.create({
    indicator: { flexGrow: 1, padding: 32 },
});
