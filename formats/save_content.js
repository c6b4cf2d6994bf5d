import { parseHexColor } from '../model/hex_color';
import { isKnownIcon } from '../model/icons';
import { sanitizeLineText } from '../model/line_text';
import { DEFAULT_PADS } from '../model/pads';
import { assertLineCount } from './limit_checks';
import { contentSchema, lineSchema, padSchema } from './save_schema';
import { createInvalidSaveError, parseWithSchema } from './save_validation';

/** @returns {Map<string, Line>} The lines by id, in file order. */
function parseLines(records) {
    const linesById = new Map();
    records.forEach((record, lineIndex) => {
        const line = parseWithSchema(lineSchema, record, `lines.${lineIndex}`);
        if (linesById.has(line.id)) {
            throw createInvalidSaveError(`duplicate id, lineIndex=${lineIndex}`);
        }
        line.text = sanitizeLineText(line.text);
        linesById.set(line.id, line);
    });
    return linesById;
}

function findLineInPad(linesById, lineId, padId) {
    const line = linesById.get(lineId);
    return line?.padId === padId ? line : null;
}

function hasValidParent(line, linesById) {
    if (line.parentId === null) {
        return true;
    }
    const parent = findLineInPad(linesById, line.parentId, line.padId);
    return parent !== null && parent.parentId === null;
}

function normalizeViewState(pad, linesById) {
    const anchorLine = findLineInPad(linesById, pad.anchorLineId, pad.id);
    const focusedLine = findLineInPad(linesById, pad.focusedLineId, pad.id);
    const cursorOffset = focusedLine ? Math.min(pad.cursorOffset, focusedLine.text.length) : 0;
    return {
        scrollOffset: Math.max(pad.scrollOffset, 0),
        anchorLineId: anchorLine ? anchorLine.id : null,
        anchorOffset: anchorLine ? pad.anchorOffset : 0,
        focusedLineId: focusedLine ? focusedLine.id : null,
        cursorOffset,
    };
}

function parsePads(records, linesById) {
    const pads = records.map((record, padIndex) =>
        parseWithSchema(padSchema, record, `pads.${padIndex}`),
    );
    return DEFAULT_PADS.map((defaultPad) => {
        const pad = pads.find(({ id }) => id === defaultPad.id);
        if (pad === undefined) {
            throw createInvalidSaveError(`missing pad, padId=${defaultPad.id}`);
        }
        const name = sanitizeLineText(pad.name);
        return {
            ...defaultPad,
            ...pad,
            name: name.trim() === '' ? defaultPad.name : name,
            icon: isKnownIcon(pad.icon) ? pad.icon : defaultPad.icon,
            accentColor: parseHexColor(pad.accentColor),
            bgColor: parseHexColor(pad.bgColor),
            ...normalizeViewState(pad, linesById),
        };
    });
}

/**
 * Validates the untrusted content of a save file.
 * @returns {Content} Complete records without unknown fields, with the pads in id order.
 * @throws {AppError} SAVE_FILE_INVALID or LINE_LIMIT_EXCEEDED.
 */
export function parseContent(value) {
    const records = parseWithSchema(contentSchema, value, 'body');
    assertLineCount(records.lines.length);

    const linesById = parseLines(records.lines);
    const lines = Array.from(linesById.values());
    const orphanIndex = lines.findIndex((line) => !hasValidParent(line, linesById));
    if (orphanIndex !== -1) {
        throw createInvalidSaveError(
            `parentId is not a top-level line of the same pad, lineIndex=${orphanIndex}`,
        );
    }
    return { pads: parsePads(records.pads, linesById), lines };
}
