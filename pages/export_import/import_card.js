import { useState } from 'react';

import Button from '../../components/button';
import Card from '../../components/card';
import { useTask } from '../../components/hooks/use_task';
import ReplaceContentFlow from '../../components/replace_content_flow';
import SavePickerButton from '../../components/save_import/save_picker_button';
import SaveSummaryDialog from '../../components/save_import/save_summary_dialog';
import { formatFullDate } from '../../model/display_text';
import { useNotebook } from '../../state/notebook_context';

const FAILURE_MESSAGE = 'Could not import. Nothing was changed.';

export default function ImportCard() {
    const { backups, haptics, toast } = useNotebook();
    const [save, setSave] = useState(null);
    const closeSummary = () => setSave(null);

    const backupCreation = useTask(
        async () => {
            const description = {
                kind: 'manual',
                name: `Save from ${formatFullDate(save.createdAt)}`,
                icon: 'content-save',
            };
            await backups.createBackup(description, save.content).finally(closeSummary);
            haptics.playLight();
            toast.showMessage('Added to Backups');
        },
        (error) => toast.showError(error, FAILURE_MESSAGE),
    );

    const renderSummary = ({ backupNotice, isPending, onReplace }) => (
        <SaveSummaryDialog
            save={save}
            notice={`If you replace, what you have now is ${backupNotice}.`}
            isPending={isPending || backupCreation.isPending}
            onCancel={closeSummary}
        >
            <Button
                label="Replace all data"
                isPending={isPending}
                isDisabled={backupCreation.isPending}
                onPress={onReplace}
            />
            <Button
                label="Add as a manual backup"
                variant="tonal"
                isPending={backupCreation.isPending}
                isDisabled={isPending}
                onPress={backupCreation.run}
            />
        </SaveSummaryDialog>
    );

    return (
        <Card
            title="Import"
            description="You will see what is in the file before anything changes."
        >
            <SavePickerButton label="Choose a file" variant="tonal" onOpen={setSave} />
            {save && (
                <ReplaceContentFlow
                    content={save.content}
                    successMessage="Save imported"
                    failureMessage={FAILURE_MESSAGE}
                    renderDialog={renderSummary}
                    onClose={closeSummary}
                />
            )}
        </Card>
    );
}
