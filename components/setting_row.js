import { StyleSheet, View } from 'react-native';

import AppText from './app_text';
import Caption from './caption';
import Touchable from './touchable';

/** A tappable row. `value` moves below the label when both do not fit. `children` ends the row. */
export default function SettingRow({
    label,
    description,
    value,
    isDense = false,
    children,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={label}
            accessibilityHint={description}
            accessibilityValue={{ text: value }}
            style={[styles.row, isDense && styles.dense]}
            {...touchableProps}
        >
            <View style={styles.texts}>
                <View style={styles.labelAndValue}>
                    <AppText>{label}</AppText>
                    {value && <AppText color="mutedText">{value}</AppText>}
                </View>
                {description && <Caption>{description}</Caption>}
            </View>
            {children}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 55,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 10,
    },
    dense: { marginVertical: -8 },
    texts: { flex: 1 },
    labelAndValue: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 12,
    },
});
