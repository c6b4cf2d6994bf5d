import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme/use_theme';
import Rules from './rules';

/** The surface behind a pad's rows, with the vertical part of the theme's pattern. */
export default function Sheet({ style, children }) {
    const styles = useStyles(createStyles);
    const { pattern, colors, lineHeight } = useTheme();
    return (
        <View style={[styles.sheet, style]}>
            {pattern === 'grid' && <Rules isVertical spacing={lineHeight} color={colors.grid} />}
            {children}
            {pattern === 'legal' && <View style={styles.margin} />}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        sheet: { overflow: 'hidden', backgroundColor: colors.background },
        margin: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            left: 7,
            width: 6,
            borderLeftWidth: 1,
            borderRightWidth: 1,
            borderColor: colors.margin,
            pointerEvents: 'none',
        },
    });
