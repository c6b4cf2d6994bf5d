import { useState } from 'react';

import { getErrorMessage } from '../../state/error_messages';
import DialogButtons from '../dialog_buttons';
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
            <DialogButtons
                label="Open save"
                isPending={isPending}
                onPress={submitPassword}
                onCancel={onCancel}
            />
        </>
    );
}
