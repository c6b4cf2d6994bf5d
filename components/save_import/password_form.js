import { useState } from 'react';

import { getErrorMessage } from '../../state/error_messages';
import Button from '../button';
import ButtonRow from '../button_row';
import { useTask } from '../hooks/use_task';
import PasswordField from '../password_field';

export default function PasswordForm({ onSubmit, onCancel }) {
    const [password, setPassword] = useState('');
    const [errorMessage, setErrorMessage] = useState(null);
    const submission = useTask(
        async () => {
            setErrorMessage(null);
            await onSubmit(password);
        },
        (error) => setErrorMessage(getErrorMessage(error, 'Could not open that file')),
    );
    return (
        <>
            <PasswordField
                label="Password"
                value={password}
                errorMessage={errorMessage}
                autoFocus
                returnKeyType="go"
                submitBehavior="submit"
                onChangeText={setPassword}
                onSubmitEditing={submission.run}
            />
            <ButtonRow>
                <Button
                    label="Cancel"
                    variant="tonal"
                    isDisabled={submission.isPending}
                    onPress={onCancel}
                />
                <Button
                    label="Open save"
                    isPending={submission.isPending}
                    onPress={submission.run}
                />
            </ButtonRow>
        </>
    );
}
