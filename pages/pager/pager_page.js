import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
    interpolateColor,
    useAnimatedStyle,
    useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { usePadThemes } from '../../components/hooks/use_pad_themes';
import ToastArea from '../../components/toast_area';
import { PAD_IDS } from '../../model/pads';
import { useActivePad } from '../../state/notebook_context';
import { MAX_CONTENT_WIDTH } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';
import BottomBar from './bottom_bar';
import LineMenu from './line_menu';
import PadCarousel from './pad_carousel';
import PagerHeader from './pager_header';
import { createPagerStore, PagerContext } from './pager_store';
import { useAppShortcut } from './use_app_shortcut';

export default function PagerPage() {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const width = Math.min(
        useWindowDimensions().width - insets.left - insets.right,
        MAX_CONTENT_WIDTH,
    );
    const pad = useActivePad();
    const [pagerStore] = useState(createPagerStore);
    const lineMenu = useStore(pagerStore, (state) => state.lineMenu);
    useAppShortcut(pagerStore);

    const pageProgress = useSharedValue(PAD_IDS.indexOf(pad.id));
    const themesByPadId = usePadThemes();
    const headerColors = PAD_IDS.map((padId) => themesByPadId[padId].colors.header);
    const backgroundStyle = useAnimatedStyle(() => ({
        backgroundColor: interpolateColor(pageProgress.get(), [0, 1, 2], headerColors),
    }));

    return (
        <PagerContext value={pagerStore}>
            <Animated.View style={[styles.page, backgroundStyle]}>
                <KeyboardAvoidingView
                    behavior="padding"
                    keyboardVerticalOffset={-insets.bottom}
                    style={[styles.column, { width, paddingTop: insets.top }]}
                >
                    <PagerHeader pad={pad} />
                    <PadCarousel width={width} pageProgress={pageProgress} />
                    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
                        <ToastArea />
                        <BottomBar pad={pad} />
                    </View>
                </KeyboardAvoidingView>
            </Animated.View>
            {lineMenu && <LineMenu pad={pad} {...lineMenu} />}
        </PagerContext>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        page: { flex: 1 },
        column: { flex: 1, alignSelf: 'center' },
        footer: { backgroundColor: colors.background },
    });
