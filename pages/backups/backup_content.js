import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Caption from '../../components/caption';
import LineView from '../../components/line/line_view';
import Sheet from '../../components/line/sheet';
import PadSummaryRow from '../../components/pad_summary_row';
import RadioIcon from '../../components/radio_icon';
import RowCard from '../../components/row_card';
import Touchable from '../../components/touchable';
import { formatBackupDetails, formatCount } from '../../model/display_text';
import { createLineTree, listLines } from '../../model/line_tree';
import { filterPadLines } from '../../model/lines';
import { useServices } from '../../state/services_context';
import { CARD_GAP, GUTTER, RADIUS } from '../../theme/metrics';

/** A backup's pads, and the lines of the selected one for reading. */
export default function BackupContent({ backup, content }) {
    const { clock } = useServices();
    const [selectedIndex, setSelectedIndex] = useState(0);
    const linesByPadIndex = useMemo(
        () =>
            content.pads.map((pad) =>
                listLines(createLineTree(filterPadLines(content.lines, pad.id))),
            ),
        [content],
    );
    const lines = linesByPadIndex[selectedIndex];

    function renderPad(pad, index) {
        const isSelected = index === selectedIndex;
        const lineCount = linesByPadIndex[index].length;
        return (
            <Touchable
                key={pad.id}
                role="radio"
                aria-label={`${pad.name}, ${formatCount(lineCount, 'line')}`}
                aria-checked={isSelected}
                onPress={() => setSelectedIndex(index)}
            >
                <PadSummaryRow pad={pad} lineCount={lineCount}>
                    <RadioIcon isSelected={isSelected} />
                </PadSummaryRow>
            </Touchable>
        );
    }

    const renderLine = ({ item, index }) => (
        <Sheet
            style={[
                styles.line,
                index === 0 && styles.firstLine,
                index === lines.length - 1 && styles.lastLine,
            ]}
        >
            <LineView line={item} />
        </Sheet>
    );
    const header = (
        <View style={styles.header}>
            <RowCard title={formatBackupDetails(backup, clock.getTime())}>
                {content.pads.map(renderPad)}
            </RowCard>
        </View>
    );

    return (
        <FlashList
            data={lines}
            renderItem={renderLine}
            keyExtractor={(line) => line.id}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <Caption style={styles.emptyText}>This pad has no lines in this backup.</Caption>
            }
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
    line: { marginHorizontal: GUTTER },
    firstLine: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastLine: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    emptyText: { padding: 24, textAlign: 'center' },
});
