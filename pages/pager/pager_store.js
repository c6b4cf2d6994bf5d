import { createContext, useContext } from 'react';
import { createStore } from 'zustand/vanilla';

/** The pager's transient UI state. */
export function createPagerStore() {
    return createStore(() => ({
        /** `{lineId, anchor}` while the long-press menu is open. */
        lineMenu: null,
        /** The line that the move panel acts on. */
        movingLineId: null,
        isEditorTouched: false,
    }));
}

export const PagerContext = createContext(null);

export function usePagerStore() {
    return useContext(PagerContext);
}
