import { useMemo } from 'react';

import { findVisibleRowIndex } from '../../model/line_tree';

/**
 * FlashList props that restore and record a pad's scroll position. The heights of unmeasured rows
 * are estimates, so the position is stored as a line and an offset from that line.
 */
export function useScrollPosition(pad, listRef) {
    return useMemo(() => {
        function recordScrollPosition({ nativeEvent }) {
            const scrollOffset = Math.max(nativeEvent.contentOffset.y, 0);
            const rowIndex = listRef.current?.getFirstVisibleIndex();
            const layout = listRef.current?.getLayout(rowIndex);
            const anchorLineId = pad.getState().tree.rowIds[rowIndex];
            if (!layout || !anchorLineId) return;
            pad.updateViewState({
                scrollOffset,
                anchorLineId,
                anchorOffset: scrollOffset - layout.y,
            });
        }
        return { ...getInitialScrollProps(pad.getState()), onScroll: recordScrollPosition };
    }, [pad, listRef]);
}

function getInitialScrollProps({ tree, record: { scrollOffset, anchorLineId, anchorOffset } }) {
    if (scrollOffset === 0 || tree.rowIds.length === 0) return {};
    const anchorIndex = findVisibleRowIndex(tree, anchorLineId);
    return {
        initialScrollIndex: Math.max(anchorIndex, 0),
        initialScrollIndexParams: { viewOffset: anchorIndex === -1 ? scrollOffset : anchorOffset },
    };
}
