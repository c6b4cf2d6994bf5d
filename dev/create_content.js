import { DEFAULT_PADS, THEME_COLORS } from '../model/pads';
import { SORT_KEY_STEP } from '../model/sort_keys';

const CREATED_AT = Date.UTC(2026, 0, 5, 9);

/**
 * A line's text, or any fields of `Line` plus `subnotes`. `checked` implies `hasCheckbox`.
 * @typedef {string|object} LineOutline
 *
 * Any fields of `Pad`, plus `lines`. `theme` implies that theme's colours.
 * @typedef {{lines?: LineOutline[]}} PadOutline
 */

function createLineId(index) {
    return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/**
 * @param {PadOutline[]} padOutlines In pad order. A missing entry is an empty default pad.
 * @returns {Content}
 */
export function createContent(padOutlines) {
    const content = { pads: [], lines: [] };

    function appendLines(lineOutlines, padId, parentId) {
        lineOutlines.forEach((outline, index) => {
            const { subnotes = [], ...fields } =
                typeof outline === 'string' ? { text: outline } : outline;
            const line = {
                id: createLineId(content.lines.length),
                padId,
                parentId,
                text: '',
                hasCheckbox: 'checked' in fields,
                checked: false,
                flagged: false,
                collapsed: false,
                sortKey: (index + 1) * SORT_KEY_STEP,
                createdAt: CREATED_AT,
                updatedAt: CREATED_AT,
                ...fields,
            };
            content.lines.push(line);
            appendLines(subnotes, padId, line.id);
        });
    }

    DEFAULT_PADS.forEach((defaultPad, index) => {
        const { lines = [], ...fields } = padOutlines[index] ?? {};
        content.pads.push({ ...defaultPad, ...THEME_COLORS[fields.theme], ...fields });
        appendLines(lines, defaultPad.id, null);
    });
    return content;
}
