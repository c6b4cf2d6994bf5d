import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/icon_button';
import { useActivePad, useAllPadProperties, useNotebook } from '../../state/notebook_context';

export default function PadTabs() {
    const { activatePad } = useNotebook();
    const activePadId = useActivePad().id;
    return (
        <View role="tablist" style={styles.tabs}>
            {useAllPadProperties().map(({ id, name, icon }) => (
                <IconButton
                    key={id}
                    role="tab"
                    aria-selected={id === activePadId}
                    icon={id === activePadId ? icon : `${icon}-outline`}
                    label={name}
                    variant={id === activePadId ? 'filled' : 'muted'}
                    onPress={() => activatePad(id)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', flexShrink: 1, gap: 4 },
});
