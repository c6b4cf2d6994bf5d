import { useCallback, useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { findVisibleRowIndex } from '../../model/line_tree';
import { TOUCH_TARGET } from '../../theme/metrics';

// Android refuses to focus a view of height 0.
const CLOSED_FRAME = { y: 0, height: TOUCH_TARGET };

/** Tracks the frame of the edited row in a store, so that only the editor renders when it moves. */
export function useEditorFrame(pad, listRef) {
    const [frameStore] = useState(() => createStore(() => CLOSED_FRAME));

    const updateFrame = useCallback(() => {
        const { isOpen, lineId } = pad.editor.getState();
        const rowIndex = isOpen ? findVisibleRowIndex(pad.getState().tree, lineId) : -1;
        const layout = rowIndex === -1 ? CLOSED_FRAME : listRef.current?.getLayout(rowIndex);
        const { y, height } = frameStore.getState();
        if (layout && (layout.y !== y || layout.height !== height)) {
            frameStore.setState({ y: layout.y, height: layout.height });
        }
    }, [pad, listRef, frameStore]);

    useEffect(() => pad.editor.subscribe(updateFrame), [pad, updateFrame]);

    return { frameStore, updateFrame };
}
