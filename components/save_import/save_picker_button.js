import { useState } from 'react';

import { getErrorMessage } from '../../state/error_messages';
import { useServices } from '../../state/services_context';
import { openSaveFile, pickSaveFile } from '../../state/workflows/import_file';
import Button from '../button';
import Dialog from '../dialog';
import ErrorText from '../error_text';
import { useTask } from '../hooks/use_task';
import PasswordForm from './password_form';

/** Picks a save file, asks for its password if it has one, and calls `onOpen({content, createdAt})`. */
export default function SavePickerButton({ label, variant, onOpen }) {
    const services = useServices();
    const [protectedFile, setProtectedFile] = useState(null);
    const [errorMessage, setErrorMessage] = useState(null);
    const closePasswordDialog = () => setProtectedFile(null);

    async function openFile(saveFile, password) {
        const content = await openSaveFile(services, saveFile, password);
        closePasswordDialog();
        onOpen({ content, createdAt: saveFile.header.createdAt });
    }

    const picking = useTask(
        async () => {
            setErrorMessage(null);
            const saveFile = await pickSaveFile(services);
            if (saveFile?.header.protected) setProtectedFile(saveFile);
            else if (saveFile) await openFile(saveFile, null);
        },
        (error) => setErrorMessage(getErrorMessage(error, 'Could not read that file')),
    );

    return (
        <>
            <ErrorText message={errorMessage} />
            <Button
                label={label}
                icon="file-outline"
                variant={variant}
                isPending={picking.isPending}
                onPress={picking.run}
            />
            {protectedFile && (
                <Dialog
                    title="This save has a password"
                    subtitle="Enter the one that you chose when you exported it."
                    hasInput
                    onDismiss={closePasswordDialog}
                >
                    <PasswordForm
                        onSubmit={(password) => openFile(protectedFile, password)}
                        onCancel={closePasswordDialog}
                    />
                </Dialog>
            )}
        </>
    );
}
