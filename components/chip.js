import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/use_theme';
import AppText from './app_text';
import Icon from './icon';

const VARIANTS = {
    tonal: { labelColor: 'accent', backgroundColor: 'tint', borderColor: 'tint' },
    filled: { labelColor: 'background', backgroundColor: 'accent', borderColor: 'accent' },
    outlined: { labelColor: 'text', borderColor: 'border' },
};

export default function Chip({ label, icon, variant = 'tonal' }) {
    const { colors } = useTheme();
    const { labelColor, backgroundColor, borderColor } = VARIANTS[variant];
    return (
        <View
            style={[
                styles.chip,
                { backgroundColor: colors[backgroundColor], borderColor: colors[borderColor] },
            ]}
        >
            {icon && <Icon name={icon} color={labelColor} size={16} />}
            <AppText
                variant="captionBold"
                color={labelColor}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 11,
        paddingVertical: 5,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
    label: { flexShrink: 1 },
});
