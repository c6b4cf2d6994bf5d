import { useCallback, useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { PAD_IDS } from '../../model/pads';
import { useActivePad, useNotebook } from '../../state/notebook_context';
import { useTheme } from '../../theme/use_theme';
import PadPage from './pad_page';
import { usePagerStore } from './pager_store';

const renderPage = ({ item }) => <PadPage padId={item} />;

export default function PadCarousel({ width, pageProgress }) {
    const { activatePad } = useNotebook();
    const activeIndex = PAD_IDS.indexOf(useActivePad().id);
    const isEditorTouched = useStore(usePagerStore(), (state) => state.isEditorTouched);
    const duration = useTheme().motionDurationMs;
    const scrollOffset = useSharedValue(-activeIndex * width);
    const activatePage = useCallback((index) => activatePad(PAD_IDS[index]), [activatePad]);

    // The carousel's own scrollTo ignores a target that is less than half a page away.
    useEffect(() => {
        scrollOffset.set(withTiming(-activeIndex * width, { duration }));
    }, [scrollOffset, activeIndex, width, duration]);

    const configurePanGesture = useCallback(
        (gesture) => {
            gesture.activeOffsetX([-15, 15]).failOffsetY([-10, 10]);
            // By itself, the carousel changes page only on a flick and reverts any slow drag.
            gesture.onEnd(() => {
                'worklet';
                const nearestIndex = Math.round(-scrollOffset.get() / width);
                scheduleOnRN(activatePage, nearestIndex);
            });
        },
        [scrollOffset, width, activatePage],
    );

    return (
        <Carousel
            testID="pad-carousel"
            data={PAD_IDS}
            renderItem={renderPage}
            defaultIndex={activeIndex}
            overscrollEnabled={false}
            scrollEnabled={!isEditorTouched}
            animation={{ type: 'timing', duration }}
            scrollOffsetValue={scrollOffset}
            progress={pageProgress}
            onConfigurePanGesture={configurePanGesture}
            onSnapToItem={activatePage}
            style={{ flex: 1, width }}
        />
    );
}
