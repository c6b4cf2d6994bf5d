import { Animated, StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useStyles } from '../theme/use_theme';
import { useToggleAnimation } from './hooks/use_toggle_animation';
import SettingRow from './setting_row';

export default function SwitchRow({ isOn, onChange, ...rowProps }) {
    const styles = useStyles(createStyles);
    const translateX = useToggleAnimation(isOn).interpolate({
        inputRange: [0, 1],
        outputRange: [0, 20],
    });
    return (
        <SettingRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...rowProps}>
            <View style={[styles.track, isOn && styles.activeTrack]}>
                <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
            </View>
        </SettingRow>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.border },
        activeTrack: { backgroundColor: colors.accent },
        thumb: {
            width: 22,
            height: 22,
            borderRadius: RADIUS.pill,
            backgroundColor: colors.background,
        },
    });
