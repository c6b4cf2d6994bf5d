import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { selectIsContentHidden } from '../state/app_lock_store';
import { useNotebook } from '../state/notebook_context';
import { useServices } from '../state/services_context';
import { MIN_TOUCH_TARGET, RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/use_theme';
import Icon from './icon';

/**
 * @typedef {object} MenuItem
 * @property {string} id
 * @property {string} title
 * @property {string} [symbol] An SF Symbol, shown on iOS.
 * @property {boolean} [isDestructive]
 * @property {boolean} [isDisabled]
 * @property {() => void} [onSelect]
 * @property {MenuItem[]} [items] Makes the item a titled section.
 */

function convertToNativeAction(
    { id, title, symbol, isDestructive = false, isDisabled = false, items },
    colors,
) {
    if (items) {
        const subactions = items.map((item) => convertToNativeAction(item, colors));
        return { id, title, displayInline: true, subactions };
    }
    const image = { image: symbol, imageColor: isDestructive ? colors.error : colors.text };
    return {
        id,
        title,
        attributes: { destructive: isDestructive, disabled: isDisabled },
        ...Platform.select({ ios: image }),
    };
}

/** A button that opens the platform's own menu. */
export default function MenuButton({ label, icon = 'dots-vertical', iconColor, items }) {
    const { MenuView } = useServices();
    const { colors, isDark } = useTheme();
    const [isOpen, setIsOpen] = useState(false);
    const isContentHidden = useStore(useNotebook().appLock, selectIsContentHidden);

    function selectItem({ nativeEvent }) {
        setIsOpen(false);
        const selectableItems = items.flatMap((item) => item.items ?? item);
        selectableItems.find((item) => item.id === nativeEvent.event)?.onSelect();
    }

    return (
        <MenuView
            // Remounting closes a native menu, which would otherwise stay above the lock screen.
            key={isContentHidden}
            actions={items.map((item) => convertToNativeAction(item, colors))}
            isAnchoredToRight
            themeVariant={isDark ? 'dark' : 'light'}
            onOpenMenu={() => setIsOpen(true)}
            onCloseMenu={() => setIsOpen(false)}
            onPressAction={selectItem}
            // On iOS the menu view itself is the accessibility element.
            {...Platform.select({
                ios: { accessibilityRole: 'button', accessibilityLabel: label },
            })}
        >
            <View
                accessible
                role="button"
                aria-label={label}
                style={[styles.button, isOpen && { backgroundColor: colors.tint }]}
            >
                <Icon name={icon} color={iconColor} />
            </View>
        </MenuView>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
    },
});
