import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import IconButton from '../../components/icon_button';
import PadTitle from '../../components/pad_title';
import { usePadProperties } from '../../state/notebook_context';
import { GUTTER } from '../../theme/metrics';
import HeaderMenu from './header_menu';
import PadStatus from './pad_status';
import PadTabs from './pad_tabs';

// With less height than this above the keyboard, the header shrinks to one row.
const MIN_FULL_HEADER_HEIGHT = 420;
// A narrower single row has room only for the tabs and "Done".
const MIN_WIDE_ROW_WIDTH = 560;

export default function PagerHeader({ pad }) {
    const navigation = useNavigation();
    const { name, readOnly } = usePadProperties(pad);
    const { width, height } = useWindowDimensions();
    const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
    const isSingleRow = height - keyboardHeight < MIN_FULL_HEADER_HEIGHT;

    if (isSingleRow && width < MIN_WIDE_ROW_WIDTH) {
        return (
            <View style={[styles.row, styles.singleRow, styles.narrowRow]}>
                <PadTabs />
                <PadStatus pad={pad} />
            </View>
        );
    }

    const title = (
        <PadTitle
            name={name}
            isCompact={isSingleRow}
            style={isSingleRow ? styles.inlineTitle : styles.title}
        >
            <PadStatus pad={pad} />
        </PadTitle>
    );
    return (
        <View>
            <View style={[styles.row, isSingleRow && styles.singleRow]}>
                <PadTabs />
                {isSingleRow && title}
                <View style={styles.buttons}>
                    <IconButton
                        role="switch"
                        aria-checked={readOnly}
                        icon={readOnly ? 'lock' : 'lock-open-variant-outline'}
                        label="Read-only"
                        variant={readOnly ? 'tonal' : 'plain'}
                        onPress={() => pad.actions.setReadOnly(!readOnly)}
                    />
                    <IconButton
                        icon="magnify"
                        label="Search"
                        onPress={() => navigation.navigate('Search')}
                    />
                    <HeaderMenu pad={pad} />
                </View>
            </View>
            {!isSingleRow && title}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingTop: 6,
        paddingLeft: GUTTER,
        paddingRight: 6,
    },
    singleRow: { paddingBottom: 6 },
    narrowRow: { paddingRight: GUTTER },
    buttons: { flexDirection: 'row', flexShrink: 1, gap: 4 },
    title: { paddingLeft: 20, paddingRight: GUTTER, marginTop: 4, marginBottom: 8 },
    inlineTitle: { flex: 1, paddingHorizontal: 12 },
});
