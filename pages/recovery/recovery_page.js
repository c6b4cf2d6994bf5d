import { useEffect, useState } from 'react';

import Button from '../../components/button';
import ConfirmDialog from '../../components/confirm_dialog';
import ErrorText from '../../components/error_text';
import { useTask } from '../../components/hooks/use_task';
import MessageScreen from '../../components/message_screen';
import SavePickerButton from '../../components/save_import/save_picker_button';
import SaveSummaryDialog from '../../components/save_import/save_summary_dialog';
import { DEFAULT_PADS } from '../../model/pads';
import { getErrorMessage } from '../../state/error_messages';
import { describeFailure } from './failure_descriptions';
import RecoveryBackupDialog from './recovery_backup_dialog';

const KEPT_FILES_NOTICE =
    'The notes that do not open are not deleted. They stay on this phone, encrypted.';

/** Null while the backup files are being read. */
function useRecoverableBackups(launchStore, error, onError) {
    const [backups, setBackups] = useState(null);
    const { canUseBackups } = describeFailure(error);
    useEffect(() => {
        if (!canUseBackups) return;
        launchStore.listRecoverableBackups().then(setBackups, () => {
            setBackups([]);
            onError('Could not read the backups on this phone');
        });
    }, [launchStore, error, canUseBackups, onError]);
    return canUseBackups ? backups : [];
}

export default function RecoveryPage({ launchStore, error }) {
    const { icon, message, primaryAction, canReplace } = describeFailure(error);
    const [errorMessage, setErrorMessage] = useState(null);
    /** `{type: 'backups'|'empty'}`, `{type: 'save', save}` or null. */
    const [dialog, setDialog] = useState(null);
    const closeDialog = () => setDialog(null);
    const backups = useRecoverableBackups(launchStore, error, setErrorMessage);
    const hasBackupButton = backups?.length !== 0;

    const showError = (cause) =>
        setErrorMessage(getErrorMessage(cause, 'That did not work. Nothing was deleted.'));
    const recovery = useTask(
        (source) => launchStore.recoverData(source).finally(closeDialog),
        showError,
    );
    const retry = useTask(async () => {
        setErrorMessage(null);
        if (!(await launchStore.openData())) setErrorMessage('Your notes still do not open');
    }, showError);

    const getVariant = (action) =>
        action === primaryAction && !hasBackupButton ? 'filled' : 'tonal';
    const retryButton = (
        <Button
            label="Try again"
            variant={getVariant('retry')}
            isPending={retry.isPending}
            onPress={retry.run}
        />
    );

    return (
        <MessageScreen icon={icon} title="Cannot open your notes" message={message}>
            <ErrorText message={errorMessage} />
            {hasBackupButton && (
                <Button
                    label="Restore a backup"
                    icon="history"
                    isPending={backups === null}
                    onPress={() => setDialog({ type: 'backups' })}
                />
            )}
            {primaryAction === 'retry' && retryButton}
            {canReplace && (
                <SavePickerButton
                    label="Import from a backup file"
                    variant={getVariant('import')}
                    onOpen={(save) => setDialog({ type: 'save', save })}
                />
            )}
            {primaryAction !== 'retry' && retryButton}
            {canReplace && (
                <Button
                    label="Start with empty pads"
                    variant="plain"
                    onPress={() => setDialog({ type: 'empty' })}
                />
            )}

            {dialog?.type === 'backups' && (
                <RecoveryBackupDialog
                    backups={backups}
                    notice={KEPT_FILES_NOTICE}
                    isPending={recovery.isPending}
                    onRestore={(backup) => recovery.run({ backup })}
                    onCancel={closeDialog}
                />
            )}
            {dialog?.type === 'save' && (
                <SaveSummaryDialog
                    save={dialog.save}
                    notice={KEPT_FILES_NOTICE}
                    isPending={recovery.isPending}
                    onCancel={closeDialog}
                >
                    <Button
                        label="Use this save"
                        isPending={recovery.isPending}
                        onPress={() => recovery.run({ content: dialog.save.content })}
                    />
                </SaveSummaryDialog>
            )}
            {dialog?.type === 'empty' && (
                <ConfirmDialog
                    title="Start with empty pads?"
                    message={KEPT_FILES_NOTICE}
                    confirmLabel="Start empty"
                    isPending={recovery.isPending}
                    onConfirm={() => recovery.run({ content: { pads: DEFAULT_PADS, lines: [] } })}
                    onCancel={closeDialog}
                />
            )}
        </MessageScreen>
    );
}
