import { StyleSheet, View } from 'react-native';

import Caption from '../../components/caption';
import DraftLines from '../../components/line/draft_lines';
import PadTitle from '../../components/pad_title';
import { useReadingSettings } from '../../state/notebook_context';
import { RADIUS } from '../../theme/metrics';
import { ThemeContext, useDerivedTheme } from '../../theme/use_theme';

const PREVIEW_DRAFTS = [
    { text: 'This is how a line looks', hasCheckbox: true, flagged: true },
    { text: 'And one that is done', hasCheckbox: true, checked: true },
];

export default function PadPreview({ appearance }) {
    const theme = useDerivedTheme(appearance, useReadingSettings());
    return (
        <ThemeContext value={theme}>
            <View
                testID="pad-preview"
                style={[styles.frame, { backgroundColor: theme.colors.tint }]}
            >
                <PadTitle
                    name={appearance.name}
                    icon={appearance.icon}
                    isCompact
                    style={styles.title}
                >
                    <Caption>Preview</Caption>
                </PadTitle>
                <DraftLines drafts={PREVIEW_DRAFTS} />
            </View>
        </ThemeContext>
    );
}

const styles = StyleSheet.create({
    frame: { padding: 4, gap: 4, borderRadius: RADIUS.card },
    title: { paddingHorizontal: 12 },
});
