import { useEffect, useMemo } from 'react';

import { findVisibleRowIndex } from '../../model/line_tree';
import { createLineScroller } from './line_scroller';

/**
 * Returns FlashList props that restore and record the pad's scroll position. It also follows the
 * pad's scroll requests, and keeps the edited line visible as it grows or as the list shrinks.
 */
export function useListScrolling(pad, listRef, frameStore) {
    // eslint-disable-next-line react-hooks/refs -- The scroller reads listRef only in callbacks.
    const scroller = useMemo(() => createLineScroller(pad, listRef), [pad, listRef]);

    useEffect(() => {
        function followScrollRequest({ scrollRequest }, previous) {
            if (!scrollRequest || scrollRequest === previous.scrollRequest) return;
            // Skips FlashList's offset correction, which would hide a row inserted above the first.
            listRef.current.prepareForLayoutAnimationRender();
            scroller.scrollIntoView(scrollRequest.lineId);
        }
        const unsubscribers = [
            pad.subscribe(followScrollRequest),
            pad.editor.subscribe(
                ({ text }, previous) => text !== previous.text && scroller.showEditedLine(),
            ),
            frameStore.subscribe(
                ({ height }, previous) => height !== previous.height && scroller.showEditedLine(),
            ),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [pad, listRef, frameStore, scroller]);

    return useMemo(
        () => ({
            ...getInitialScrollProps(pad.getState(), scroller),
            onScroll: ({ nativeEvent }) => scroller.recordScrollOffset(nativeEvent.contentOffset.y),
            onLayout: ({ nativeEvent }) => scroller.setViewportHeight(nativeEvent.layout.height),
            onTouchStart: scroller.stopScrolling,
        }),
        [pad, scroller],
    );
}

function getInitialScrollProps({ tree, record }, scroller) {
    const { scrollOffset, anchorLineId, anchorOffset } = record;
    if (scrollOffset === 0 || tree.rowIds.length === 0) return {};
    const anchorIndex = findVisibleRowIndex(tree, anchorLineId);
    const rowIndex = Math.max(anchorIndex, 0);
    const viewOffset = anchorIndex === -1 ? scrollOffset : anchorOffset;
    return {
        initialScrollIndex: rowIndex,
        initialScrollIndexParams: { viewOffset },
        onLoad: () => scroller.restoreAnchor(tree.rowIds[rowIndex], viewOffset),
    };
}
