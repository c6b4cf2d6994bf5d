import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { getErrorMessage } from '../state/error_messages';
import { useNotebook } from '../state/notebook_context';
import { isPersistentToast } from '../state/toast_store';
import Toast from './toast';

export default function ToastArea() {
    const notebook = useNotebook();
    const toast = useStore(notebook.toast, (state) => state.toast);
    const writeErrorMessage = useStore(
        notebook.writeQueue,
        ({ error }) => error && getErrorMessage(error, 'Storage error, change not saved'),
    );
    if (!useIsFocused()) return null;

    return (
        <>
            {toast && toast.message !== writeErrorMessage && (
                <Toast
                    key={toast.message}
                    message={toast.message}
                    action={toast.action}
                    onDismiss={isPersistentToast(toast) ? notebook.toast.dismissToast : undefined}
                />
            )}
            {writeErrorMessage && (
                <Toast
                    message={writeErrorMessage}

                    action={{ label: 'Try again', onPress: notebook.writeQueue.flush }}
                />
            )}
        </>
    );
}
