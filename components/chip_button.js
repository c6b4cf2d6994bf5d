import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../theme/metrics';
import Chip from './chip';
import Touchable from './touchable';

export default function ChipButton({ label, icon, variant, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.target} {...touchableProps}>
            <Chip label={label} icon={icon} variant={variant} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { maxWidth: '100%', minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
