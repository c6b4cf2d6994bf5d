import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Caption from '../../components/caption';
import Icon from '../../components/icon';
import { formatNumber } from '../../model/display_text';
import { usePadProperties } from '../../state/notebook_context';
import { createPalette } from '../../theme/palette';
import { useTheme } from '../../theme/use_theme';

export default function ResultGroupHeader({ pad, matchCount }) {
    const { name, icon, accentColor } = usePadProperties(pad);
    const bgColor = useTheme().colors.background;
    // This pad's accent, made readable on the background of the active pad.
    const color = useMemo(
        () => createPalette({ accentColor, bgColor }).colors.accent,
        [accentColor, bgColor],
    );
    return (
        <View style={styles.header}>
            <Icon name={icon} color={color} />
            <AppText role="heading" variant="bodyBold" style={[styles.name, { color }]}>
                {name}
            </AppText>
            <Caption>{formatNumber(matchCount)}</Caption>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 12 },
    name: { flex: 1 },
});
