import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const TEXT_CONTRAST = 4.5;
const CONTROL_CONTRAST = 3;
// Of black or white on a derived surface. The margin over TEXT_CONTRAST lets an accent keep its hue.
const SURFACE_CONTRAST = 6;
const ADJUSTMENT_STEP_COUNT = 25;

function mixColors(baseColor, addedColor, ratio) {
    return colord(baseColor).mix(addedColor, ratio).toHex();
}

/** Black or white, whichever reads better on `color`. That contrast is never below 4.58:1. */
export function getContrastColor(color) {
    return colord(color).contrast(WHITE) > colord(color).contrast(BLACK) ? WHITE : BLACK;
}

/** Mixes `color` toward `limitColor` until it has `minContrast` with each of `otherColors`. */
function ensureContrast(color, limitColor, otherColors, minContrast) {
    for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step += 1) {
        const candidate =
            step === 0 ? color : mixColors(color, limitColor, step / ADJUSTMENT_STEP_COUNT);
        if (otherColors.every((other) => colord(candidate).contrast(other) >= minContrast))
            return candidate;
    }
    return limitColor;
}

/** Mixing in a dark accent greys a pale background, so some saturation is restored. */
function tintColor(bgColor, accentColor, ratio) {
    const mixedColor = colord(bgColor).mix(accentColor, ratio);
    return mixedColor.saturate(mixedColor.toHsl().s / 900).toHex();
}

function getHeaderColor(bgColor, accentColor, isDark) {
    if (!isDark) return tintColor(bgColor, accentColor, 0.1);
    const isNearBlack = colord(bgColor).toHsl().l < 8;
    return (isNearBlack ? colord(bgColor).lighten(0.1) : colord(bgColor).darken(0.08)).toHex();
}

/**
 * Derives every colour from a pad's two. `text`, `mutedText`, `accent` and `error` have 4.5:1, and
 * `border` has 3:1, on each surface: `background`, `header`, `tint` and `highlight`.
 */
export function createPalette({ accentColor, bgColor }) {
    const foregroundLimit = getContrastColor(bgColor);
    const isDark = foregroundLimit === WHITE;
    const visibleAccent = ensureContrast(accentColor, foregroundLimit, [bgColor], CONTROL_CONTRAST);

    const createSurface = (color) =>
        ensureContrast(color, isDark ? BLACK : WHITE, [foregroundLimit], SURFACE_CONTRAST);
    const header = createSurface(getHeaderColor(bgColor, visibleAccent, isDark));
    const tint = createSurface(tintColor(bgColor, visibleAccent, 0.18));
    const highlight = createSurface(tintColor(bgColor, visibleAccent, 0.11));

    const createForeground = (color, minContrast = TEXT_CONTRAST) =>
        ensureContrast(color, foregroundLimit, [bgColor, header, tint, highlight], minContrast);
    const text = createForeground(isDark ? '#E0E0E0' : mixColors('#1E1E1E', visibleAccent, 0.1));

    return {
        isDark,
        colors: {
            background: bgColor,
            header,
            tint,
            highlight,
            text,
            mutedText: createForeground(mixColors(text, bgColor, 0.32)),
            accent: createForeground(accentColor),
            error: createForeground(isDark ? '#FF8A80' : '#B3261E'),
            border: createForeground(mixColors(text, bgColor, 0.5), CONTROL_CONTRAST),
            disabled: mixColors(text, bgColor, 0.66),
            divider: colord(text).alpha(0.11).toRgbString(),
            guide: mixColors(bgColor, visibleAccent, 0.32),
            grid: mixColors(bgColor, visibleAccent, 0.09),
            rule: mixColors(bgColor, '#8FB9E0', isDark ? 0.25 : 0.62),
            margin: mixColors(bgColor, '#D7706F', 0.68),
            backdrop: 'rgba(0, 0, 0, 0.6)',
        },
    };
}
