import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import BlankPage from './blank_page';
import LineEditor from './line_editor';
import LineRow from './line_row';
import { useEditorFrame } from './use_editor_frame';
import { useListScrolling } from './use_list_scrolling';

const GROW_STYLE = { flexGrow: 1 };
const getRowKey = (lineId) => lineId;

export default memo(function LineList({ pad }) {
    const listRef = useRef(null);
    const rowIds = useStore(pad, (state) => state.tree.rowIds);
    const { frameStore, updateFrame } = useEditorFrame(pad, listRef);
    const scrollingProps = useListScrolling(pad, listRef, frameStore);

    const renderRow = useCallback(({ item }) => <LineRow pad={pad} lineId={item} />, [pad]);
    const footer = useMemo(() => <BlankPage pad={pad} />, [pad]);

    // The editor is outside the cells, because FlashList would recycle a focused text input.
    const renderScrollView = useCallback(
        ({ children, ...scrollViewProps }) => (
            <ScrollView {...scrollViewProps}>
                {children}
                <LineEditor pad={pad} frameStore={frameStore} />
            </ScrollView>
        ),
        [pad, frameStore],
    );

    // maintainVisibleContentPosition stays on. Without it, the lines jump during a scroll up from a
    // restored position, each time a row's measured height replaces its estimate.
    return (
        <FlashList
            ref={listRef}
            testID={`line-list-${pad.id}`}
            data={rowIds}
            keyExtractor={getRowKey}
            renderItem={renderRow}
            renderScrollComponent={renderScrollView}
            ListFooterComponent={footer}
            ListFooterComponentStyle={GROW_STYLE}
            contentContainerStyle={GROW_STYLE}
            keyboardShouldPersistTaps="always"
            scrollEventThrottle={16}
            // Android runs the focus command before it moves the editor, and would scroll to the old row.
            scrollsChildToFocus={false}
            onCommitLayoutEffect={updateFrame}
            {...scrollingProps}
        />
    );
});
