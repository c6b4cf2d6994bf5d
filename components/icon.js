import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../theme/use_theme';

/** Decorative: the control around it carries the accessible name. */
export default function Icon({ name, color = 'text', size = 24, style }) {
    const { colors } = useTheme();
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={colors[color] ?? color}
            style={style}
        />
    );
}
