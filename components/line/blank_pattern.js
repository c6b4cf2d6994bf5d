import { useTheme } from '../../theme/use_theme';
import Rules from './rules';

/** The horizontal part of the theme's pattern where the page has no rows. */
export default function BlankPattern() {
    const { pattern, colors, lineHeight } = useTheme();
    if (pattern === 'grid') return <Rules spacing={lineHeight} color={colors.grid} />;
    if (pattern === 'legal') return <Rules spacing={2 * lineHeight} color={colors.rule} />;
    return null;
}
