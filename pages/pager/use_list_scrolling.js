import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { findVisibleRowIndex } from '../../model/line_tree';
import { findRemainingAnchorId } from '../../model/scroll_anchor';
import { useTheme } from '../../theme/use_theme';
import { createLineScroller } from './line_scroller';

/** Returns the FlashList props that restore, keep and record the pad's scroll position. */
export function useListScrolling(pad, listRef, frameStore) {
    const scroller = useMemo(() => createLineScroller(pad, listRef), [pad, listRef]);
    const { width } = useWindowDimensions();
    const { fontSize, padFont } = useTheme();

    useEffect(() => {
        const unsubscribers = [
            followRowChanges(pad, scroller),
            followScrollRequests(pad, scroller, listRef),
            pad.editor.subscribe(
                ({ text }, previous) => text !== previous.text && scroller.showEditedLine(),
            ),
            frameStore.subscribe(
                ({ height }, previous) =>
                    height !== previous.height && scroller.keepEditedLineVisible(),
            ),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [pad, listRef, frameStore, scroller]);

    // A new width or font changes the height of every row.
    useLayoutEffect(() => restoreAnchor(pad, scroller), [pad, scroller, width, fontSize, padFont]);

    return useMemo(
        () => ({
            ...getInitialScrollProps(pad.getState()),
            onLoad: () => restoreAnchor(pad, scroller),
            onScroll: ({ nativeEvent }) => scroller.recordScrollOffset(nativeEvent.contentOffset.y),
            onLayout: ({ nativeEvent }) => scroller.setViewportHeight(nativeEvent.layout.height),
            onTouchStart: scroller.stopScrolling,
        }),
        [pad, scroller],
    );
}

function restoreAnchor(pad, scroller) {
    const { record } = pad.getState();
    if (pad.editor.getState().isOpen) scroller.showEditedLine();
    else if (record.scrollOffset > 0) scroller.scrollToAnchor(record);
}

/** Keeps the first visible line in its place when rows above it appear or disappear. */
function followRowChanges(pad, scroller) {
    let { rowIds } = pad.getState().tree;
    return pad.subscribe(({ tree, record }) => {
        const previousRowIds = rowIds;
        rowIds = tree.rowIds;
        if (rowIds === previousRowIds || record.scrollOffset === 0 || !record.anchorLineId) return;
        if (previousRowIds[findVisibleRowIndex(tree, record.anchorLineId)] === record.anchorLineId)
            return;

        const anchorLineId = findRemainingAnchorId(tree, previousRowIds, record.anchorLineId);
        const anchorOffset = anchorLineId === record.anchorLineId ? record.anchorOffset : 0;
        scroller.scrollToAnchor({ anchorLineId, anchorOffset });
    });
}

function followScrollRequests(pad, scroller, listRef) {
    return pad.subscribe(({ scrollRequest }, previous) => {
        if (!scrollRequest || scrollRequest === previous.scrollRequest) return;
        // Skips FlashList's offset correction, which would hide a row inserted above the first.
        listRef.current.prepareForLayoutAnimationRender();
        scroller.scrollIntoView(scrollRequest.lineId, scrollRequest.textOffset);
    });
}

function getInitialScrollProps({ tree, record: { scrollOffset, anchorLineId, anchorOffset } }) {
    if (scrollOffset === 0 || tree.rowIds.length === 0) return {};
    const anchorIndex = findVisibleRowIndex(tree, anchorLineId);
    return {
        initialScrollIndex: Math.max(anchorIndex, 0),
        initialScrollIndexParams: { viewOffset: anchorIndex === -1 ? scrollOffset : anchorOffset },
    };
}
