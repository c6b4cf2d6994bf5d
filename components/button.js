import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/use_theme';
import AppText from './app_text';
import Icon from './icon';

const VARIANTS = {
    filled: { labelColor: 'background', backgroundColor: 'accent' },
    tonal: { labelColor: 'accent', backgroundColor: 'tint' },
    destructive: { labelColor: 'background', backgroundColor: 'error' },
    plain: { labelColor: 'text' },
};
// A hexadecimal alpha of 20%.
const RIPPLE_ALPHA = '33';

/** Paper's own `Button` truncates its label, which must wrap at large text sizes. */
export default function Button({
    label,
    icon,
    variant = 'filled',
    isDisabled = false,
    isPending = false,
    onPress,
    style,
}) {
    const { colors } = useTheme();
    const { labelColor, backgroundColor } = VARIANTS[variant];
    return (
        <TouchableRipple
            role="button"
            aria-label={label}
            aria-busy={isPending}
            borderless
            disabled={isDisabled || isPending}
            onPress={() => onPress()}
            rippleColor={colors[labelColor] + RIPPLE_ALPHA}
            style={[
                styles.button,
                { backgroundColor: colors[backgroundColor] },
                isDisabled && !isPending && styles.disabled,
                style,
            ]}
        >
            <View style={styles.content}>
                {isPending ? (
                    <ActivityIndicator accessibilityLabel="Working" color={colors[labelColor]} />
                ) : (
                    icon && <Icon name={icon} color={labelColor} />
                )}
                <AppText variant="label" color={labelColor} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.card },
    disabled: { opacity: 0.38 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 14,
        paddingVertical: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
