import { Animated, StyleSheet } from 'react-native';

import { getLineLabel } from '../../model/display_text';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';
import { useToggleAnimation } from '../hooks/use_toggle_animation';
import Icon from '../icon';
import Touchable from '../touchable';

export default function LineCheckbox({ line, onPress }) {
    const styles = useStyles(createStyles);
    const opacity = useToggleAnimation(line.checked, line.id);
    return (
        <Touchable
            role="checkbox"
            aria-label={getLineLabel(line)}
            aria-checked={line.checked}
            disabled={!onPress}
            onPress={onPress}
            style={styles.target}
        >
            <Icon name="checkbox-blank-outline" color="mutedText" />
            <Animated.View style={[styles.checkedIcon, { opacity }]}>
                <Icon name="checkbox-marked" color="accent" />
            </Animated.View>
        </Touchable>
    );
}

const createStyles = ({ lineHeight }) =>
    StyleSheet.create({
        target: {
            width: TOUCH_TARGET,
            height: 2 * lineHeight,
            alignItems: 'center',
            justifyContent: 'center',
        },
        checkedIcon: { position: 'absolute' },
    });
