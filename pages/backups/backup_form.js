import { useState } from 'react';

import DialogButtons from '../../components/dialog_buttons';
import ErrorText from '../../components/error_text';
import IconPicker from '../../components/icon_picker';
import NameField from '../../components/name_field';
import { getNameError, sanitizeName } from '../../model/form_rules';
import { MAX_BACKUP_NAME_LENGTH } from '../../model/limits';
import { getErrorMessage } from '../../state/error_messages';

/** `submission` is a task of `useTask` that takes `{name, icon}`. */
export default function BackupForm({
    initialName,
    initialIcon,
    submitLabel,
    submission,
    onCancel,
}) {
    const { isPending, error } = submission;
    const [name, setName] = useState(initialName);
    const [icon, setIcon] = useState(initialIcon);
    const [isSubmitted, setIsSubmitted] = useState(false);

    function submitForm() {
        setIsSubmitted(true);
        if (getNameError(name, MAX_BACKUP_NAME_LENGTH)) return;
        submission.run({ name: sanitizeName(name), icon });
    }

    return (
        <>
            <NameField
                label="Backup name"
                value={name}
                maxLength={MAX_BACKUP_NAME_LENGTH}
                isEmptyAllowed={!isSubmitted}
                autoFocus
                onChangeText={setName}
                onSubmitEditing={submitForm}
            />
            <IconPicker value={icon} onChange={setIcon} />
            <ErrorText message={error && getErrorMessage(error, 'Could not save the backup')} />
            <DialogButtons
                label={submitLabel}
                isPending={isPending}
                onPress={submitForm}
                onCancel={onCancel}
            />
        </>
    );
}
