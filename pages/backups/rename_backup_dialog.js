import { DEFAULT_MANUAL_BACKUP_ICON } from '../../model/backups';
import { useNotebook } from '../../state/notebook_context';
import BackupFormDialog from './backup_form_dialog';

export default function RenameBackupDialog({ backup, onClose }) {
    const { backups } = useNotebook();
    const isManual = backup.kind === 'manual';
    return (
        <BackupFormDialog
            title="Rename backup"
            subtitle={
                isManual
                    ? null
                    : 'Renaming makes this a manual backup. It then stays until you delete it.'
            }
            initialName={backup.name}
            initialIcon={isManual ? backup.icon : DEFAULT_MANUAL_BACKUP_ICON}
            submitLabel="Rename"
            onSubmit={(fields) => backups.renameBackup(backup, fields)}
            onClose={onClose}
        />
    );
}
