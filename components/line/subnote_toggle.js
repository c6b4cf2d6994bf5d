import { Animated, StyleSheet } from 'react-native';

import { formatCount } from '../../model/display_text';
import { useStyles } from '../../theme/use_theme';
import Caption from '../caption';
import { useToggleAnimation } from '../hooks/use_toggle_animation';
import Icon from '../icon';
import Touchable from '../touchable';
import { getChevronWidth } from './line_layout';

const MAX_SHOWN_COUNT = 99;

export default function SubnoteToggle({ line, subnoteCount, onPress }) {
    const styles = useStyles(createStyles);
    const rotate = useToggleAnimation(!line.collapsed, line.id).interpolate({
        inputRange: [0, 1],
        outputRange: ['0deg', '90deg'],
    });
    return (
        <Touchable
            aria-label={line.collapsed ? 'Unfold subnotes' : 'Fold subnotes'}
            aria-expanded={!line.collapsed}
            accessibilityValue={{ text: formatCount(subnoteCount, 'subnote') }}
            onPress={onPress}
            style={[styles.target, { width: getChevronWidth(line) }]}
        >
            {line.collapsed && (
                <Caption variant="captionBold" maxFontSizeMultiplier={1.3}>
                    {subnoteCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : subnoteCount}
                </Caption>
            )}
            <Animated.View style={{ transform: [{ rotate }] }}>
                <Icon name="chevron-right" color="mutedText" />
            </Animated.View>
        </Touchable>
    );
}

const createStyles = ({ lineHeight }) =>
    StyleSheet.create({
        target: {
            height: 2 * lineHeight,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'flex-end',
            paddingRight: 12,
        },
    });
