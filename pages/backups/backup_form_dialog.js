import Dialog from '../../components/dialog';
import { useTask } from '../../components/hooks/use_task';
import { useNotebook } from '../../state/notebook_context';
import BackupForm from './backup_form';

/** Closes once `onSubmit({name, icon})` has resolved. `formProps` go to `BackupForm`. */
export default function BackupFormDialog({ title, subtitle, onSubmit, onClose, ...formProps }) {
    const { haptics } = useNotebook();
    const submission = useTask(async (fields) => {
        await onSubmit(fields);
        haptics.playLight();
        onClose();
    });
    return (
        <Dialog
            title={title}
            subtitle={subtitle}
            hasInput
            isPending={submission.isPending}
            onDismiss={onClose}
        >
            <BackupForm submission={submission} onCancel={onClose} {...formProps} />
        </Dialog>
    );
}
