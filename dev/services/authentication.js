import { previewStore } from '../preview_store';

/** `UnlockPrompt` renders the pending `unlockRequest` and resolves it. */
export function createFakeAuthentication() {
    return {
        async authenticate(prompt) {
            if (!previewStore.getState().isEnrolled) {
                return 'not_enrolled';
            }
            const result = await new Promise((resolve) => {
                previewStore.setState({ unlockRequest: { prompt, resolve } });
            });
            previewStore.setState({ unlockRequest: null });
            return result;
        },
    };
}
