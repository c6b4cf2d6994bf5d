import { Text } from 'react-native';

import { TEXT_VARIANTS } from '../theme/typography';
import { useTheme } from '../theme/use_theme';

/** `variant` is a key of `TEXT_VARIANTS`, and `color` is a key of the theme's colours. */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
    const { colors } = useTheme();
    return (
        <Text style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]} {...textProps} />
    );
}
