import { createContext, useContext, useMemo } from 'react';

import { useAllPadProperties, useReadingSettings } from '../../state/notebook_context';
import { useDerivedTheme } from '../../theme/use_theme';

export const PadThemesContext = createContext(null);

/** @returns {Object<number, Theme>} The theme of each pad, by pad id. */
export function usePadThemes() {
    return useContext(PadThemesContext);
}

/** The value for `PadThemesContext`. */
export function useDerivedPadThemes() {
    const pads = useAllPadProperties();
    const readingSettings = useReadingSettings();
    const first = useDerivedTheme(pads[0], readingSettings);
    const second = useDerivedTheme(pads[1], readingSettings);
    const third = useDerivedTheme(pads[2], readingSettings);
    return useMemo(() => ({ 1: first, 2: second, 3: third }), [first, second, third]);
}
