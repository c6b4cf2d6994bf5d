import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/use_theme';
import Icon from './icon';

export default function IconTile({ icon, size, isFilled = false }) {
    const { colors } = useTheme();
    const tileStyle = {
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: isFilled ? colors.accent : colors.tint,
    };
    return (
        <View style={[styles.tile, tileStyle]}>
            <Icon
                name={icon}
                color={isFilled ? 'background' : 'accent'}
                size={Math.round(size * 0.54)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
