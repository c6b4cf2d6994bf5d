import { listLines } from '../model/line_tree';
import { createSearchIndex, searchLines } from '../model/search';
import { findMatchRange } from '../model/search_snippet';

const cacheByPad = new WeakMap();

function getSearchIndex(pad) {
    const { tree, revision } = pad.getState();
    if (cacheByPad.get(pad)?.revision !== revision) {
        cacheByPad.set(pad, { revision, index: createSearchIndex(listLines(tree)) });
    }
    return cacheByPad.get(pad).index;
}

/** Builds the indexes ahead of the first query. */
export function prepareSearch(notebook) {
    notebook.pads.forEach(getSearchIndex);
}

/** @returns {{pad: object, lines: Line[]}[]} One group for each pad that has a match. */
export function searchPads(notebook, criteria) {
    return notebook.pads
        .map((pad) => ({ pad, lines: searchLines(getSearchIndex(pad), criteria) }))
        .filter((group) => group.lines.length > 0);
}

export function showSearchResult(notebook, line, query) {
    const pad = notebook.getPad(line.padId);
    pad.editor.closeEditor();
    notebook.activatePad(pad.id);
    pad.revealLine(line.id, findMatchRange(line.text, query).start);
    pad.highlightLine(line.id);
}
