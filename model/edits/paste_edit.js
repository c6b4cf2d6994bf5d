import { splitLongText } from '../line_text';
import { getLine } from '../line_tree';
import { EMPTY_DRAFT } from '../lines';
import { createOperation } from '../operations';
import { createPatch } from './edit_context';
import { buildInsertLines, getPositionOf } from './insert_edits';
import { getPositionBelow } from './text_edits';

/**
 * Replaces a line's text with several lines. The first of `drafts` starts with the text before the
 * cursor, and `suffix`, the text after it, follows the last. The line's markers and subnotes stay
 * with the start of its text.
 */
export function buildPasteLines(context, lineId, drafts, suffix) {
    const line = getLine(context.tree, lineId);
    const allDrafts = appendSuffix(drafts, suffix).flatMap(splitLongDraft);
    const isBeforeText =
        suffix !== '' && suffix === line.text && allDrafts.length === drafts.length;
    // Plain lines pasted or dictated into a checklist continue it, as Enter does.
    const shouldInherit =
        line.hasCheckbox && drafts.length > 1 && !drafts.some((draft) => draft.hasCheckbox);
    const newDrafts = (isBeforeText ? allDrafts.slice(0, -1) : allDrafts.slice(1)).map((draft) =>
        shouldInherit ? { ...draft, hasCheckbox: true } : draft,
    );

    const linePatch = createLinePatch(context, lineId, allDrafts.at(isBeforeText ? -1 : 0));
    const insertions = isBeforeText
        ? [buildInsertLines(context, getPositionOf(context.tree, line), newDrafts)]
        : buildInsertionsBelow(context, line, newDrafts);
    const inserts = insertions.flatMap((insertion) => insertion.inserts);
    return createOperation({
        inserts,
        patches: [linePatch, ...insertions.flatMap((insertion) => insertion.patches)],
        cursor: findCursorBeforeSuffix(
            isBeforeText ? [linePatch] : [linePatch, ...inserts],
            suffix,
        ),
    });
}

function createLinePatch(context, lineId, { text, hasCheckbox, checked, flagged }) {
    return createPatch(context, lineId, {
        text,
        ...(hasCheckbox && { hasCheckbox, checked }),
        ...(flagged && { flagged }),
    });
}

/** Leading subnotes go under `line`, and the other drafts below them. */
function buildInsertionsBelow(context, line, drafts) {
    const position = getPositionBelow(context.tree, line);
    const subnoteCount = position.parentId === null ? countLeadingSubnotes(drafts) : 0;
    return [
        buildInsertLines(context, { parentId: line.id, index: 0 }, drafts.slice(0, subnoteCount)),
        buildInsertLines(context, position, drafts.slice(subnoteCount)),
    ];
}

function appendSuffix(drafts, suffix) {
    const lastDraft = drafts.at(-1);
    return [...drafts.slice(0, -1), { ...lastDraft, text: lastDraft.text + suffix }];
}

function splitLongDraft(draft) {
    const continuation = { ...EMPTY_DRAFT, isSubnote: draft.isSubnote };
    return splitLongText(draft.text).map((text, index) => ({
        ...(index === 0 ? draft : continuation),
        text,
    }));
}

function countLeadingSubnotes(drafts) {
    const topLevelIndex = drafts.findIndex((draft) => !draft.isSubnote);
    return topLevelIndex === -1 ? drafts.length : topLevelIndex;
}

function findCursorBeforeSuffix(lines, suffix) {
    let lineIndex = lines.length - 1;
    let offset = lines[lineIndex].text.length - suffix.length;
    while (offset < 0) {
        lineIndex -= 1;
        offset += lines[lineIndex].text.length;
    }
    return { lineId: lines[lineIndex].id, offset };
}
