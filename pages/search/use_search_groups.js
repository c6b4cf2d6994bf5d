import { useMemo } from 'react';

import { useNotebook, usePadSum } from '../../state/notebook_context';
import { searchPads } from '../../state/search_pads';

/** Searches again after each edit, because a toast's "Undo" can move lines under the results. */
export function useSearchGroups(criteria) {
    const notebook = useNotebook();
    const revision = usePadSum((state) => state.revision);
    return useMemo(
        () => (criteria ? searchPads(notebook, criteria) : []),
        // eslint-disable-next-line react-hooks/exhaustive-deps -- The line trees change in place.
        [notebook, criteria, revision],
    );
}
