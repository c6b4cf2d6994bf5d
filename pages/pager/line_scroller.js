import { findVisibleRowIndex } from '../../model/line_tree';

const STABLE_FRAME_COUNT = 15;
const MAX_FRAME_COUNT = 90;

/** The row, or for a row taller than the viewport, the part of it around the cursor. */
function getTargetRange(layout, viewportHeight, cursorFraction) {
    const height = layout.height <= viewportHeight ? layout.height : viewportHeight / 2;
    const top = layout.y + cursorFraction * (layout.height - height);
    return { top: Math.floor(top), bottom: Math.ceil(top + height) };
}

/** Scrolls a pad's FlashList by line id. */
export function createLineScroller(pad, listRef) {
    let viewportHeight = 0;
    let animationFrame = null;

    const findRowIndex = (lineId) => findVisibleRowIndex(pad.getState().tree, lineId);

    function getCursorFraction(lineId) {
        const input = pad.editor.getState();
        return input.lineId === lineId ? input.selection.end / Math.max(input.text.length, 1) : 0;
    }

    function stopScrolling() {
        cancelAnimationFrame(animationFrame);
    }

    /**
     * A scroll makes the list measure more rows, which moves the target row. So the offset from
     * `getOffset(rowLayout, currentOffset)` is applied on each frame until it has stopped changing.
     */
    function trackRow(lineId, getOffset) {
        let frameCount = 0;
        let stableFrameCount = 0;

        function correctOffset() {
            const list = listRef.current;
            const layout = list?.getLayout(findRowIndex(lineId));
            if (!layout) return;
            const currentOffset = list.getAbsoluteLastScrollOffset();
            const offset = Math.max(getOffset(layout, currentOffset), 0);
            const isStable = Math.abs(offset - currentOffset) < 1;
            if (!isStable) list.scrollToOffset({ offset, animated: false });

            frameCount += 1;
            stableFrameCount = isStable ? stableFrameCount + 1 : 0;
            if (stableFrameCount < STABLE_FRAME_COUNT && frameCount < MAX_FRAME_COUNT) {
                animationFrame = requestAnimationFrame(correctOffset);
            }
        }

        stopScrolling();
        animationFrame = requestAnimationFrame(correctOffset);
    }

    /** Scrolls to a nearby line as little as possible, and centres a distant one. */
    function scrollIntoView(lineId) {
        let isDistant;
        trackRow(lineId, (layout, currentOffset) => {
            if (viewportHeight === 0) return currentOffset;
            const { top, bottom } = getTargetRange(
                layout,
                viewportHeight,
                getCursorFraction(lineId),
            );
            const nearestOffset = Math.min(top, Math.max(currentOffset, bottom - viewportHeight));
            isDistant ??= Math.abs(nearestOffset - currentOffset) > viewportHeight;
            return isDistant ? (top + bottom - viewportHeight) / 2 : nearestOffset;
        });
    }

    function showEditedLine() {
        const { isOpen, lineId } = pad.editor.getState();
        if (isOpen) scrollIntoView(lineId);
    }

    function setViewportHeight(height) {
        viewportHeight = height;
        showEditedLine();
    }

    /** The heights of unmeasured rows are estimates, so the offset is stored relative to a line. */
    function recordScrollOffset(offset) {
        const scrollOffset = Math.max(offset, 0);
        const rowIndex = listRef.current?.getFirstVisibleIndex();
        const anchorLineId = pad.getState().tree.rowIds[rowIndex];
        const anchorOffset = scrollOffset - listRef.current?.getLayout(rowIndex)?.y;
        if (anchorLineId && Number.isFinite(anchorOffset)) {
            pad.updateViewState({ scrollOffset, anchorLineId, anchorOffset });
        }
    }

    /** A scroll request that came first, from an app shortcut, takes precedence. */
    function restoreAnchor(lineId, anchorOffset) {
        if (!pad.getState().scrollRequest) trackRow(lineId, (layout) => layout.y + anchorOffset);
    }

    return {
        scrollIntoView,
        showEditedLine,
        stopScrolling,
        setViewportHeight,
        recordScrollOffset,
        restoreAnchor,
    };
}
