import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

export default function BrowserMenuItem({ action, isFocusable, onPress }) {
    const { colors } = useTheme();
    const { destructive: isDestructive, disabled: isDisabled } = action.attributes ?? {};
    const color = isDestructive ? colors.error : colors.onSurface;

    return (
        <Pressable
            role="menuitem"
            aria-label={action.title}
            tabIndex={isFocusable && !isDisabled ? 0 : -1}
            disabled={isDisabled}
            onPress={onPress}
            style={({ hovered, pressed }) => [
                styles.item,
                (hovered || pressed) && styles.highlightedItem,
                isDisabled && styles.disabledItem,
            ]}
        >
            <Text variant="bodyLarge" style={[styles.title, { color }]}>
                {action.title}
            </Text>
            {action.state === 'on' && <Icon source="check" size={24} color={color} />}
            {action.subactions && <Icon source="chevron-right" size={24} color={color} />}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    item: { flexDirection: 'row', alignItems: 'center', minHeight: 44, paddingHorizontal: 16 },
    highlightedItem: { backgroundColor: 'rgba(128, 128, 128, 0.14)' },
    disabledItem: { opacity: 0.38 },
    title: { flex: 1, paddingVertical: 8, fontSize: 17, letterSpacing: 0 },
});
