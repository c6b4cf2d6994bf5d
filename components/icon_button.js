import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/use_theme';
import Icon from './icon';
import Touchable from './touchable';

const VARIANTS = {
    plain: { iconColor: 'text' },
    muted: { iconColor: 'mutedText' },
    tonal: { iconColor: 'accent', backgroundColor: 'tint' },
    filled: { iconColor: 'background', backgroundColor: 'accent' },
};

export default function IconButton({
    icon,
    label,
    variant = 'plain',
    isDisabled = false,
    style,
    ...touchableProps
}) {
    const { colors } = useTheme();
    const { iconColor, backgroundColor } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            style={[styles.button, { backgroundColor: colors[backgroundColor] }, style]}
            {...touchableProps}
        >
            <Icon name={icon} color={isDisabled ? 'disabled' : iconColor} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        minWidth: MIN_TOUCH_TARGET,
        height: TOUCH_TARGET,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
    },
});
