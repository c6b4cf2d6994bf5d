import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/button';
import ConfirmDialog from '../../components/confirm_dialog';
import EmptyState from '../../components/empty_state';
import LoadingIndicator from '../../components/loading_indicator';
import ReplaceContentFlow from '../../components/replace_content_flow';
import Screen from '../../components/screen';
import { getErrorMessage } from '../../state/error_messages';
import { useNotebook } from '../../state/notebook_context';
import { CARD_GAP, GUTTER } from '../../theme/metrics';
import BackupContent from './backup_content';

export default function BackupPreviewPage({ navigation, route }) {
    const { backup } = route.params;
    const { backups } = useNotebook();
    const [content, setContent] = useState(null);
    const [error, setError] = useState(null);
    const [isConfirming, setIsConfirming] = useState(false);
    const closeConfirmation = () => setIsConfirming(false);

    useEffect(() => {
        backups.readContent(backup).then(setContent, setError);
    }, [backups, backup]);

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
                    title="Cannot open this backup"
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
                    onReplaced={navigation.goBack}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    button: { marginHorizontal: GUTTER, marginVertical: CARD_GAP },
});
