import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import ChipButton from '../../components/chip_button';
import { useBackButton } from '../../components/hooks/use_back_button';
import IconButton from '../../components/icon_button';
import { getAdjacentSibling } from '../../model/edits/move_edits';
import { getLine } from '../../model/line_tree';
import { useAllPadProperties, useNotebook } from '../../state/notebook_context';
import { moveLineToPad } from '../../state/workflows/move_line_to_pad';
import { GUTTER } from '../../theme/metrics';
import { usePagerStore } from './pager_store';

function useCanMove(pad, lineId, direction) {
    return useStore(pad, ({ tree }) =>
        Boolean(getLine(tree, lineId) && getAdjacentSibling(tree, lineId, direction)),
    );
}

/** Takes the place of the bar, so that the line stays visible while it moves step by step. */
export default function MovePanel({ pad, lineId }) {
    const notebook = useNotebook();
    const pagerStore = usePagerStore();
    const canMoveUp = useCanMove(pad, lineId, -1);
    const canMoveDown = useCanMove(pad, lineId, 1);
    const targetPads = useAllPadProperties().filter(
        ({ id, readOnly }) => id !== pad.id && !readOnly,
    );
    const closePanel = useCallback(() => pagerStore.setState({ movingLineId: null }), [pagerStore]);
    useBackButton(useIsFocused(), closePanel);
    useEffect(() => pad.revealLine(lineId), [pad, lineId]);

    function moveLine(direction, announcement) {
        pad.actions.moveLine(lineId, direction);
        AccessibilityInfo.announceForAccessibility(announcement);
    }

    // The pads come first: in the lower row, a double tap would hit the bar's Undo.
    return (
        <View style={styles.panel}>
            <View style={styles.targets}>
                {targetPads.map(({ id, name, icon }) => (
                    <ChipButton
                        key={id}
                        icon={icon}
                        label={`Move to ${name}`}
                        variant="outlined"
                        onPress={() => moveLineToPad(notebook, pad, lineId, notebook.getPad(id))}
                    />
                ))}
            </View>
            <View style={styles.steps}>
                <IconButton
                    icon="arrow-up"
                    label="Move up"
                    variant="tonal"
                    isDisabled={!canMoveUp}
                    onPress={() => moveLine(-1, 'Moved up')}
                    style={styles.stepButton}
                />
                <IconButton
                    icon="arrow-down"
                    label="Move down"
                    variant="tonal"
                    isDisabled={!canMoveDown}
                    onPress={() => moveLine(1, 'Moved down')}
                    style={styles.stepButton}
                />
                <IconButton icon="close" label="Close" onPress={closePanel} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: 12, paddingVertical: 10, paddingLeft: GUTTER, paddingRight: 8 },
    targets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    steps: { flexDirection: 'row', gap: 8 },
    stepButton: { flexGrow: 1 },
});
