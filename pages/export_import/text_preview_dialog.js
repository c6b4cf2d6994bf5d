import { useWindowDimensions } from 'react-native';

import DialogButtons from '../../components/dialog_buttons';
import Caption from '../../components/caption';
import Dialog from '../../components/dialog';
import ErrorText from '../../components/error_text';
import { useTask } from '../../components/hooks/use_task';
import DraftLines from '../../components/line/draft_lines';
import { formatCount } from '../../model/display_text';
import { createSnippet } from '../../model/search_snippet';
import { useNotebook, usePadProperties } from '../../state/notebook_context';
import PadSelector from './pad_selector';

// Fewer rows keep the buttons in view in a window that is shorter than this.
const MIN_TALL_WINDOW_HEIGHT = 660;

function shortenDraft(draft) {
    return { ...draft, text: createSnippet(draft.text, '').after };
}

export default function TextPreviewDialog({ fileName, drafts, pad, onChangePad, onClose }) {
    const { toast } = useNotebook();
    const { name, readOnly } = usePadProperties(pad);
    const countText = formatCount(drafts.length, 'line');
    const previewCount = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 4 : 7;
    const hiddenCount = drafts.length - previewCount;

    const appending = useTask(
        () => {
            if (pad.actions.appendLines(drafts)) toast.showMessage(`Added ${countText} to ${name}`);
            onClose();
        },
        (error) => toast.showError(error, 'Could not add the lines'),
    );

    return (
        <Dialog
            title="Add these lines?"
            subtitle={`${fileName} · ${countText}`}
            isPending={appending.isPending}
            onDismiss={onClose}
        >
            <DraftLines drafts={drafts.slice(0, previewCount).map(shortenDraft)} />
            {hiddenCount > 0 && <Caption>And {formatCount(hiddenCount, 'more line')}.</Caption>}
            <Caption>They go at the end of:</Caption>
            <PadSelector value={pad.id} onChange={onChangePad} />
            <ErrorText message={readOnly ? `${name} is read-only. Choose another pad.` : null} />
            <DialogButtons
                label="Add lines"
                isDisabled={readOnly}
                isPending={appending.isPending}
                onPress={appending.run}
                onCancel={onClose}
            />
        </Dialog>
    );
}
