import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findVisibleRowIndex } from '../../model/line_tree';
import { useStyles } from '../../theme/use_theme';
import EditingBar from './editing_bar';
import IdleBar from './idle_bar';
import MovePanel from './move_panel';
import { usePagerStore } from './pager_store';

export default function BottomBar({ pad }) {
    const styles = useStyles(createStyles);
    const pagerStore = usePagerStore();
    const isReadOnly = useStore(pad, (state) => state.record.readOnly);
    const editedLineId = useStore(pad.editor, (state) => (state.isOpen ? state.lineId : null));
    const movingLineId = useStore(pagerStore, (state) => state.movingLineId);
    const isMoving =
        useStore(pad, ({ tree }) => findVisibleRowIndex(tree, movingLineId) !== -1) && !isReadOnly;

    // The panel must not reopen if its line or its pad comes back.
    useEffect(() => {
        if (!isMoving) pagerStore.setState({ movingLineId: null });
    }, [pagerStore, isMoving]);

    useEffect(() => {
        pagerStore.setState({ movingLineId: null });
    }, [pagerStore, editedLineId]);

    function renderContent() {
        if (isMoving) return <MovePanel pad={pad} lineId={movingLineId} />;
        if (editedLineId) return <EditingBar pad={pad} lineId={editedLineId} />;
        return <IdleBar pad={pad} />;
    }

    return isReadOnly ? null : <View style={styles.bar}>{renderContent()}</View>;
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        bar: { borderTopWidth: 1, borderTopColor: colors.divider },
    });
