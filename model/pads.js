/**
 * @typedef {object} Pad
 * @property {number} id 1, 2 or 3.
 * @property {string} name
 * @property {string} icon A name from `ICONS`.
 * @property {'paper'|'graph'|'legal'|'sepia'|'night'} theme
 * @property {string} accentColor `#RRGGBB`.
 * @property {string} bgColor `#RRGGBB`.
 * @property {number} position
 * @property {boolean} readOnly
 * @property {number} scrollOffset
 * @property {?string} anchorLineId The first visible line.
 * @property {number} anchorOffset The distance from the top of that line to `scrollOffset`.
 * @property {?string} focusedLineId
 * @property {number} cursorOffset An offset into the text of the focused line.
 */

/**
 * What a save file or a backup restores.
 * @typedef {{pads: Pad[], lines: Line[]}} Content
 */

export const PAD_IDS = [1, 2, 3];

export const THEME_COLORS = {
    paper: { accentColor: '#A63C27', bgColor: '#FFFDF9' },
    graph: { accentColor: '#1C5F88', bgColor: '#FBFDFF' },
    legal: { accentColor: '#6B5200', bgColor: '#FFF9D6' },
    sepia: { accentColor: '#7A3F1C', bgColor: '#F6ECD9' },
    night: { accentColor: '#64B5F6', bgColor: '#1E1E1E' },
};

export const DEFAULT_VIEW_STATE = {
    scrollOffset: 0,
    anchorLineId: null,
    anchorOffset: 0,
    focusedLineId: null,
    cursorOffset: 0,
};

export const DEFAULT_PADS = [
    { id: 1, name: 'Important', icon: 'star', theme: 'paper' },
    { id: 2, name: 'Notes', icon: 'note-text', theme: 'graph' },
    { id: 3, name: 'Reminder', icon: 'bell', theme: 'legal' },
].map((pad, position) => ({
    ...pad,
    ...THEME_COLORS[pad.theme],
    position,
    readOnly: false,
    ...DEFAULT_VIEW_STATE,
}));
