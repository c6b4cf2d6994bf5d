import { colord } from 'colord';
import fc from 'fast-check';

import { THEME_COLORS } from '../../model/pads';
import { createPalette } from '../../theme/palette';

const SURFACE_NAMES = ['background', 'header', 'tint', 'highlight'];
const colorArbitrary = fc
    .noBias(fc.nat(0xffffff))
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);

function getLowestContrast(colors, foregroundName) {
    return Math.min(
        ...SURFACE_NAMES.map((name) => colord(colors[foregroundName]).contrast(colors[name])),
    );
}

test.each([
    ['text', 4.5],
    ['mutedText', 4.5],
    ['accent', 4.5],
    ['error', 4.5],
    ['border', 3],
])(
    '%s has a contrast of at least %d on every surface, for any two colours',
    (name, minContrast) => {
        const property = fc.property(colorArbitrary, colorArbitrary, (accentColor, bgColor) => {
            const { colors } = createPalette({ accentColor, bgColor });

            expect(getLowestContrast(colors, name)).toBeGreaterThanOrEqual(minContrast);
        });
        const equalPairs = ['#000000', '#757575', '#767676', '#ffffff'].map((color) => [
            color,
            color,
        ]);
        fc.assert(property, { seed: 4, numRuns: 1000, examples: equalPairs });
    },
);

test.each(Object.entries(THEME_COLORS))(
    'the %s theme keeps its own two colours',
    (_, themeColors) => {
        const { colors } = createPalette(themeColors);

        expect(colors).toMatchObject({
            accent: themeColors.accentColor,
            background: themeColors.bgColor,
        });
    },
);

test('a black background still differs from its header', () => {
    const { colors } = createPalette({ accentColor: '#64B5F6', bgColor: '#000000' });

    expect(colord(colors.header).contrast(colors.background)).toBeGreaterThan(1.1);
});
