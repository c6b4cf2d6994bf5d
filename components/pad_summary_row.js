import { StyleSheet, View } from 'react-native';

import { formatCount } from '../model/display_text';
import { TOUCH_TARGET } from '../theme/metrics';
import AppText from './app_text';
import Caption from './caption';
import Icon from './icon';

export default function PadSummaryRow({ pad, lineCount, children }) {
    return (
        <View style={styles.row}>
            <Icon name={pad.icon} color="accent" />
            <AppText style={styles.name}>{pad.name}</AppText>
            <Caption>{formatCount(lineCount, 'line')}</Caption>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 4,
    },
    name: { flex: 1 },
});
