import { useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/app_text';
import DividedList from '../../components/divided_list';
import { useBackButton } from '../../components/hooks/use_back_button';
import Icon from '../../components/icon';
import { useModalOverlay } from '../../components/overlay_host';
import Touchable from '../../components/touchable';
import { useNotebook } from '../../state/notebook_context';
import { GUTTER, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';
import { usePagerStore } from './pager_store';
import { useLineActions } from './use_line_actions';

const MENU_WIDTH = 240;
const ITEM_HEIGHT = 44;
const MAX_FONT_SCALE = 1.5;

/** The long-press menu. `anchor` is the touch point, in window coordinates. */
export default function LineMenu({ pad, lineId, anchor }) {
    const styles = useStyles(createStyles);
    const { haptics } = useNotebook();
    const pagerStore = usePagerStore();
    const actions = useLineActions(pad, pad.getLine(lineId));
    const { x, y, width } = useMenuFrame(anchor, actions.length);
    const closeMenu = useCallback(() => pagerStore.setState({ lineMenu: null }), [pagerStore]);
    // Paper's Menu closes on Back, but lets the event through to the screen behind it.
    useBackButton(true, closeMenu);
    useModalOverlay();
    useEffect(() => haptics.playLight(), [haptics]);

    function renderAction({ id, title, icon, isDestructive, onSelect }) {
        const color = isDestructive ? 'error' : 'text';
        function selectAction() {
            closeMenu();
            onSelect();
        }
        return (
            <Touchable
                key={id}
                role="menuitem"
                aria-label={title}
                onPress={selectAction}
                style={styles.item}
            >
                <AppText color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {title}
                </AppText>
                <Icon name={icon} color={color} />
            </Touchable>
        );
    }

    return (
        <Menu
            visible
            anchor={{ x, y }}
            elevation={3}
            onDismiss={closeMenu}
            contentStyle={[styles.menu, { width }]}
        >
            <DividedList role="menu">{actions.map(renderAction)}</DividedList>
        </Menu>
    );
}

/** Below the finger where there is room, else above it. Paper's `Menu` ignores an open keyboard. */
function useMenuFrame(anchor, itemCount) {
    const insets = useSafeAreaInsets();
    const windowSize = useWindowDimensions();
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
    const width = Math.min(
        MENU_WIDTH * Math.min(windowSize.fontScale, MAX_FONT_SCALE),
        windowSize.width - 2 * GUTTER,
    );
    const height = itemCount * (ITEM_HEIGHT + 1);
    const maxY = windowSize.height - Math.max(keyboardHeight, insets.bottom) - height - GUTTER;
    const yBelow = anchor.y + TOUCH_TARGET / 2;
    const yAbove = anchor.y - TOUCH_TARGET / 2 - height;
    return {
        x: Math.max(GUTTER, Math.min(anchor.x - width / 2, windowSize.width - width - GUTTER)),
        y: yBelow <= maxY ? yBelow : Math.max(yAbove, insets.top),
        width,
    };
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        menu: {
            paddingVertical: 0,
            paddingHorizontal: GUTTER,
            borderRadius: RADIUS.card,
            borderWidth: 1,
            borderColor: colors.divider,
        },
        item: {
            height: ITEM_HEIGHT,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-between',
        },
    });
