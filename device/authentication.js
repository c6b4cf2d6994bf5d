import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

// On iOS, `not_enrolled` only means that no biometrics are enrolled.
const NO_SCREEN_LOCK_ERROR = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });

export const authentication = {
    async authenticate(prompt) {
        const result = await authenticateAsync({
            promptMessage: prompt,
            // Android would otherwise ask for a tap after it has recognized a face.
            requireConfirmation: false,
        });
        if (result.success) {
            return 'passed';
        }
        return result.error === NO_SCREEN_LOCK_ERROR ? 'not_enrolled' : 'failed';
    },
};
