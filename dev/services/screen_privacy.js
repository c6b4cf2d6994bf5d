import { previewStore } from '../preview_store';

export function createRecordingScreenPrivacy() {
    return {
        async setEnabled(isEnabled) {
            previewStore.setState({ isScreenPrivacyEnabled: isEnabled });
        },
    };
}
