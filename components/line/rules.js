import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent with parallel rules, `spacing` apart. */
export default function Rules({ spacing, color, isVertical = false }) {
    // One row of text has two rules, so most rows need no second render.
    const [ruleCount, setRuleCount] = useState(2);
    const ruleStyle = isVertical
        ? { width: spacing, borderRightWidth: 1, borderColor: color }
        : { height: spacing, borderBottomWidth: 1, borderColor: color };

    function updateRuleCount({ nativeEvent: { layout } }) {
        setRuleCount(Math.round((isVertical ? layout.width : layout.height) / spacing));
    }

    return (
        <View
            onLayout={updateRuleCount}
            style={[StyleSheet.absoluteFill, styles.rules, isVertical && styles.vertical]}
        >
            {Array.from({ length: ruleCount }, (_, index) => (
                <View key={index} style={ruleStyle} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    rules: { overflow: 'hidden', pointerEvents: 'none' },
    vertical: { flexDirection: 'row' },
});
