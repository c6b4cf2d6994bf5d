import { StyleSheet, View } from 'react-native';

import ChipButton from '../../components/chip_button';
import { useAllPadProperties, useNotebook } from '../../state/notebook_context';

export default function PadSelector({ value, onChange }) {
    const { haptics } = useNotebook();

    function selectPad(padId) {
        onChange(padId);
        haptics.playLight();
    }

    return (
        <View role="radiogroup" aria-label="Pad" style={styles.options}>
            {useAllPadProperties().map(({ id, name, icon }) => (
                <ChipButton
                    key={id}
                    role="radio"
                    aria-checked={id === value}
                    label={name}
                    icon={id === value ? icon : `${icon}-outline`}
                    variant={id === value ? 'filled' : 'outlined'}
                    onPress={() => selectPad(id)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
