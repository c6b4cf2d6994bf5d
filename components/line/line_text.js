import { useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getLineLabel } from '../../model/display_text';
import { isLineChecked } from '../../model/lines';
import { findTapOffset } from '../../model/tap_offset';
import { GUTTER } from '../../theme/metrics';
import { useStyles, useTheme } from '../../theme/use_theme';
import Icon from '../icon';
import Touchable from '../touchable';
import { FLAG_WIDTH, getLineTextStyle } from './line_layout';

function describeLine({ flagged, parentId }) {
    return [flagged && 'Flagged', parentId !== null && 'Subnote'].filter(Boolean).join(', ');
}

/**
 * A line's flag and text. With `onEdit` it is a button, which takes `buttonProps` too. `onEdit`
 * receives the tapped text offset, or undefined if the text itself was not tapped.
 */
export default function LineText({ line, hasChevron, isEditing, isSelected, onEdit, buttonProps }) {
    const styles = useStyles(createStyles);
    const { lineHeight } = useTheme();
    const wrappedLinesRef = useRef([]);
    const textRef = useRef(null);

    // The event's location is relative to its target, which can also be the flag or the padding.
    function editAtTap(event) {
        const wrappedLines = wrappedLinesRef.current;
        if (wrappedLines.length === 0 || event.target !== textRef.current) return onEdit();
        const { locationX, locationY } = event.nativeEvent;
        return onEdit(findTapOffset(wrappedLines, { x: locationX, y: locationY - lineHeight / 2 }));
    }

    const Container = onEdit ? Touchable : View;
    return (
        <Container
            accessible
            aria-label={getLineLabel(line)}
            aria-hidden={isEditing}
            accessibilityState={{ selected: isSelected }}
            accessibilityValue={{ text: describeLine(line) }}
            style={[
                styles.container,
                {
                    paddingLeft: line.hasCheckbox ? 0 : GUTTER,
                    paddingRight: hasChevron ? 0 : GUTTER,
                },
            ]}
            {...(onEdit && {
                onPress: editAtTap,
                onAccessibilityTap: () => onEdit(),
                ...buttonProps,
            })}
        >
            {line.flagged && (
                <View style={styles.flag}>
                    <Icon name="flag-variant" color="accent" size={20} />
                </View>
            )}
            <Text
                ref={textRef}
                allowFontScaling={false}
                // The default of Android's text input, which must wrap at the same words.
                textBreakStrategy="simple"
                onTextLayout={({ nativeEvent }) => (wrappedLinesRef.current = nativeEvent.lines)}
                style={[
                    line.flagged ? styles.flaggedText : styles.text,
                    isLineChecked(line) && styles.checkedText,
                    isEditing && styles.invisible,
                ]}
            >
                {line.text}
            </Text>
        </Container>
    );
}

const createStyles = (theme) =>
    StyleSheet.create({
        container: { flex: 1, minHeight: 2 * theme.lineHeight, flexDirection: 'row' },
        flag: {
            width: FLAG_WIDTH,
            height: 2 * theme.lineHeight,
            left: -3,
            justifyContent: 'center',
        },
        text: { ...getLineTextStyle(theme, false), flex: 1, minWidth: 0 },
        flaggedText: { ...getLineTextStyle(theme, true), flex: 1, minWidth: 0 },
        checkedText: { color: theme.colors.mutedText, textDecorationLine: 'line-through' },
        invisible: { opacity: 0 },
    });
