import Dialog from '../../components/dialog';
import { DEFAULT_MANUAL_BACKUP_ICON } from '../../model/backups';
import { useNotebook } from '../../state/notebook_context';
import BackupForm from './backup_form';

export default function RenameBackupDialog({ backup, onClose }) {
    const { backups } = useNotebook();
    const isManual = backup.kind === 'manual';
    return (
        <Dialog
            title="Rename backup"
            subtitle={
                isManual
                    ? null
                    : 'Renaming makes this a manual backup. It then stays until you delete it.'
            }
            hasInput
            onDismiss={onClose}
        >
            <BackupForm
                initialName={backup.name}
                initialIcon={isManual ? backup.icon : DEFAULT_MANUAL_BACKUP_ICON}
                submitLabel="Rename"
                onSubmit={(fields) => backups.renameBackup(backup, fields)}
                onClose={onClose}
            />
        </Dialog>
    );
}
