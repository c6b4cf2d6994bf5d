import { previewStore } from '../preview_store';

export function createRecordingHaptics() {
    return {
        async playImpact(strength) {
            previewStore.setState(({ haptics }) => ({ haptics: [...haptics, strength] }));
        },
    };
}
