import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/button';
import ConfirmDialog from '../../components/confirm_dialog';
import EmptyState from '../../components/empty_state';
import { useAnnouncement } from '../../components/hooks/use_announcement';
import LoadingIndicator from '../../components/loading_indicator';
import ReplaceContentFlow from '../../components/replace_content_flow';
import Screen from '../../components/screen';
import { getErrorMessage } from '../../state/error_messages';
import { useNotebook } from '../../state/notebook_context';
import { CARD_GAP, GUTTER } from '../../theme/metrics';
import BackupContent from './backup_content';

const ERROR_TITLE = 'Cannot open this backup';

export default function BackupPreviewPage({ navigation, route }) {
    const { backup } = route.params;
    const { backups } = useNotebook();
    const [content, setContent] = useState(null);
    const [error, setError] = useState(null);
    const [isConfirming, setIsConfirming] = useState(false);
    const closeConfirmation = () => setIsConfirming(false);
    useAnnouncement(error && ERROR_TITLE);

    useEffect(() => {
        backups.readContent(backup).then(setContent, setError);
    }, [backups, backup]);

    // An app shortcut can close this screen while the restore is running.
    function closePreview() {
        if (navigation.isFocused()) navigation.goBack();
    }

    const renderConfirmation = ({ backupNotice, isPending, onReplace }) => (
        <ConfirmDialog
            title="Restore this backup?"
            message={`It replaces all three pads. What you have now is ${backupNotice}.`}
            confirmLabel="Restore"
            isPending={isPending}
            onConfirm={onReplace}
            onCancel={closeConfirmation}
        />
    );

    return (
        <Screen title={backup.name}>
            {!content && !error && <LoadingIndicator label="Opening backup" />}
            {error && (
                <EmptyState
                    icon="file-alert-outline"
                    title={ERROR_TITLE}
                    message={`${getErrorMessage(error, 'The phone’s storage did not answer')}. Your pads have not changed.`}
                />
            )}
            {content && (
                <>
                    <BackupContent backup={backup} content={content} />
                    <Button
                        label="Restore this backup"
                        icon="history"
                        onPress={() => setIsConfirming(true)}
                        style={styles.button}
                    />
                </>
            )}
            {isConfirming && (
                <ReplaceContentFlow
                    content={content}
                    successMessage="Backup restored"
                    failureMessage="Could not restore. Nothing was changed."
                    renderDialog={renderConfirmation}
                    onClose={closeConfirmation}
                    onReplaced={closePreview}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    button: { marginHorizontal: GUTTER, marginVertical: CARD_GAP },
});
