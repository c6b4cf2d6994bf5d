import { useCallback, useEffect, useEffectEvent } from 'react';
import { I18nManager } from 'react-native';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { PAD_IDS } from '../../model/pads';
import { useActivePad, useNotebook } from '../../state/notebook_context';
import { useTheme } from '../../theme/use_theme';
import PadPage from './pad_page';
import { usePagerStore } from './pager_store';

// The sign of a finger's movement toward the next page.
const PAGE_DIRECTION = I18nManager.isRTL ? 1 : -1;
const MOMENTUM_SECONDS = 0.3;

/** The neighbouring page nearest to where the drag would end. The units are pages and seconds. */
function findSnapIndex(position, velocity) {
    'worklet';
    const index = clamp(
        Math.round(position + velocity * MOMENTUM_SECONDS),
        Math.floor(position),
        Math.ceil(position),
    );
    return clamp(index, 0, PAD_IDS.length - 1);
}

const renderPage = ({ item }) => <PadPage padId={item} />;

export default function PadCarousel({ width, pageProgress }) {
    const { activatePad } = useNotebook();
    const activeIndex = PAD_IDS.indexOf(useActivePad().id);
    const isEditorTouched = useStore(usePagerStore(), (state) => state.isEditorTouched);
    const duration = useTheme().motionDurationMs;
    const scrollOffset = useSharedValue(-activeIndex * width);

    // The carousel's own scrollTo ignores a target that is less than half a page away.
    const scrollToPage = useEffectEvent((index) =>
        scrollOffset.set(withTiming(-index * width, { duration })),
    );
    // Not on a change of `width`: the carousel rescales the offset itself.
    useEffect(() => {
        scrollToPage(activeIndex);
    }, [activeIndex]);

    const configurePanGesture = useCallback(
        (gesture) => {
            gesture.activeOffsetX([-15, 15]).failOffsetY([-10, 10]);
            // The carousel's own choice reverts a long slow drag, yet follows a slight drift.
            gesture.onEnd(({ velocityX }) => {
                'worklet';
                const index = findSnapIndex(
                    -scrollOffset.get() / width,
                    (PAGE_DIRECTION * velocityX) / width,
                );
                scrollOffset.set(withTiming(-index * width, { duration }));
                scheduleOnRN(activatePad, PAD_IDS[index]);
            });
        },
        [scrollOffset, width, duration, activatePad],
    );

    return (
        <Carousel
            testID="pad-carousel"
            data={PAD_IDS}
            renderItem={renderPage}
            defaultIndex={activeIndex}
            overscrollEnabled={false}
            scrollEnabled={!isEditorTouched}
            scrollOffsetValue={scrollOffset}
            progress={pageProgress}
            onConfigurePanGesture={configurePanGesture}
            style={{ flex: 1, width }}
        />
    );
}
