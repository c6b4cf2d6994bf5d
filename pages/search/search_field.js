import { StyleSheet, TextInput, View } from 'react-native';

import Icon from '../../components/icon';
import IconButton from '../../components/icon_button';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { getTextInputProps } from '../../theme/text_input_props';
import { FONTS, TEXT_VARIANTS } from '../../theme/typography';
import { useStyles, useTheme } from '../../theme/use_theme';

export default function SearchField({ value, onChange }) {
    const theme = useTheme();
    const styles = useStyles(createStyles);
    return (
        <View style={styles.field}>
            <Icon name="magnify" color="mutedText" />
            <TextInput
                aria-label="Search all pads"
                placeholder="Search all pads"
                value={value}
                onChangeText={onChange}
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={1.5}
                {...getTextInputProps(theme)}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    label="Clear search"
                    variant="muted"
                    onPress={() => onChange('')}
                />
            )}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        field: {
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            marginLeft: 4,
            paddingLeft: 14,
            borderRadius: RADIUS.field,
            backgroundColor: colors.background,
        },
        input: {
            ...FONTS.sans.regular,
            flex: 1,
            minWidth: 0,
            minHeight: TOUCH_TARGET,
            paddingHorizontal: 8,
            fontSize: TEXT_VARIANTS.body.fontSize,
            color: colors.text,
        },
    });
