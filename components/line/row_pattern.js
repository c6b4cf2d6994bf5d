import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/use_theme';
import Rules from './rules';

/** The horizontal part of the theme's pattern behind one row. */
export default memo(function RowPattern() {
    const { pattern, colors, lineHeight } = useTheme();
    if (pattern === 'none') return null;
    if (pattern === 'grid') return <Rules spacing={lineHeight} color={colors.grid} />;
    return (
        <View
            style={[
                styles.rule,
                { backgroundColor: pattern === 'legal' ? colors.rule : colors.divider },
            ]}
        />
    );
});

const styles = StyleSheet.create({
    rule: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 1 },
});
