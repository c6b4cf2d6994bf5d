import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../state/error_messages';
import { useNotebook } from '../../state/notebook_context';
import { useServices } from '../../state/services_context';
import { useTask } from './use_task';

/** A task that runs `pickFile(services)`, then `onPick(file)` unless the user has cancelled. */
export function useFilePicker(pickFile, onPick) {
    const services = useServices();
    // The recovery screen has no notebook, and so no lock.
    const appLock = useNotebook()?.appLock;

    const { run, isPending, error } = useTask(async () => {
        Keyboard.dismiss();
        // Time in Android's picker counts towards the lock. A dialog that opened behind the lock
        // would take the keyboard and the Back button from the lock screen.
        const file = await pickFile(services).finally(appLock?.waitUntilContentVisible);
        if (file) await onPick(file);
    });
    const errorMessage = error && getErrorMessage(error, 'Could not read that file');
    return { run, isPending, errorMessage };
}
