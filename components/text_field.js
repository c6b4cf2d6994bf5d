import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { getTextInputProps } from '../theme/text_input_props';
import { TEXT_VARIANTS } from '../theme/typography';
import { useTheme } from '../theme/use_theme';
import Caption from './caption';
import ErrorText from './error_text';

/** `accessory` is drawn inside the field, at its end. */
export default function TextField({
    label,
    isLabelVisible = true,
    errorMessage,
    accessory,
    style,
    ...inputProps
}) {
    const theme = useTheme();
    const { fontScale } = useWindowDimensions();
    const height = TOUCH_TARGET + TEXT_VARIANTS.body.lineHeight * Math.max(fontScale - 1, 0);
    return (
        <View style={styles.field}>
            {isLabelVisible && <Caption aria-hidden>{label}</Caption>}
            <View>
                <TextInput
                    mode="outlined"
                    aria-label={label}
                    error={Boolean(errorMessage)}
                    {...getTextInputProps(theme)}
                    outlineStyle={styles.outline}
                    contentStyle={accessory && styles.contentWithAccessory}
                    style={[styles.input, { height }, style]}
                    {...inputProps}
                />
                {accessory && <View style={styles.accessory}>{accessory}</View>}
            </View>
            <ErrorText message={errorMessage} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    input: { fontSize: TEXT_VARIANTS.body.fontSize },
    outline: { borderRadius: RADIUS.field },
    contentWithAccessory: { marginRight: TOUCH_TARGET },
    accessory: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
});
