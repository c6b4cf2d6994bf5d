import { useStore } from 'zustand';

import Chip from '../../components/chip';
import ChipButton from '../../components/chip_button';
import { formatNumber } from '../../model/display_text';
import { useNotebook, useSetting } from '../../state/notebook_context';

/** A pie of eight slices. It is empty or full only if no line or every line is checked. */
function getProgressIcon(checkedCount, checkboxCount) {
    if (checkedCount === 0) return 'circle-outline';
    if (checkedCount === checkboxCount) return 'check-circle';
    return `circle-slice-${Math.max(Math.floor((8 * checkedCount) / checkboxCount), 1)}`;
}

/** Beside the pad's name: "Done" while editing, else the read-only badge or the progress. */
export default function PadStatus({ pad }) {
    const { haptics } = useNotebook();
    const isEditing = useStore(pad.editor, (state) => state.isOpen);
    const isReadOnly = useStore(pad, (state) => state.record.readOnly);
    const checkboxCount = useStore(pad, (state) => state.tree.checkboxCount);
    const checkedCount = useStore(pad, (state) => state.tree.checkedCount);
    const shouldShowProgress = useSetting('shouldShowProgress');

    function finishEditing() {
        pad.editor.closeEditor();
        haptics.playLight();
    }

    if (isEditing) return <ChipButton label="Done" variant="filled" onPress={finishEditing} />;
    if (isReadOnly) return <Chip icon="lock" label="Read-only" />;
    if (!shouldShowProgress || checkboxCount === 0) return null;
    return (
        <Chip
            icon={getProgressIcon(checkedCount, checkboxCount)}
            label={`${formatNumber(checkedCount)} of ${formatNumber(checkboxCount)} done`}
        />
    );
}
