import { configureFonts } from 'react-native-paper';

import { FONTS } from './typography';

const PAPER_FONTS = configureFonts({ config: { ...FONTS.sans.regular, letterSpacing: 0 } });

/**
 * Translates a `Theme` for the components of react-native-paper. `baseTheme` comes from Paper's
 * `useTheme`, because an import of `MD3LightTheme` adds every Paper component to the bundle.
 */
export function createPaperTheme(baseTheme, { colors, isDark, motionDurationMs }) {
    const elevationLevels = Object.keys(baseTheme.colors.elevation);
    // A shadow does not show on a dark background.
    const menuColor = isDark ? colors.highlight : colors.background;
    return {
        ...baseTheme,
        dark: isDark,
        fonts: PAPER_FONTS,
        animation: { scale: motionDurationMs === 0 ? 0 : 1 },
        colors: {
            ...baseTheme.colors,
            primary: colors.accent,
            onPrimary: colors.background,
            background: colors.background,
            surface: colors.background,
            onSurface: colors.text,
            onSurfaceVariant: colors.mutedText,
            onSurfaceDisabled: colors.disabled,
            inverseSurface: colors.text,
            inverseOnSurface: colors.background,
            outline: colors.border,
            outlineVariant: colors.divider,
            error: colors.error,
            backdrop: colors.backdrop,
            elevation: Object.fromEntries(elevationLevels.map((level) => [level, menuColor])),
        },
    };
}
