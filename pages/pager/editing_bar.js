import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import IconButton from '../../components/icon_button';
import MenuButton from '../../components/menu_button';
import { canIndentLine } from '../../model/edits/move_edits';
import { getLine } from '../../model/line_tree';
import { RADIUS } from '../../theme/metrics';
import HistoryButton from './history_button';
import { useLineActions } from './use_line_actions';

/** The line without its text, so that a keystroke does not render the bar. */
function selectLineAttributes(tree, lineId) {
    const line = getLine(tree, lineId);
    if (!line) return undefined;
    const { id, hasCheckbox, flagged, parentId } = line;
    return {
        id,
        hasCheckbox,
        flagged,
        isSubnote: parentId !== null,
        canIndent: canIndentLine(tree, id),
    };
}

function getToggleProps(isOn) {
    return { 'aria-selected': isOn, variant: isOn ? 'tonal' : 'plain' };
}

export default function EditingBar({ pad, lineId }) {
    const line = useStore(
        pad,
        useShallow((state) => selectLineAttributes(state.tree, lineId)),
    );
    const lineActions = useLineActions(pad, line);
    if (!line) return null;

    return (
        <View style={styles.bar}>
            <HistoryButton pad={pad} stack="undo" />
            <HistoryButton pad={pad} stack="redo" />
            <IconButton
                icon="checkbox-marked-outline"
                label="Checkbox"
                onPress={() => pad.actions.toggleCheckbox(lineId)}
                {...getToggleProps(line.hasCheckbox)}
            />
            <IconButton
                icon={line.flagged ? 'flag-variant' : 'flag-variant-outline'}
                label="Flag"
                onPress={() => pad.actions.toggleFlag(lineId)}
                {...getToggleProps(line.flagged)}
            />
            <IconButton
                icon={line.isSubnote ? 'format-indent-decrease' : 'format-indent-increase'}
                label="Subnote"
                isDisabled={!line.isSubnote && !line.canIndent}
                onPress={() => pad.actions.toggleIndent(lineId)}
                {...getToggleProps(line.isSubnote)}
            />
            <MenuButton icon="dots-horizontal" label="Line actions" items={lineActions} />
            <IconButton
                icon="plus"
                label="Add line"
                variant="filled"
                onPress={pad.actions.addLine}
                style={styles.addButton}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingVertical: 4,
        paddingHorizontal: 6,
    },
    addButton: { borderRadius: RADIUS.pill },
});
