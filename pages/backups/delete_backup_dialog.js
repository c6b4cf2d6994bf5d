import ConfirmDialog from '../../components/confirm_dialog';
import { useTask } from '../../components/hooks/use_task';
import { useNotebook } from '../../state/notebook_context';

export default function DeleteBackupDialog({ backup, onClose }) {
    const { backups, haptics, toast } = useNotebook();
    const deletion = useTask(
        async () => {
            await backups.deleteBackup(backup).finally(onClose);
            haptics.playMedium();
            toast.showMessage('Backup deleted');
        },
        (error) => toast.showError(error, 'Could not delete the backup'),
    );
    return (
        <ConfirmDialog
            title="Delete this backup?"
            message={`“${backup.name}” will be deleted. This cannot be undone. Your pads do not change.`}
            confirmLabel="Delete"
            isDestructive
            isPending={deletion.isPending}
            onConfirm={deletion.run}
            onCancel={onClose}
        />
    );
}
