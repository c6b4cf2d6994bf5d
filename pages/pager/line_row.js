import { memo } from 'react';
import { useStore } from 'zustand';

import LineView from '../../components/line/line_view';
import { getChildIds, getLine } from '../../model/line_tree';
import { usePagerStore } from './pager_store';
import { useLineActions } from './use_line_actions';

const LONG_PRESS_DELAY_MS = 400;

/** Subscribes to one line, so that an edit renders only the rows that it changes. */
export default memo(function LineRow({ pad, lineId }) {
    const pagerStore = usePagerStore();
    const line = useStore(pad, (state) => getLine(state.tree, lineId));
    const subnoteCount = useStore(pad, (state) => getChildIds(state.tree, lineId).length);
    const isReadOnly = useStore(pad, (state) => state.record.readOnly);
    const isLastFocused = useStore(pad, (state) => state.record.focusedLineId === lineId);
    const isSearchResult = useStore(pad, (state) => state.highlightedLineId === lineId);
    const isEditing = useStore(pad.editor, (state) => state.isOpen && state.lineId === lineId);
    const isActionTarget = useStore(
        pagerStore,
        (state) => state.lineMenu?.lineId === lineId || state.movingLineId === lineId,
    );
    const actions = useLineActions(pad, line);
    // FlashList keeps the cell of a deleted line for one more render.
    if (!line) return null;

    const textButtonProps = {
        delayLongPress: LONG_PRESS_DELAY_MS,
        onLongPress: ({ nativeEvent: { pageX, pageY } }) =>
            pagerStore.setState({
                lineMenu: { lineId, anchor: { x: pageX, y: pageY } },
                movingLineId: null,
            }),
        accessibilityActions: actions.map(({ id, title }) => ({ name: id, label: title })),
        onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ id }) => id === nativeEvent.actionName)?.onSelect(),
    };
    return (
        <LineView
            line={line}
            subnoteCount={subnoteCount}
            isEditing={isEditing}
            isHighlighted={isSearchResult || isActionTarget}
            isMarked={isLastFocused && !isEditing}
            textButtonProps={textButtonProps}
            onEdit={isReadOnly ? undefined : (tapOffset) => pad.editor.openLine(lineId, tapOffset)}
            onToggleChecked={isReadOnly ? undefined : () => pad.actions.toggleChecked(lineId)}
            onToggleCollapsed={() => pad.actions.toggleCollapsed(lineId)}
        />
    );
});
