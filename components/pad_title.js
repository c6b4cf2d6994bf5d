import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/use_theme';
import AppText from './app_text';
import Icon from './icon';

// A longer name does not fit beside the progress chip at the full size.
const MAX_FULL_SIZE_LENGTH = 13;

/** The title row of a pad's header. Its height does not depend on `name` or on `children`. */
export default function PadTitle({ name, icon, isCompact = false, style, children }) {
    const { padFont } = useTheme();
    const variant = isCompact || name.length > MAX_FULL_SIZE_LENGTH ? 'heading' : 'title';
    return (
        <View style={[styles.row, style]}>
            {icon && <Icon name={icon} color="accent" />}
            <AppText
                role="heading"
                variant={variant}
                color="accent"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={[styles.name, padFont.bold]}
            >
                {name}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
    name: { flex: 1, textAlign: 'left' },
});
