import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/app_text';
import ErrorText from '../../components/error_text';
import Icon from '../../components/icon';
import TextField from '../../components/text_field';
import Touchable from '../../components/touchable';
import { parseHexColor } from '../../model/hex_color';
import { MIN_TOUCH_TARGET, RADIUS } from '../../theme/metrics';
import { getContrastColor } from '../../theme/palette';
import { useStyles } from '../../theme/use_theme';

const HEX_FIELD_WIDTH = 98;

export default function ColorPicker({ label, swatches, text, isDisabled, onChangeText, onSelect }) {
    const styles = useStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    const selectedColor = parseHexColor(text);

    function renderSwatch({ color, label: swatchLabel }) {
        const isSelected = color === selectedColor;
        return (
            <Touchable
                key={color}
                role="radio"
                aria-label={swatchLabel}
                aria-checked={isSelected}
                disabled={isDisabled}
                onPress={() => onSelect(color)}
                style={[styles.ring, isSelected && styles.selectedRing]}
            >
                <View style={[styles.swatch, { backgroundColor: color }]}>
                    {isSelected && <Icon name="check" size={20} color={getContrastColor(color)} />}
                </View>
            </Touchable>
        );
    }

    return (
        <View style={styles.picker}>
            <AppText role="heading" variant="label">
                {label}
            </AppText>
            <View style={styles.row}>
                <View role="radiogroup" style={styles.swatches}>
                    {swatches.map(renderSwatch)}
                </View>
                <View style={{ width: HEX_FIELD_WIDTH * fontScale }}>
                    <TextField
                        label={label}
                        isLabelVisible={false}
                        value={text}
                        error={!selectedColor}
                        editable={!isDisabled}
                        autoCapitalize="characters"
                        autoCorrect={false}
                        onChangeText={onChangeText}
                        contentStyle={styles.hexContent}
                        style={styles.hexInput}
                    />
                </View>
            </View>
            <ErrorText message={selectedColor ? null : 'Use 3 or 6 hex digits, like #A63C27'} />
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        picker: { gap: 8 },
        row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
        swatches: {
            flexGrow: 1,
            maxWidth: 280,
            flexDirection: 'row',
            justifyContent: 'space-between',
            marginLeft: -4,
        },
        ring: {
            width: MIN_TOUCH_TARGET,
            height: MIN_TOUCH_TARGET,
            padding: 2,
            borderWidth: 2,
            borderColor: 'transparent',
            borderRadius: RADIUS.pill,
        },
        selectedRing: { borderColor: colors.accent },
        swatch: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'center',
            borderWidth: 1,
            borderColor: 'rgba(128, 128, 128, 0.4)',
            borderRadius: RADIUS.pill,
        },
        hexInput: { fontSize: 14 },
        hexContent: { paddingLeft: 12, paddingRight: 4 },
    });
