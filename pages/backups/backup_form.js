import { useState } from 'react';

import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import ErrorText from '../../components/error_text';
import { useTask } from '../../components/hooks/use_task';
import IconPicker from '../../components/icon_picker';
import NameField from '../../components/name_field';
import { getNameError, sanitizeName } from '../../model/form_rules';
import { MAX_BACKUP_NAME_LENGTH } from '../../model/limits';
import { getErrorMessage } from '../../state/error_messages';
import { useNotebook } from '../../state/notebook_context';

export default function BackupForm({ initialName, initialIcon, submitLabel, onSubmit, onClose }) {
    const { haptics } = useNotebook();
    const [name, setName] = useState(initialName);
    const [icon, setIcon] = useState(initialIcon);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [errorMessage, setErrorMessage] = useState(null);

    const submission = useTask(
        async () => {
            setIsSubmitted(true);
            setErrorMessage(null);
            if (getNameError(name, MAX_BACKUP_NAME_LENGTH)) return;
            await onSubmit({ name: sanitizeName(name), icon });
            haptics.playLight();
            onClose();
        },
        (error) => setErrorMessage(getErrorMessage(error, 'Could not save the backup')),
    );

    return (
        <>
            <NameField
                label="Backup name"
                value={name}
                maxLength={MAX_BACKUP_NAME_LENGTH}
                isEmptyAllowed={!isSubmitted}
                autoFocus
                onChangeText={setName}
                onSubmitEditing={submission.run}
            />
            <IconPicker value={icon} onChange={setIcon} />
            <ErrorText message={errorMessage} />
            <ButtonRow>
                <Button
                    label="Cancel"
                    variant="tonal"
                    isDisabled={submission.isPending}
                    onPress={onClose}
                />
                <Button
                    label={submitLabel}
                    isPending={submission.isPending}
                    onPress={submission.run}
                />
            </ButtonRow>
        </>
    );
}
