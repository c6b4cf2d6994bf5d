import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Icon from '../../components/icon';
import Touchable from '../../components/touchable';
import { useAllPadProperties, useNotebook } from '../../state/notebook_context';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';

export default function PadSelector({ value, onChange }) {
    const styles = useStyles(createStyles);
    const { haptics } = useNotebook();

    function renderOption({ id, name, icon }) {
        const isSelected = id === value;
        const color = isSelected ? 'accent' : 'mutedText';
        function selectPad() {
            onChange(id);
            haptics.playLight();
        }
        return (
            <Touchable
                key={id}
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={selectPad}
                style={[styles.option, isSelected && styles.selectedOption]}
            >
                <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
                <AppText
                    variant={isSelected ? 'captionBold' : 'caption'}
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                >
                    {name}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View role="radiogroup" aria-label="Pad" style={styles.options}>
            {useAllPadProperties().map(renderOption)}
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        options: { flexDirection: 'row', gap: 6 },
        option: {
            flex: 1,
            alignItems: 'center',
            gap: 2,
            paddingVertical: 8,
            paddingHorizontal: 2,
            borderWidth: 2,
            borderColor: colors.divider,
            borderRadius: RADIUS.field,
        },
        selectedOption: { borderColor: colors.accent },
    });
