import { createStore } from 'zustand/vanilla';

import { createHistory } from '../model/history';
import { createLineTree, getLine } from '../model/line_tree';
import { applyOperation, createOperation } from '../model/operations';
import { createDeletion, createUpsert } from '../storage/records';

/**
 * One pad in memory. Every change shows at once, and reaches the database through `writeQueue`.
 * `tree` and `history` change in place, so select values from them, or select `revision`.
 */
export function createPadStore(initialRecord, writeQueue) {
    const store = createStore(() => ({
        record: initialRecord,
        tree: createLineTree([]),
        history: createHistory([]),
        /** Increases with each change of `tree`. */
        revision: 0,
        /** Increases each time all lines are replaced. It is 0 until the pad has loaded. */
        loadCount: 0,
        /** `{lineId, textOffset}`. Each new object asks the list to bring that line into view. */
        scrollRequest: null,
        highlightedLineId: null,
    }));
    const { getState, setState } = store;

    function setContent({ record = getState().record, lines, historyEntries }) {
        setState(({ revision, loadCount }) => ({
            record,
            tree: createLineTree(lines),
            history: createHistory(historyEntries),
            revision: revision + 1,
            loadCount: loadCount + 1,
            scrollRequest: null,
            highlightedLineId: null,
        }));
    }

    /** Bypasses the history and the read-only guard. Edits go through `createPadEdits`. */
    function commitOperation(operation) {
        for (const { before, after } of applyOperation(getState().tree, operation)) {
            writeQueue.enqueue(
                after ? createUpsert('lines', after) : createDeletion('lines', before),
            );
        }
        setState({ revision: getState().revision + 1 });
    }

    function changeRecord(fields, enqueueWrite) {
        const previousRecord = getState().record;
        if (Object.keys(fields).every((name) => fields[name] === previousRecord[name])) return;
        const record = { ...previousRecord, ...fields };
        setState({ record });
        enqueueWrite(createUpsert('pads', record));
    }

    function setCollapsed(lines, collapsed) {
        const patches = lines
            .filter((line) => line.collapsed !== collapsed)
            .map((line) => ({ id: line.id, collapsed }));
        if (patches.length > 0) commitOperation(createOperation({ patches }));
    }

    /** `textOffset` is the part to show of a line that is taller than the list. */
    function revealLine(lineId, textOffset = 0) {
        const { tree } = getState();
        const parent = getLine(tree, getLine(tree, lineId).parentId);
        if (parent) setCollapsed([parent], false);
        setState({ scrollRequest: { lineId, textOffset } });
    }

    function highlightLine(highlightedLineId) {
        if (highlightedLineId !== getState().highlightedLineId) setState({ highlightedLineId });
    }

    return {
        ...store,
        id: initialRecord.id,
        getLine: (lineId) => getLine(getState().tree, lineId),
        setContent,
        commitOperation,
        updateRecord: (fields) => changeRecord(fields, writeQueue.enqueue),
        updateViewState: (fields) => changeRecord(fields, writeQueue.enqueueDeferred),
        setCollapsed,
        revealLine,
        highlightLine,
    };
}
