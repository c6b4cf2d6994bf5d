import { Animated, StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme/use_theme';
import { useToggleAnimation } from '../hooks/use_toggle_animation';
import LineCheckbox from './line_checkbox';
import { getRowIndent } from './line_layout';
import LineText from './line_text';
import RowPattern from './row_pattern';
import SubnoteToggle from './subnote_toggle';

/** Draws one line. Without `onEdit` and `onToggleChecked` it is read-only. */
export default function LineView({
    line,
    subnoteCount = 0,
    isEditing = false,
    isHighlighted = false,
    isMarked = false,
    textButtonProps,
    onEdit,
    onToggleChecked,
    onToggleCollapsed,
}) {
    const styles = useStyles(createStyles);
    const highlightOpacity = useToggleAnimation(isHighlighted, line.id);

    return (
        <View
            testID={isHighlighted ? 'highlighted-line' : 'line'}
            style={[styles.row, isEditing && styles.tinted, { paddingLeft: getRowIndent(line) }]}
        >
            <Animated.View
                style={[StyleSheet.absoluteFill, styles.tinted, { opacity: highlightOpacity }]}
            />
            <RowPattern />
            {line.parentId !== null && <View style={styles.subnoteGuide} />}
            {isMarked && <View style={styles.marker} />}
            {line.hasCheckbox && <LineCheckbox line={line} onPress={onToggleChecked} />}
            <LineText
                line={line}
                hasChevron={subnoteCount > 0}
                isEditing={isEditing}
                isSelected={isHighlighted || isMarked}
                onEdit={onEdit}
                buttonProps={textButtonProps}
            />
            {subnoteCount > 0 && (
                <SubnoteToggle
                    line={line}
                    subnoteCount={subnoteCount}
                    onPress={onToggleCollapsed}
                />
            )}
        </View>
    );
}

const createStyles = (theme) =>
    StyleSheet.create({
        row: { minHeight: 2 * theme.lineHeight, flexDirection: 'row' },
        tinted: { backgroundColor: theme.colors.highlight },
        subnoteGuide: {
            position: 'absolute',
            top: 0,
            bottom: 0,
            left: 27,
            width: 2,
            backgroundColor: theme.colors.guide,
        },
        marker: {
            position: 'absolute',
            top: 10,
            bottom: 10,
            left: 0,
            width: 4,
            borderTopRightRadius: 4,
            borderBottomRightRadius: 4,
            backgroundColor: theme.colors.accent,
        },
    });
