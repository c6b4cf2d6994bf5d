import { useState } from 'react';

import { useServices } from '../../state/services_context';
import { openSaveFile, pickSaveFile } from '../../state/workflows/import_file';
import Button from '../button';
import ErrorText from '../error_text';
import { useFilePicker } from '../hooks/use_file_picker';
import PasswordDialog from './password_dialog';

/** Picks a save file, asks for its password if it has one, and calls `onOpen({content, createdAt})`. */
export default function SavePickerButton({ label, variant, onOpen }) {
    const services = useServices();
    const [protectedFile, setProtectedFile] = useState(null);
    const closePasswordDialog = () => setProtectedFile(null);

    async function openFile(saveFile, password) {
        const content = await openSaveFile(services, saveFile, password);
        closePasswordDialog();
        onOpen({ content, createdAt: saveFile.header.createdAt });
    }

    const picking = useFilePicker(pickSaveFile, async (saveFile) => {
        if (saveFile.header.protected) setProtectedFile(saveFile);
        else await openFile(saveFile, null);
    });

    return (
        <>
            <ErrorText message={picking.errorMessage} />
            <Button
                label={label}
                icon="file-outline"
                variant={variant}
                isPending={picking.isPending}
                onPress={picking.run}
            />
            {protectedFile && (
                <PasswordDialog
                    onSubmit={(password) => openFile(protectedFile, password)}
                    onCancel={closePasswordDialog}
                />
            )}
        </>
    );
}
