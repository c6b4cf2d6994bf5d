import { useState } from 'react';

import { getErrorMessage } from '../../state/error_messages';
import Button from '../button';
import ButtonRow from '../button_row';
import PasswordField from '../password_field';

/** `submission` is a task of `useTask` that takes the password. */
export default function PasswordForm({ submission, onCancel }) {
    const { isPending, error } = submission;
    const [password, setPassword] = useState('');
    const submitPassword = () => submission.run(password);
    return (
        <>
            <PasswordField
                label="Password"
                value={password}
                errorMessage={error && getErrorMessage(error, 'Could not open that file')}
                autoFocus
                returnKeyType="go"
                submitBehavior="submit"
                onChangeText={setPassword}
                onSubmitEditing={submitPassword}
            />
            <ButtonRow>
                <Button label="Cancel" variant="tonal" isDisabled={isPending} onPress={onCancel} />
                <Button label="Open save" isPending={isPending} onPress={submitPassword} />
            </ButtonRow>
        </>
    );
}
