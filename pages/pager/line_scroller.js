import { findVisibleRowIndex } from '../../model/line_tree';

const STABLE_FRAME_COUNT = 15;
const MAX_FRAME_COUNT = 90;
const MIN_ANCHOR_HEIGHT = 12;

/** The row, or for a row taller than the viewport, the part of it at `textFraction`. */
function getTargetRange(layout, viewportHeight, textFraction) {
    const height = layout.height <= viewportHeight ? layout.height : viewportHeight / 2;
    const top = layout.y + textFraction * (layout.height - height);
    return { top: Math.floor(top), bottom: Math.ceil(top + height) };
}

/** The first visible row, unless only its bottom padding is visible. */
function findAnchorIndex(list, scrollOffset) {
    const firstIndex = list.getFirstVisibleIndex();
    const visibleHeight = list.getLayout(firstIndex + 1)?.y - scrollOffset;
    return visibleHeight < MIN_ANCHOR_HEIGHT ? firstIndex + 1 : firstIndex;
}

/** Scrolls a pad's FlashList by line id. */
export function createLineScroller(pad, listRef) {
    let viewportHeight = 0;
    let animationFrame = null;
    let targetAnchor = null;

    const findRowIndex = (lineId) => findVisibleRowIndex(pad.getState().tree, lineId);

    /** How far through the line's text the cursor is, or else `textOffset`, from 0 to 1. */
    function getTextFraction(lineId, textOffset) {
        const input = pad.editor.getState();
        const offset = input.isOpen && input.lineId === lineId ? input.selection.end : textOffset;
        return offset / Math.max(pad.getLine(lineId).text.length, 1);
    }

    function stopScrolling() {
        cancelAnimationFrame(animationFrame);
        targetAnchor = null;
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
            if (!layout) {
                stopScrolling();
                return;
            }
            const currentOffset = list.getAbsoluteLastScrollOffset();
            const offset = Math.max(getOffset(layout, currentOffset), 0);
            const isStable = Math.abs(offset - currentOffset) < 1;
            if (!isStable) list.scrollToOffset({ offset, animated: false });

            frameCount += 1;
            stableFrameCount = isStable ? stableFrameCount + 1 : 0;
            if (stableFrameCount < STABLE_FRAME_COUNT && frameCount < MAX_FRAME_COUNT) {
                animationFrame = requestAnimationFrame(correctOffset);
            } else {
                stopScrolling();
                // An edit can change the first visible line without a scroll event.
                if (currentOffset > 0) recordScrollOffset(currentOffset);
            }
        }

        stopScrolling();
        animationFrame = requestAnimationFrame(correctOffset);
    }

    /** Scrolls to a nearby line as little as possible, and centres a distant one. */
    function scrollIntoView(lineId, textOffset = 0) {
        let isDistant;
        trackRow(lineId, (layout, currentOffset) => {
            if (viewportHeight === 0) return currentOffset;
            const { top, bottom } = getTargetRange(
                layout,
                viewportHeight,
                getTextFraction(lineId, textOffset),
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

    /** Leaves the list alone if the user has scrolled away from the edited line. */
    function keepEditedLineVisible() {
        const layout = listRef.current?.getLayout(findRowIndex(pad.editor.getState().lineId));
        if (!layout) return;
        const top = layout.y - listRef.current.getAbsoluteLastScrollOffset();
        if (top < viewportHeight && top + layout.height > 0) showEditedLine();
    }

    function setViewportHeight(height) {
        if (height < viewportHeight) keepEditedLineVisible();
        viewportHeight = height;
    }

    function measureAnchor(list, scrollOffset) {
        const rowIndex = findAnchorIndex(list, scrollOffset);
        return {
            anchorLineId: pad.getState().tree.rowIds[rowIndex],
            anchorOffset: scrollOffset - list.getLayout(rowIndex)?.y,
        };
    }

    /** The heights of unmeasured rows are estimates, so the offset is stored relative to a line. */
    function recordScrollOffset(offset) {
        const list = listRef.current;
        if (!list) return;
        const scrollOffset = Math.max(offset, 0);
        // During `scrollToAnchor`, an intermediate offset would measure a different line.
        const { anchorLineId, anchorOffset } = targetAnchor ?? measureAnchor(list, scrollOffset);
        if (anchorLineId && Number.isFinite(anchorOffset)) {
            pad.updateViewState({ scrollOffset, anchorLineId, anchorOffset });
        }
    }

    function scrollToAnchor({ anchorLineId, anchorOffset }) {
        trackRow(anchorLineId, (layout) => layout.y + Math.min(anchorOffset, layout.height - 1));
        targetAnchor = { anchorLineId, anchorOffset };
    }

    return {
        scrollIntoView,
        scrollToAnchor,
        showEditedLine,
        keepEditedLineVisible,
        stopScrolling,
        setViewportHeight,
        recordScrollOffset,
    };
}
