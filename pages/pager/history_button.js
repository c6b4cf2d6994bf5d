import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import IconButton from '../../components/icon_button';
import Touchable from '../../components/touchable';
import { TOUCH_TARGET } from '../../theme/metrics';

const BUTTONS_BY_STACK = {
    undo: { label: 'Undo', icon: 'undo-variant', actionName: 'undoEdit', announcement: 'Undone' },
    redo: { label: 'Redo', icon: 'redo-variant', actionName: 'redoEdit', announcement: 'Redone' },
};

export default function HistoryButton({ pad, stack, isLabelVisible = false }) {
    const { label, icon, actionName, announcement } = BUTTONS_BY_STACK[stack];
    const isDisabled = useStore(pad, (state) => state.history[stack].length === 0);

    function applyHistoryEntry() {
        if (pad.actions[actionName]()) AccessibilityInfo.announceForAccessibility(announcement);
    }

    if (!isLabelVisible) {
        return (
            <IconButton
                icon={icon}
                label={label}
                isDisabled={isDisabled}
                onPress={applyHistoryEntry}
            />
        );
    }
    const color = isDisabled ? 'disabled' : 'text';
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={applyHistoryEntry}
            style={styles.button}
        >
            <Icon name={icon} color={color} />
            <AppText variant="label" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 12,
    },
});
