import { Platform } from 'react-native';

/** The props that every text input of the app shares. */
export function getTextInputProps({ colors, isDark }) {
    return {
        autoComplete: 'off',
        importantForAutofill: 'no',
        disableFullscreenUI: true,
        keyboardAppearance: isDark ? 'dark' : 'light',
        // iOS derives the cursor and a translucent selection from it. Android paints it opaque.
        selectionColor: Platform.select({ ios: colors.accent, default: colors.guide }),
        selectionHandleColor: colors.accent,
        cursorColor: colors.accent,
        placeholderTextColor: colors.mutedText,
    };
}
