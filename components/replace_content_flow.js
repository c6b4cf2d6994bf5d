import { useState } from 'react';

import { formatCount, formatList } from '../model/display_text';
import { ErrorCode } from '../model/errors';
import { useNotebook, useSetting } from '../state/notebook_context';
import { listReadOnlyPads, replaceContent } from '../state/workflows/replace_content';
import ConfirmDialog from './confirm_dialog';
import { useTask } from './hooks/use_task';

/**
 * The steps that a restore and an import share: the caller's dialog, then a question about any
 * read-only pads, then the replacement and its toast.
 */
export default function ReplaceContentFlow({
    content,
    successMessage,
    failureMessage,
    renderDialog,
    onClose,
    onReplaced,
}) {
    const notebook = useNotebook();
    const retentionDays = useSetting('retentionDays');
    const [readOnlyNames, setReadOnlyNames] = useState([]);

    const replacement = useTask(
        async () => {
            await replaceContent(notebook, content, {
                shouldOverrideReadOnly: readOnlyNames.length > 0,
            });
            notebook.toast.showMessage(successMessage);
            onClose();
            onReplaced?.();
        },
        (error) => {
            if (error.code === ErrorCode.PAD_READ_ONLY) {
                setReadOnlyNames(listReadOnlyPads(notebook).map((pad) => pad.name));
            } else {
                notebook.toast.showError(error, failureMessage);
                onClose();
            }
        },
    );

    if (readOnlyNames.length === 0) {
        const duration =
            retentionDays === null
                ? 'until you delete it'
                : `for ${formatCount(retentionDays, 'day')}`;
        const backupNotice = `kept as a “Before restore” backup ${duration}`;
        return renderDialog({
            backupNotice,
            isPending: replacement.isPending,
            onReplace: replacement.run,
        });
    }
    const isSingular = readOnlyNames.length === 1;
    return (
        <ConfirmDialog
            title={`${formatList(readOnlyNames)} ${isSingular ? 'is' : 'are'} read-only`}
            message={`To go on, Tercet has to unlock ${isSingular ? 'this pad and replace its' : 'these pads and replace their'} lines.`}
            confirmLabel="Unlock and continue"
            isPending={replacement.isPending}
            onConfirm={replacement.run}
            onCancel={onClose}
        />
    );
}
