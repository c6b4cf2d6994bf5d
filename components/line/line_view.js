import { Animated, StyleSheet, Text, View } from 'react-native';

import { getLineLabel } from '../../model/display_text';
import { isLineChecked } from '../../model/lines';
import { GUTTER } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';
import { useToggleAnimation } from '../hooks/use_toggle_animation';
import Icon from '../icon';
import Touchable from '../touchable';
import LineCheckbox from './line_checkbox';
import { FLAG_WIDTH, getLineTextStyle, getRowIndent } from './line_layout';
import RowPattern from './row_pattern';
import SubnoteToggle from './subnote_toggle';

function describeLine({ flagged, parentId }) {
    return [flagged && 'Flagged', parentId !== null && 'Subnote'].filter(Boolean).join(', ');
}

/** Draws one line. Its text is a button only with `textButtonProps`. */
export default function LineView({
    line,
    subnoteCount = 0,
    isEditing = false,
    isHighlighted = false,
    isMarked = false,
    textButtonProps,
    onToggleChecked,
    onToggleCollapsed,
}) {
    const styles = useStyles(createStyles);
    const highlightOpacity = useToggleAnimation(isHighlighted, line.id);
    const label = getLineLabel(line);
    const TextContainer = textButtonProps ? Touchable : View;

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
            {line.hasCheckbox && (
                <LineCheckbox line={line} label={label} onPress={onToggleChecked} />
            )}
            <TextContainer
                accessible
                aria-label={label}
                aria-hidden={isEditing}
                accessibilityState={{ selected: isHighlighted || isMarked }}
                accessibilityValue={{ text: describeLine(line) }}
                style={[
                    styles.textContainer,
                    !line.hasCheckbox && styles.leftGutter,
                    subnoteCount === 0 && styles.rightGutter,
                ]}
                {...textButtonProps}
            >
                {line.flagged && (
                    <View style={styles.flag}>
                        <Icon name="flag-variant" color="accent" size={20} />
                    </View>
                )}
                <Text
                    allowFontScaling={false}
                    // The default of Android's text input, which must wrap at the same words.
                    textBreakStrategy="simple"
                    style={[
                        line.flagged ? styles.flaggedText : styles.text,
                        isLineChecked(line) && styles.checkedText,
                        isEditing && styles.invisible,
                    ]}
                >
                    {line.text}
                </Text>
            </TextContainer>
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
        textContainer: { flex: 1, flexDirection: 'row' },
        leftGutter: { paddingLeft: GUTTER },
        rightGutter: { paddingRight: GUTTER },
        flag: {
            width: FLAG_WIDTH,
            height: 2 * theme.lineHeight,
            left: -3,
            justifyContent: 'center',
        },
        text: { ...getLineTextStyle(theme, false), flex: 1 },
        flaggedText: { ...getLineTextStyle(theme, true), flex: 1 },
        checkedText: { color: theme.colors.mutedText, textDecorationLine: 'line-through' },
        invisible: { opacity: 0 },
    });
