import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Caption from '../../components/caption';
import Icon from '../../components/icon';
import Touchable from '../../components/touchable';
import { getLineLabel } from '../../model/display_text';
import { isLineChecked } from '../../model/lines';
import { createSnippet } from '../../model/search_snippet';
import { TOUCH_TARGET } from '../../theme/metrics';
import { useStyles } from '../../theme/use_theme';

export default function ResultRow({ line, parent, query, onPress }) {
    const styles = useStyles(createStyles);
    const { before, match, after } = createSnippet(getLineLabel(line), query);
    const parentText = parent && `in ${createSnippet(getLineLabel(parent), '').after}`;
    return (
        <Touchable
            aria-label={[before + match + after, parentText].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.row}
        >
            <View style={styles.texts}>
                <AppText style={isLineChecked(line) && styles.checkedText}>
                    {before}
                    <AppText variant="bodyBold" color="accent" style={styles.match}>
                        {match}
                    </AppText>
                    {after}
                </AppText>
                {parent && <Caption numberOfLines={1}>{parentText}</Caption>}
            </View>
            <Icon name="chevron-right" color="mutedText" />
        </Touchable>
    );
}

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: {
            minHeight: TOUCH_TARGET,
            flexDirection: 'row',
            alignItems: 'center',
            gap: 12,
            paddingVertical: 10,
        },
        texts: { flex: 1 },
        checkedText: { color: colors.mutedText, textDecorationLine: 'line-through' },
        match: { borderRadius: 4, backgroundColor: colors.tint },
    });
