import { findGraphemeStart } from './line_text';

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
// Farther than this from a space, the text has no words to snap to, as in Chinese or a URL.
const MAX_SNAP_DISTANCE = 12;

function snapToWordEnd(text, offset) {
    const distance = text.slice(offset).search(/\s|$/);
    return distance <= MAX_SNAP_DISTANCE ? offset + distance : findGraphemeStart(text, offset);
}

/**
 * The cursor offset for a tap on wrapped text: the end of the tapped word. React Native reports
 * the frame of each wrapped line but not of each character, so the word is found by proportion.
 *
 * @param {{text: string, x: number, y: number, width: number}[]} wrappedLines From `onTextLayout`.
 * @param {{x: number, y: number}} point In the coordinates of `wrappedLines`.
 */
export function findTapOffset(wrappedLines, point) {
    const index = Math.max(
        wrappedLines.findLastIndex(({ y }) => y <= point.y),
        0,
    );
    const startOffset = wrappedLines
        .slice(0, index)
        .reduce((sum, { text }) => sum + text.length, 0);
    const { text, x, width } = wrappedLines[index];
    // The space at a wrap would put the cursor at the start of the next wrapped line.
    const visibleText = index < wrappedLines.length - 1 ? text.trimEnd() : text;

    if (point.x >= x + width || RIGHT_TO_LEFT_PATTERN.test(text))
        return startOffset + visibleText.length;
    const estimatedOffset = Math.floor((visibleText.length * Math.max(point.x - x, 0)) / width);
    return startOffset + (estimatedOffset > 0 ? snapToWordEnd(visibleText, estimatedOffset) : 0);
}
