import { createContext, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MOTION_DURATION_MS } from './metrics';
import { createPalette } from './palette';
import { THEMES } from './themes';
import { FONTS, getLineMetrics } from './typography';
import { useReduceMotion } from './use_reduce_motion';

/**
 * @typedef {object} Theme
 * @property {Object<string, string>} colors
 * @property {boolean} isDark
 * @property {'hairline'|'grid'|'legal'|'none'} pattern
 * @property {{regular: object, bold: object}} padFont Text styles for a pad's name and lines.
 * @property {number} fontSize Of line text, with the system font scale applied.
 * @property {number} lineHeight
 * @property {number} motionDurationMs 0 under Reduce Motion.
 */

/** The theme of the active pad. */
export const RootThemeContext = createContext(null);

/**
 * Overrides the root theme for a subtree. It is a separate context because React renders every
 * consumer of a changed context, even below a nearer provider whose value has not changed.
 */
export const ThemeContext = createContext(null);

/** @returns {Theme} */
export function useTheme() {
    return use(ThemeContext) ?? use(RootThemeContext);
}

/** @returns {Theme} The theme for a pad's appearance under the user's reading settings. */
export function useDerivedTheme({ theme, accentColor, bgColor }, { font, textScale }) {
    const { fontScale } = useWindowDimensions();
    const shouldReduceMotion = useReduceMotion();
    return useMemo(
        () => ({
            ...createPalette({ accentColor, bgColor }),
            ...getLineMetrics(fontScale * textScale),
            pattern: THEMES[theme].pattern,
            padFont: FONTS[font === 'theme' ? THEMES[theme].font : font],
            motionDurationMs: shouldReduceMotion ? 0 : MOTION_DURATION_MS,
        }),
        [theme, accentColor, bgColor, font, textScale, fontScale, shouldReduceMotion],
    );
}

const styleSheetsByTheme = new WeakMap();

/** Calls `createStyles` once for each theme, however many components share the result. */
export function useStyles(createStyles) {
    const theme = useTheme();
    if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new Map());
    const styleSheets = styleSheetsByTheme.get(theme);
    if (!styleSheets.has(createStyles)) styleSheets.set(createStyles, createStyles(theme));
    return styleSheets.get(createStyles);
}
