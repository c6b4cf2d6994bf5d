import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/use_theme';
import AppText from './app_text';
import Icon from './icon';

// A longer name does not fit beside the progress chip at the full size.
const MAX_FULL_SIZE_LENGTH = 12;

/** The title row of a pad's header. Its height does not depend on `name` or on `children`. */
export default function PadTitle({ name, icon, isCompact = false, style, children }) {
    const { padFont } = useTheme();
    const isLong = name.length > MAX_FULL_SIZE_LENGTH;
    return (
        <View style={[styles.row, style]}>
            {icon && <Icon name={icon} color="accent" />}
            <AppText
                role="heading"
                variant={isCompact ? 'heading' : 'title'}
                color="accent"
                numberOfLines={isLong ? 2 : 1}
                maxFontSizeMultiplier={1.3}
                style={[styles.name, padFont.bold, isLong && styles.longName]}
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
    longName: { fontSize: 19, lineHeight: MIN_TOUCH_TARGET / 2 },
});
