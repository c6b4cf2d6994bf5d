import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import Caption from '../../components/caption';
import Dialog from '../../components/dialog';
import ErrorText from '../../components/error_text';
import { useTask } from '../../components/hooks/use_task';
import DraftLines from '../../components/line/draft_lines';
import { formatCount } from '../../model/display_text';
import { useNotebook, usePadProperties } from '../../state/notebook_context';
import PadSelector from './pad_selector';

const MAX_PREVIEW_LINE_COUNT = 7;

export default function TextPreviewDialog({ fileName, drafts, pad, onChangePad, onClose }) {
    const { toast } = useNotebook();
    const { name, readOnly } = usePadProperties(pad);
    const countText = formatCount(drafts.length, 'line');
    const hiddenCount = drafts.length - MAX_PREVIEW_LINE_COUNT;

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
            <DraftLines drafts={drafts.slice(0, MAX_PREVIEW_LINE_COUNT)} />
            {hiddenCount > 0 && <Caption>And {formatCount(hiddenCount, 'more line')}.</Caption>}
            <Caption>They go at the end of:</Caption>
            <PadSelector value={pad.id} onChange={onChangePad} />
            <ErrorText message={readOnly ? `${name} is read-only. Choose another pad.` : null} />
            <ButtonRow>
                <Button
                    label="Cancel"
                    variant="tonal"
                    isDisabled={appending.isPending}
                    onPress={onClose}
                />
                <Button
                    label="Add lines"
                    isDisabled={readOnly}
                    isPending={appending.isPending}
                    onPress={appending.run}
                />
            </ButtonRow>
        </Dialog>
    );
}
