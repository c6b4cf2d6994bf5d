import { Platform } from 'react-native';

import { MIN_TOUCH_TARGET } from './metrics';

const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const FONTS = {
    sans: {
        regular: { fontFamily: 'AtkinsonHyperlegibleNext_400Regular' },
        bold: { fontFamily: 'AtkinsonHyperlegibleNext_700Bold' },
    },
    serif: {
        regular: { fontFamily: 'Literata_400Regular' },
        bold: { fontFamily: 'Literata_700Bold' },
    },
    system: {
        regular: { fontFamily: 'System', fontWeight: '400' },
        bold: { fontFamily: 'System', fontWeight: '700' },
    },
    monospace: {
        regular: { fontFamily: MONOSPACE_FAMILY, fontWeight: '400' },
        bold: { fontFamily: MONOSPACE_FAMILY, fontWeight: '700' },
    },
};

export const TEXT_VARIANTS = {
    title: { ...FONTS.sans.bold, fontSize: 28, lineHeight: 36 },
    headline: { ...FONTS.sans.bold, fontSize: 24, lineHeight: 32 },
    heading: { ...FONTS.sans.bold, fontSize: 20, lineHeight: 28 },
    body: { ...FONTS.sans.regular, fontSize: 17, lineHeight: 24 },
    bodyBold: { ...FONTS.sans.bold, fontSize: 17, lineHeight: 24 },
    label: { ...FONTS.sans.bold, fontSize: 16, lineHeight: 22 },
    caption: { ...FONTS.sans.regular, fontSize: 14, lineHeight: 20 },
    captionBold: { ...FONTS.sans.bold, fontSize: 14, lineHeight: 20 },
};

export const TEXT_SIZES = [
    { textScale: 0.9, label: 'Small' },
    { textScale: 1, label: 'Medium' },
    { textScale: 1.17, label: 'Large' },
    { textScale: 1.34, label: 'Extra large' },
    { textScale: 1.6, label: 'Largest' },
];

/**
 * Line text is scaled here instead of by the platform, so that `lineHeight` is an even integer.
 * Every row is then a whole number of line heights tall, and rules and grids stay aligned.
 */
export function getLineMetrics(scale) {
    const lineHeight = 2 * Math.round((TEXT_VARIANTS.body.lineHeight * scale) / 2);
    return {
        fontSize: Math.round(TEXT_VARIANTS.body.fontSize * scale),
        lineHeight: Math.max(lineHeight, MIN_TOUCH_TARGET / 2),
    };
}
