import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import Caption from '../../components/caption';
import Card from '../../components/card';
import { useTask } from '../../components/hooks/use_task';
import PasswordField from '../../components/password_field';
import SwitchRow from '../../components/switch_row';
import { formatCount } from '../../model/display_text';
import { getConfirmationError, getPasswordError } from '../../model/form_rules';
import { MIN_PASSWORD_LENGTH } from '../../model/limits';
import { useNotebook, usePadSum } from '../../state/notebook_context';
import { exportToFile, exportToShareSheet } from '../../state/workflows/export_save';
import UnencryptedNotice from './unencrypted_notice';

export default function ExportCard() {
    const notebook = useNotebook();
    const lineCount = usePadSum((state) => state.tree.linesById.size);
    const confirmationRef = useRef(null);
    const [isProtected, setIsProtected] = useState(true);
    const [password, setPassword] = useState('');
    const [confirmation, setConfirmation] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const passwordError = getPasswordError(password);
    const confirmationError = getConfirmationError(password, confirmation);

    const showError = (error) => notebook.toast.showError(error, 'Could not export the save');
    const sharing = useTask(
        (exportPassword) => exportToShareSheet(notebook, exportPassword),
        showError,
    );
    const saving = useTask(async (exportPassword) => {
        if (await exportToFile(notebook, exportPassword)) notebook.toast.showMessage('File saved');
    }, showError);

    function startExport(task) {
        notebook.haptics.playLight();
        setIsSubmitted(isProtected);
        const formError = passwordError ?? confirmationError;
        if (!isProtected) {
            task.run(null);
        } else if (!formError) {
            task.run(password);
        } else if (isSubmitted) {
            // The field already shows this error, so it does not announce it again.
            AccessibilityInfo.announceForAccessibility(formError);
        }
    }

    function changeProtection(isOn) {
        setIsProtected(isOn);
        notebook.haptics.playLight();
    }

    return (
        <Card
            title="Export"
            description={`One file with all 3 pads and ${formatCount(lineCount, 'line')}.`}
        >
            <SwitchRow
                label="Protect with a password"
                isDense
                isOn={isProtected}
                onChange={changeProtection}
            />
            {isProtected ? (
                <>
                    <PasswordField
                        label="Password"
                        value={password}
                        errorMessage={isSubmitted ? passwordError : null}
                        returnKeyType="next"
                        submitBehavior="submit"
                        onChangeText={setPassword}
                        onSubmitEditing={() => confirmationRef.current.focus()}
                    />
                    <PasswordField
                        ref={confirmationRef}
                        label="Confirm password"
                        revealTarget="confirmation"
                        value={confirmation}
                        errorMessage={isSubmitted ? confirmationError : null}
                        returnKeyType="done"
                        onChangeText={setConfirmation}
                    />
                    <Caption>
                        At least {MIN_PASSWORD_LENGTH} characters. It cannot be reset.
                    </Caption>
                </>
            ) : (
                <UnencryptedNotice message="Without a password, anyone with the file can read it." />
            )}
            <ButtonRow>
                <Button
                    label="Save file"
                    icon="tray-arrow-down"
                    isPending={saving.isPending}
                    isDisabled={sharing.isPending}
                    onPress={() => startExport(saving)}
                />
                <Button
                    label="Share"
                    icon="share-variant-outline"
                    variant="tonal"
                    isPending={sharing.isPending}
                    isDisabled={saving.isPending}
                    onPress={() => startExport(sharing)}
                />
            </ButtonRow>
        </Card>
    );
}
