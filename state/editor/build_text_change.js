import { parseTextLines } from '../../formats/text_format';
import { buildPasteLines } from '../../model/edits/paste_edit';
import { buildSetText, buildSplitLine } from '../../model/edits/text_edits';
import { MAX_LINE_LENGTH } from '../../model/limits';
import { LINE_BREAK_PATTERN, sanitizeLineText } from '../../model/line_text';
import { EMPTY_DRAFT } from '../../model/lines';
import { getSelectionAfter } from '../../model/text_change';

// Dictation can put a space before the first word after "new line". That is not an indent.
const WORD_SEPARATOR_PATTERN = /^ (?![\s*+•-])/;

/** Whether the result of `change` is still one line, which the native input already shows. */
export function isInlineChange({ prefix, insertedText, suffix }) {
    const length = prefix.length + insertedText.length + suffix.length;
    return length <= MAX_LINE_LENGTH && !LINE_BREAK_PATTERN.test(insertedText);
}

/** The operation for a change of the native input: typing, Enter, or several lines at once. */
export function buildTextChange(context, lineId, change) {
    if (isInlineChange(change)) {
        const text = sanitizeLineText(change.prefix + change.insertedText + change.suffix);
        return buildSetText(context, lineId, text, getSelectionAfter(change).end);
    }
    const prefix = sanitizeLineText(change.prefix);
    const suffix = sanitizeLineText(change.suffix);
    const segments = sanitizeLineText(change.insertedText).split(LINE_BREAK_PATTERN);
    const isSingleLineBreak = segments.length === 2 && segments.join('') === '';
    return isSingleLineBreak
        ? buildSplitLine(context, lineId, prefix, suffix)
        : buildPasteLines(context, lineId, parseSegments(prefix, segments), suffix);
}

function isBlank(text) {
    return text.trim() === '';
}

/** @returns {LineDraft[]} The first draft starts with `prefix`. */
function parseSegments(prefix, segments) {
    const [firstSegment] = segments;
    const otherSegments = segments.slice(1).map((text) => text.replace(WORD_SEPARATOR_PATTERN, ''));
    const startsLine = prefix === '' && !isBlank(firstSegment);

    // A segment that continues existing text has no markers. It is parsed as "-", an empty line.
    const drafts = parseTextLines([startsLine ? firstSegment : '-', ...otherSegments].join('\n'));
    if (!startsLine) drafts[0] = { ...EMPTY_DRAFT, text: prefix + firstSegment };

    const endsWithLineBreak = otherSegments.length > 0 && isBlank(otherSegments.at(-1));
    return endsWithLineBreak ? [...drafts, EMPTY_DRAFT] : drafts;
}
