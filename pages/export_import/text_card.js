import { useState } from 'react';
import { useStore } from 'zustand';

import Button from '../../components/button';
import Card from '../../components/card';
import ErrorText from '../../components/error_text';
import { useFilePicker } from '../../components/hooks/use_file_picker';
import { useTask } from '../../components/hooks/use_task';
import { useActivePad, useNotebook } from '../../state/notebook_context';
import { pickTextFile } from '../../state/workflows/import_file';
import { sharePadAsText } from '../../state/workflows/share_text';
import PadSelector from './pad_selector';
import TextPreviewDialog from './text_preview_dialog';
import UnencryptedNotice from './unencrypted_notice';

export default function TextCard() {
    const notebook = useNotebook();
    const [padId, setPadId] = useState(useActivePad().id);
    const pad = notebook.getPad(padId);
    const isEmpty = useStore(pad, (state) => state.tree.rowIds.length === 0);
    const [textFile, setTextFile] = useState(null);

    const sharing = useTask(
        () => sharePadAsText(notebook, pad),
        (error) => notebook.toast.showError(error, 'Could not share the text'),
    );
    const picking = useFilePicker(pickTextFile, setTextFile);

    return (
        <Card
            title="Text"
            description="Send one pad as a list, or add lines to it from a .txt or .md file."
        >
            <PadSelector value={padId} onChange={setPadId} />
            <UnencryptedNotice message="Shared text is not encrypted." />
            <Button
                label="Share as text"
                icon="share-variant-outline"
                variant="tonal"
                isDisabled={isEmpty}
                isPending={sharing.isPending}
                onPress={sharing.run}
            />
            <ErrorText message={picking.errorMessage} />
            <Button
                label="Add from a text file"
                icon="text-box-plus-outline"
                variant="tonal"
                isPending={picking.isPending}
                onPress={picking.run}
            />
            {textFile && (
                <TextPreviewDialog
                    {...textFile}
                    pad={pad}
                    onChangePad={setPadId}
                    onClose={() => setTextFile(null)}
                />
            )}
        </Card>
    );
}
