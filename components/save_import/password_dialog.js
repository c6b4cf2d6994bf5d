import Dialog from '../dialog';
import { useTask } from '../hooks/use_task';
import PasswordForm from './password_form';

export default function PasswordDialog({ onSubmit, onCancel }) {
    const submission = useTask(onSubmit);
    return (
        <Dialog
            title="This save has a password"
            subtitle="Enter the one that you chose when you exported it."
            hasInput
            isPending={submission.isPending}
            onDismiss={onCancel}
        >
            <PasswordForm submission={submission} onCancel={onCancel} />
        </Dialog>
    );
}
