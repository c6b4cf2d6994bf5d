import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy = {
    setEnabled: Platform.select({ ios: setAppSwitcherBlur, android: setSecureWindowFlag }),
};

async function setAppSwitcherBlur(isEnabled) {
    if (isEnabled) {
        await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    } else {
        await ScreenCapture.disableAppSwitcherProtectionAsync();
    }
}

// FLAG_SECURE blanks the app switcher's snapshot, and blocks screenshots as well.
async function setSecureWindowFlag(isEnabled) {
    if (isEnabled) {
        // A recreated activity has lost the flag, but the library skips `prevent` unless `allow`
        // came first. Both are queued together, so that no later call runs between them.
        await Promise.all([
            ScreenCapture.allowScreenCaptureAsync(),
            ScreenCapture.preventScreenCaptureAsync(),
        ]);
    } else {
        await ScreenCapture.allowScreenCaptureAsync();
    }
}
