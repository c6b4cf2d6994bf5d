import { StyleSheet, View } from 'react-native';

import { CARD_GAP, GUTTER, RADIUS } from '../theme/metrics';
import { useStyles } from '../theme/use_theme';

/** One cell of a virtualized list that looks like a card with its neighbours. */
export default function CardSegment({ isFirst, isLast, hasDivider = !isFirst, children }) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
            <View style={hasDivider && styles.divided}>{children}</View>
        </View>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        segment: {
            marginHorizontal: GUTTER,
            paddingHorizontal: GUTTER,
            backgroundColor: colors.background,
        },
        first: {
            paddingTop: 4,
            borderTopLeftRadius: RADIUS.card,
            borderTopRightRadius: RADIUS.card,
        },
        last: {
            paddingBottom: 4,
            marginBottom: CARD_GAP,
            borderBottomLeftRadius: RADIUS.card,
            borderBottomRightRadius: RADIUS.card,
        },
        divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    });
