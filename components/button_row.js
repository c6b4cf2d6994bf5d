import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** Buttons of equal width. They stack when each would be narrower than `minButtonWidth`. */
export default function ButtonRow({ minButtonWidth = 128, children }) {
    const { fontScale } = useWindowDimensions();
    const cellStyle = [styles.cell, { flexBasis: minButtonWidth * fontScale }];
    return (
        <View style={styles.row}>
            {Children.map(children, (button) => (
                <View style={cellStyle}>{button}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    cell: { flexGrow: 1, flexShrink: 1 },
});
