import { StyleSheet, View } from 'react-native';

import { THEMES } from '../../theme/themes';
import ThemeOption from './theme_option';

export default function ThemePicker({ value, isDisabled, onChange }) {
    return (
        <View role="radiogroup" aria-label="Theme" style={styles.options}>
            {Object.keys(THEMES).map((themeName) => (
                <ThemeOption
                    key={themeName}
                    themeName={themeName}
                    isSelected={themeName === value}
                    isDisabled={isDisabled}
                    onPress={() => onChange(themeName)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -6 },
});
