import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../../components/button';
import { GUTTER, RADIUS } from '../../theme/metrics';
import HistoryButton from './history_button';

// The width of the three labelled buttons at a font scale of 1.
const LABELLED_BAR_WIDTH = 350;

export default function IdleBar({ pad }) {
    const { width, fontScale } = useWindowDimensions();
    const isLabelVisible = width >= LABELLED_BAR_WIDTH * fontScale;
    return (
        <View style={styles.bar}>
            <HistoryButton pad={pad} stack="undo" isLabelVisible={isLabelVisible} />
            <HistoryButton pad={pad} stack="redo" isLabelVisible={isLabelVisible} />
            <Button
                label="Add line"
                icon="plus"
                onPress={pad.actions.addLine}
                style={styles.addButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: 8,
        paddingLeft: 8,
        paddingRight: GUTTER,
    },
    addButton: {
        minHeight: 52,
        flexShrink: 1,
        marginLeft: 'auto',
        paddingLeft: 2,
        paddingRight: 6,
        borderRadius: RADIUS.pill,
    },
});
