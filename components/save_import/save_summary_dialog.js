import { formatCount, formatFullDate } from '../../model/display_text';
import { filterPadLines } from '../../model/lines';
import Button from '../button';
import Caption from '../caption';
import Dialog from '../dialog';
import DividedList from '../divided_list';
import PadSummaryRow from '../pad_summary_row';

/** `notice` states the consequence, and `children` are the buttons that import. */
export default function SaveSummaryDialog({ save, notice, isPending, onCancel, children }) {
    const { pads, lines } = save.content;
    const details = [
        formatFullDate(save.createdAt),
        formatCount(pads.length, 'pad'),
        formatCount(lines.length, 'line'),
    ];
    return (
        <Dialog
            title="Import this save?"
            subtitle={details.join(' · ')}
            isPending={isPending}
            hasInput
            onDismiss={onCancel}
        >
            <DividedList>
                {pads.map((pad) => (
                    <PadSummaryRow
                        key={pad.id}
                        pad={pad}
                        lineCount={filterPadLines(lines, pad.id).length}
                    />
                ))}
            </DividedList>
            <Caption>{notice}</Caption>
            {children}
            <Button label="Cancel" variant="plain" isDisabled={isPending} onPress={onCancel} />
        </Dialog>
    );
}
