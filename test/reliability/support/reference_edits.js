// The edits of the reference model, on one array of lines in reading order. A line has no id and no
// sort key: `{text, hasCheckbox, checked, flagged, isSubnote, collapsed}`. Each edit returns a new
// array, or null if it does not apply. It shares no code with the app.

const EMPTY_LINE = {
    text: '',
    hasCheckbox: false,
    checked: false,
    flagged: false,
    isSubnote: false,
    collapsed: false,
};

/** The index after a line and its subnotes. */
export function findSubtreeEnd(lines, index) {
    let endIndex = index + 1;
    while (!lines[index].isSubnote && lines[endIndex]?.isSubnote) endIndex += 1;
    return endIndex;
}

export const hasSubnotes = (lines, index) => findSubtreeEnd(lines, index) > index + 1;

function findTopLevelIndex(lines, index) {
    return lines.findLastIndex((line, lineIndex) => lineIndex <= index && !line.isSubnote);
}

export function listVisibleIndexes(lines) {
    return [...lines.keys()].filter(
        (index) => !lines[index].isSubnote || !lines[findTopLevelIndex(lines, index)].collapsed,
    );
}

export const patchLine = (lines, index, fields) =>
    lines.with(index, { ...lines[index], ...fields });

export function splitText(text, offset) {
    const cursorOffset = offset % (text.length + 1);
    return [text.slice(0, cursorOffset), text.slice(cursorOffset)];
}

function insertLines(lines, index, drafts) {
    return lines.toSpliced(index, 0, ...drafts.map((draft) => ({ ...EMPTY_LINE, ...draft })));
}

/** Keeps the first of the texts in the line, and puts the others in the rows directly below it. */
function splitLine(lines, index, [firstText, ...otherTexts]) {
    const { hasCheckbox, collapsed } = lines[index];
    const isExpandedParent = hasSubnotes(lines, index) && !collapsed;
    const isSubnote = isExpandedParent || lines[index].isSubnote;
    return insertLines(
        patchLine(lines, index, { text: firstText }),
        isExpandedParent ? index + 1 : findSubtreeEnd(lines, index),
        otherTexts.map((text) => ({ text, hasCheckbox, isSubnote })),
    );
}

function toggleIndent(lines, index) {
    if (lines[index].isSubnote) {
        const endIndex = findSubtreeEnd(lines, findTopLevelIndex(lines, index));
        const line = { ...lines[index], isSubnote: false };
        return insertLines(lines, endIndex, [line]).toSpliced(index, 1);
    }
    if (index === 0 || hasSubnotes(lines, index)) return null;
    return patchLine(lines, index, { isSubnote: true });
}

function swapWithNextSibling(lines, index) {
    const siblingIndex = findSubtreeEnd(lines, index);
    if (lines[siblingIndex]?.isSubnote !== lines[index].isSubnote) return null;
    const siblingLines = lines.slice(siblingIndex, findSubtreeEnd(lines, siblingIndex));
    return insertLines(lines.toSpliced(siblingIndex, siblingLines.length), index, siblingLines);
}

function moveLine(lines, index, { isEnabled: isDownward }) {
    if (isDownward) return swapWithNextSibling(lines, index);
    const { isSubnote } = lines[index];
    const siblingIndex = isSubnote ? index - 1 : findTopLevelIndex(lines, index - 1);
    if (lines[siblingIndex]?.isSubnote !== isSubnote) return null;
    return swapWithNextSibling(lines, siblingIndex);
}

function pressEnter(lines, index, { offset }) {
    const { text, hasCheckbox, isSubnote } = lines[index];
    const [prefix, suffix] = splitText(text, offset);
    if (isSubnote && text === '' && !lines[index + 1]?.isSubnote) return toggleIndent(lines, index);
    if (prefix === '' && suffix !== '') {
        return insertLines(lines, index, [{ hasCheckbox, isSubnote }]);
    }
    return splitLine(lines, index, [prefix, suffix]);
}

function pressBackspace(lines, index) {
    if (index === 0 || hasSubnotes(lines, index)) return null;
    const indexAbove = listVisibleIndexes(lines).findLast((rowIndex) => rowIndex < index);
    const [lineAbove, line] = [lines[indexAbove], lines[index]];
    const isBelowEmptySibling =
        lineAbove.text === '' &&
        lineAbove.isSubnote === line.isSubnote &&
        !hasSubnotes(lines, indexAbove);
    if (isBelowEmptySibling && line.text !== '') return lines.toSpliced(indexAbove, 1);
    return patchLine(lines, indexAbove, { text: lineAbove.text + line.text }).toSpliced(index, 1);
}

function pasteLines(lines, index, { offset, words }) {
    const [prefix, suffix] = splitText(lines[index].text, offset);
    const texts = (prefix + words.join('\n') + suffix).split('\n');
    if (prefix !== '' || suffix === '') return splitLine(lines, index, texts);

    const { hasCheckbox, isSubnote } = lines[index];
    const draftsAbove = texts.slice(0, -1).map((text) => ({ text, hasCheckbox, isSubnote }));
    return insertLines(patchLine(lines, index, { text: texts.at(-1) }), index, draftsAbove);
}

export const LINE_EDITS = {
    addSubnote: (lines, index) =>
        insertLines(lines, findSubtreeEnd(lines, index), [{ isSubnote: true }]),
    deleteLine: (lines, index) => lines.toSpliced(index, findSubtreeEnd(lines, index) - index),
    toggleCheckbox: (lines, index) =>
        patchLine(lines, index, { hasCheckbox: !lines[index].hasCheckbox, checked: false }),
    toggleChecked: (lines, index) =>
        lines[index].hasCheckbox
            ? patchLine(lines, index, { checked: !lines[index].checked })
            : null,
    toggleFlag: (lines, index) => patchLine(lines, index, { flagged: !lines[index].flagged }),
    toggleIndent,
    moveLine,
    pressEnter,
    pressBackspace,
    pasteLines,
};

export const PAD_EDITS = {
    addLine: (lines) => [...lines, EMPTY_LINE],
    appendLines: (lines, { drafts }) => insertLines(lines, lines.length, drafts),
    uncheckAll(lines) {
        if (!lines.some((line) => line.checked)) return null;
        return lines.map((line) => ({ ...line, checked: false }));
    },
    deleteCheckedLines(lines) {
        const keptLines = lines.filter((_, index) =>
            lines.slice(index, findSubtreeEnd(lines, index)).some((line) => !line.checked),
        );
        return keptLines.length < lines.length ? keptLines : null;
    },
};
