import { GUTTER, TOUCH_TARGET } from '../../theme/metrics';

// A row and the editor over it share these values, so that their texts wrap identically.
export const FLAG_WIDTH = 24;
const ROW_INSET = 4;
const SUBNOTE_INDENT = 44;
const COLLAPSED_CHEVRON_WIDTH = 72;

export function getRowIndent(line) {
    return line.parentId === null ? ROW_INSET : ROW_INSET + SUBNOTE_INDENT;
}

export function getChevronWidth(line) {
    return line.collapsed ? COLLAPSED_CHEVRON_WIDTH : TOUCH_TARGET;
}

/** The distances from the row's edges to its text. */
export function getTextInsets(line, subnoteCount) {
    return {
        left:
            getRowIndent(line) +
            (line.hasCheckbox ? TOUCH_TARGET : GUTTER) +
            (line.flagged ? FLAG_WIDTH : 0),
        right: subnoteCount > 0 ? getChevronWidth(line) : GUTTER,
    };
}

export function getLineTextStyle({ padFont, fontSize, lineHeight, colors }, isFlagged) {
    return {
        ...(isFlagged ? padFont.bold : padFont.regular),
        fontSize,
        lineHeight,
        color: colors.text,
        paddingTop: lineHeight / 2,
        paddingBottom: lineHeight / 2,
        paddingHorizontal: 0,
        includeFontPadding: false,
    };
}
