import { StyleSheet } from 'react-native';

import AppText from './app_text';
import Button from './button';
import ButtonRow from './button_row';
import Dialog from './dialog';

// Longer labels do not fit half of the dialog, so their buttons stack.
const MAX_INLINE_LABEL_LENGTH = 12;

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
    const shouldStack = confirmLabel.length > MAX_INLINE_LABEL_LENGTH;
    return (
        <Dialog title={title} isCentered isPending={isPending} onDismiss={onCancel}>
            <AppText color="mutedText" style={styles.message}>
                {message}
            </AppText>
            <ButtonRow minButtonWidth={shouldStack ? 200 : undefined}>
                <Button
                    label={cancelLabel}
                    variant="tonal"
                    isDisabled={isPending}
                    onPress={onCancel}
                />
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'destructive' : 'filled'}
                    isPending={isPending}
                    onPress={onConfirm}
                />
            </ButtonRow>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    message: { marginBottom: 8, textAlign: 'center' },
});
