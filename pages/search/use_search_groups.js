import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useNotebook } from '../../state/notebook_context';
import { searchPads } from '../../state/search_pads';

const selectRevision = (state) => state.revision;

/** Searches again after each edit, because a toast's "Undo" can move lines under the results. */
export function useSearchGroups(criteria) {
    const notebook = useNotebook();
    const revision =
        useStore(notebook.pads[0], selectRevision) +
        useStore(notebook.pads[1], selectRevision) +
        useStore(notebook.pads[2], selectRevision);
    return useMemo(
        () => (criteria ? searchPads(notebook, criteria) : []),
        // eslint-disable-next-line react-hooks/exhaustive-deps -- The line trees change in place.
        [notebook, criteria, revision],
    );
}
