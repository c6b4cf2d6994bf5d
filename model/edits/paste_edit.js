import { splitLongText } from '../line_text';
import { getLine } from '../line_tree';
import { EMPTY_DRAFT } from '../lines';
import { createOperation } from '../operations';
import { createPatch } from './edit_context';
import { buildInsertLines } from './insert_edits';
import { getPositionBelow } from './text_edits';

/**
 * Replaces a line's text with several lines. The first of `drafts` stays in the line itself.
 * `suffix`, the text after the cursor, follows the last.
 */
export function buildPasteLines(context, lineId, drafts, suffix) {
    const line = getLine(context.tree, lineId);
    const [firstDraft, ...newDrafts] = appendSuffix(inheritCheckbox(line, drafts), suffix).flatMap(
        splitLongDraft,
    );

    const positionBelow = getPositionBelow(context.tree, line);
    const subnoteCount = positionBelow.parentId === null ? countLeadingSubnotes(newDrafts) : 0;
    const insertions = [
        buildInsertLines(context, { parentId: lineId, index: 0 }, newDrafts.slice(0, subnoteCount)),
        buildInsertLines(context, positionBelow, newDrafts.slice(subnoteCount)),
    ];
    const inserts = insertions.flatMap((insertion) => insertion.inserts);
    const linePatch = createPatch(context, lineId, {
        text: firstDraft.text,
        ...(firstDraft.hasCheckbox && { hasCheckbox: true, checked: firstDraft.checked }),
        ...(firstDraft.flagged && { flagged: true }),
    });
    return createOperation({
        inserts,
        patches: [linePatch, ...insertions.flatMap((insertion) => insertion.patches)],
        cursor: findCursorBeforeSuffix([linePatch, ...inserts], suffix),
    });
}

/** Plain lines pasted or dictated into a checklist continue it, as Enter does. */
function inheritCheckbox(line, drafts) {
    if (!line.hasCheckbox || drafts.some((draft) => draft.hasCheckbox)) return drafts;
    return drafts.map((draft, index) => (index === 0 ? draft : { ...draft, hasCheckbox: true }));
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
