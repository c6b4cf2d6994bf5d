import Button from './button';
import ButtonRow from './button_row';

// Longer labels do not fit half of the dialog, so their buttons stack.
const MAX_INLINE_LABEL_LENGTH = 12;
const STACKED_BUTTON_WIDTH = 200;

/** A dialog's cancel button and its confirming one, which takes `confirmProps`. */
export default function DialogButtons({ cancelLabel = 'Cancel', onCancel, ...confirmProps }) {
    const shouldStack = confirmProps.label.length > MAX_INLINE_LABEL_LENGTH;
    return (
        <ButtonRow minButtonWidth={shouldStack ? STACKED_BUTTON_WIDTH : undefined}>
            <Button
                label={cancelLabel}
                variant="tonal"
                isDisabled={confirmProps.isPending}
                onPress={onCancel}
            />
            <Button {...confirmProps} />
        </ButtonRow>
    );
}
