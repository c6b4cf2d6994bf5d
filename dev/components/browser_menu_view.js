import { Fragment, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Divider, Menu, Text } from 'react-native-paper';

import BrowserMenuItem from './browser_menu_item';

const MENU_WIDTH = 240;
// Paper mirrors a menu around its anchor if it comes closer than this to the window's edge.
const WINDOW_MARGIN = 8;

/** Expands inline sections in place. `section` is null for a row outside any section. */
function createRows(actions, section = null) {
    return actions
        .filter((action) => !action.attributes?.hidden)
        .flatMap((action) =>
            action.displayInline && action.subactions
                ? createRows(action.subactions, action)
                : [{ action, section }],
        );
}

/** Implements `MenuView` from `@react-native-menu/menu`. The child supplies the button role. */
export default function BrowserMenuView({
    actions,
    isAnchoredToRight,
    onPressAction,
    onOpenMenu,
    onCloseMenu,
    style,
    testID,
    children,
}) {
    const { width: windowWidth, height: windowHeight } = useWindowDimensions();
    const anchorRef = useRef(null);
    const [menu, setMenu] = useState(null);

    function openMenu(event) {
        event.stopPropagation();
        // Paper focuses the first focusable item, but a native menu never blurs a text input.
        const isFocusable = !document.activeElement.matches('input, textarea');
        anchorRef.current.measureInWindow((x, y, width, height) => {
            const preferredX = isAnchoredToRight ? x + width - MENU_WIDTH : x;
            const anchor = {
                x: Math.min(preferredX, windowWidth - MENU_WIDTH - WINDOW_MARGIN),
                y: y < windowHeight / 2 ? y + height : y,
            };
            setMenu({ anchor, isFocusable, submenu: null });
            onOpenMenu?.();
        });
    }

    function closeMenu() {
        setMenu(null);
        onCloseMenu?.();
    }

    function selectAction(action) {
        if (action.subactions) {
            setMenu({ ...menu, submenu: action });
            return;
        }
        closeMenu();
        onPressAction?.({ nativeEvent: { event: action.id } });
    }

    function renderRow({ action, section }, index, rows) {
        const isSectionStart = section !== rows[index - 1]?.section;
        return (
            <Fragment key={action.id ?? action.title}>
                {index > 0 && (
                    <Divider style={isSectionStart ? styles.sectionDivider : styles.divider} />
                )}
                {isSectionStart && Boolean(section?.title) && (
                    <Text variant="bodyMedium" style={styles.sectionTitle}>
                        {section.title}
                    </Text>
                )}
                <BrowserMenuItem
                    action={action}
                    isFocusable={menu.isFocusable}
                    onPress={() => selectAction(action)}
                />
            </Fragment>
        );
    }

    return (
        <View ref={anchorRef} style={[styles.anchor, style]} testID={testID} onClick={openMenu}>
            {children}
            {menu && (
                // Paper measures a menu only when it opens, so a submenu needs a new key.
                <Menu
                    key={menu.submenu?.title}
                    visible
                    anchor={menu.anchor}
                    onDismiss={closeMenu}
                    keyboardShouldPersistTaps="always"
                    contentStyle={styles.menu}
                >
                    <View role="menu">
                        {createRows(menu.submenu?.subactions ?? actions).map(renderRow)}
                    </View>
                </Menu>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    anchor: { cursor: 'pointer' },
    menu: {
        width: MENU_WIDTH,
        paddingVertical: 0,
        borderRadius: 16,
        overflow: 'hidden',
        boxShadow: '0 8px 28px rgba(0, 0, 0, 0.22)',
    },
    divider: { height: 1, marginHorizontal: 16 },
    sectionTitle: { paddingHorizontal: 16, paddingTop: 10, opacity: 0.75 },
    sectionDivider: { height: 6, opacity: 0.6 },
});
