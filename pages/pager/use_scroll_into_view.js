import { useCallback, useEffect, useRef } from 'react';

import { findVisibleRowIndex } from '../../model/line_tree';

// FlashList measures rows up to 250 points outside the viewport. Farther positions are estimates.
const MEASURED_DISTANCE = 200;

/** The row, or for a row taller than the viewport, the part of it around the cursor. */
function getTargetRange(layout, viewportHeight, cursorFraction) {
    const height = layout.height <= viewportHeight ? layout.height : viewportHeight / 2;
    const top = layout.y + cursorFraction * (layout.height - height);
    return { top, bottom: top + height };
}

function scrollRowIntoView(list, rowIndex, viewportHeight, cursorFraction) {
    const layout = list.getLayout(rowIndex);
    if (!layout) return;
    const { top, bottom } = getTargetRange(layout, viewportHeight, cursorFraction);
    const currentOffset = list.getAbsoluteLastScrollOffset();
    const offset = Math.min(top, Math.max(currentOffset, bottom - viewportHeight));
    const isMeasured =
        layout.y < currentOffset + viewportHeight + MEASURED_DISTANCE &&
        layout.y + layout.height > currentOffset - MEASURED_DISTANCE;

    if (!isMeasured) list.scrollToIndex({ index: rowIndex, viewPosition: 0.5, animated: false });
    else if (offset !== currentOffset) list.scrollToOffset({ offset, animated: false });
}

/**
 * Follows the pad's scroll requests, and keeps the edited line visible while it grows or while the
 * keyboard shrinks the list. Returns the list's `onLayout` handler.
 */
export function useScrollIntoView(pad, listRef, frameStore) {
    const viewportHeightRef = useRef(0);
    const animationFrameRef = useRef(null);

    // Waits one frame, by which time the list has laid out any new row.
    const scheduleScroll = useCallback(
        (lineId) => {
            cancelAnimationFrame(animationFrameRef.current);
            animationFrameRef.current = requestAnimationFrame(() => {
                const rowIndex = findVisibleRowIndex(pad.getState().tree, lineId);
                if (!listRef.current || rowIndex === -1) return;
                const input = pad.editor.getState();
                const cursorFraction =
                    input.lineId === lineId
                        ? input.selection.end / Math.max(input.text.length, 1)
                        : 0;
                scrollRowIntoView(
                    listRef.current,
                    rowIndex,
                    viewportHeightRef.current,
                    cursorFraction,
                );
            });
        },
        [pad, listRef],
    );

    const showEditedLine = useCallback(() => {
        const { isOpen, lineId } = pad.editor.getState();
        if (isOpen) scheduleScroll(lineId);
    }, [pad, scheduleScroll]);

    useEffect(() => {
        const unsubscribers = [
            pad.subscribe(({ scrollRequest }, previous) => {
                if (scrollRequest && scrollRequest !== previous.scrollRequest)
                    scheduleScroll(scrollRequest.lineId);
            }),
            pad.editor.subscribe(
                ({ text }, previous) => text !== previous.text && showEditedLine(),
            ),
            frameStore.subscribe(
                ({ height }, previous) => height !== previous.height && showEditedLine(),
            ),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [pad, frameStore, scheduleScroll, showEditedLine]);

    return useCallback(
        ({ nativeEvent }) => {
            viewportHeightRef.current = nativeEvent.layout.height;
            showEditedLine();
        },
        [showEditedLine],
    );
}
