import { StyleSheet } from 'react-native';

import AppText from './app_text';
import DialogButtons from './dialog_buttons';
import Dialog from './dialog';

export default function ConfirmDialog({
    title,
    message,
    confirmLabel,
    isDestructive = false,
    isPending = false,
    cancelLabel = 'Cancel',
    onConfirm,
    onCancel,
}) {
    return (
        <Dialog title={title} isCentered isPending={isPending} onDismiss={onCancel}>
            <AppText color="mutedText" style={styles.message}>
                {message}
            </AppText>
            <DialogButtons
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                isPending={isPending}
                onPress={onConfirm}
                cancelLabel={cancelLabel}
                onCancel={onCancel}
            />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    message: { marginBottom: 8, textAlign: 'center' },
});
