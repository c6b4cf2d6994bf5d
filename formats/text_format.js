import { LINE_BREAK_PATTERN, sanitizeLineText, splitLongText } from '../model/line_text';
import { assertLineCount } from './limit_checks';

const TAB_WIDTH = 4;

// Regular expression sources. A symbol is a marker only before whitespace or the end of the line.
const BULLET = '[-*+•]';
const CHECKBOX = '\\[[ xX]\\]|[☐☑]';
const FLAG = '⚑';
const MARKER_END = '(?:\\uFE0E|\\uFE0F)?(?:\\s+|$)';
const HORIZONTAL_RULE = '[-*] [-*] [-*][-* ]*$';

const PREFIX_PATTERN = new RegExp(
    '^\\uFEFF?(\\s*)' +
        `(?:(?!${HORIZONTAL_RULE})${BULLET}${MARKER_END})?` +
        `(?:(${CHECKBOX})${MARKER_END})?` +
        `(?:(${FLAG})${MARKER_END})?`,
);
const CHECKED_MARKERS = ['[x]', '[X]', '☑'];

const AMBIGUOUS_START_PATTERN = new RegExp(
    `^\\\\*(?:\\s|(?:${BULLET}|${CHECKBOX}|${FLAG})${MARKER_END})`,
);

// In escaped text, line breaks and the `&` of a literal `&#` are Markdown character references.
const ENCODABLE_PATTERN = new RegExp(`${LINE_BREAK_PATTERN.source}|&(?=#)`, 'g');
const REFERENCE_PATTERN = /&#(10|11|12|13|38|133|8232|8233);/g;

function encodeReferences(text) {
    return text.replace(ENCODABLE_PATTERN, (match) =>
        Array.from(match, (character) => `&#${character.charCodeAt(0)};`).join(''),
    );
}

function decodeReferences(text) {
    return text.replace(REFERENCE_PATTERN, (match, code) => String.fromCharCode(Number(code)));
}

function shouldEscapeText(text) {
    return (
        AMBIGUOUS_START_PATTERN.test(text) ||
        LINE_BREAK_PATTERN.test(text) ||
        (text.startsWith('\\') && decodeReferences(text) !== text)
    );
}

function escapeText(text) {
    return shouldEscapeText(text) ? `\\${encodeReferences(text)}` : text;
}

// A backslash is an escape only where escapeText would add one, so `\\server` keeps both.
function unescapeText(text) {
    if (!text.startsWith('\\')) {
        return text;
    }
    const unescapedText = decodeReferences(text.slice(1));
    return shouldEscapeText(unescapedText) ? unescapedText : text;
}

function measureIndent(indent) {
    let width = 0;
    for (const character of indent) {
        width += character === '\t' ? TAB_WIDTH - (width % TAB_WIDTH) : 1;
    }
    return width;
}

/**
 * Parses plain text or a Markdown list. Blank lines are skipped. A line is a subnote if it is
 * indented further than the preceding top-level line.
 * @returns {LineDraft[]}
 * @throws {AppError} LINE_LIMIT_EXCEEDED.
 */
export function parseTextLines(text) {
    const drafts = [];
    let parentIndentWidth = Infinity;
    for (const sourceLine of sanitizeLineText(text).split(LINE_BREAK_PATTERN)) {
        if (sourceLine.trim() === '') {
            continue;
        }
        const [prefix, indent, checkbox, flag] = PREFIX_PATTERN.exec(sourceLine);
        const indentWidth = measureIndent(indent);
        const isSubnote = indentWidth > parentIndentWidth;
        if (!isSubnote) {
            parentIndentWidth = indentWidth;
        }
        splitLongText(unescapeText(sourceLine.slice(prefix.length))).forEach((chunk, index) => {
            const isFirstChunk = index === 0;
            drafts.push({
                text: chunk,
                hasCheckbox: isFirstChunk && checkbox !== undefined,
                checked: isFirstChunk && CHECKED_MARKERS.includes(checkbox),
                flagged: isFirstChunk && flag !== undefined,
                isSubnote,
            });
        });
        assertLineCount(drafts.length);
    }
    return drafts;
}

function formatTextLine({ text, hasCheckbox, checked, flagged, isSubnote }) {
    const tokens = [isSubnote ? '  -' : '-'];
    if (hasCheckbox) {
        tokens.push(checked ? '[x]' : '[ ]');
    }
    if (flagged) {
        tokens.push(FLAG);
    }
    if (text !== '') {
        tokens.push(escapeText(text));
    }
    return tokens.join(' ');
}

/**
 * @param {LineDraft[]} drafts
 * @returns {string} A Markdown list, without a final line break, that parses back to `drafts`.
 */
export function formatTextLines(drafts) {
    return drafts.map(formatTextLine).join('\n');
}
