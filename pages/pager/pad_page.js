import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePadThemes } from '../../components/hooks/use_pad_themes';
import Sheet from '../../components/line/sheet';
import LoadingIndicator from '../../components/loading_indicator';
import { useNotebook } from '../../state/notebook_context';
import { RADIUS } from '../../theme/metrics';
import { ThemeContext } from '../../theme/use_theme';
import LineList from './line_list';

/** Has its own theme context, so that a change of the active pad renders none of its rows. */
export default memo(function PadPage({ padId }) {
    const notebook = useNotebook();
    const pad = notebook.getPad(padId);
    const theme = usePadThemes()[padId];
    const isActive = useStore(notebook, (state) => state.activePadId === padId);
    const loadCount = useStore(pad, (state) => state.loadCount);
    return (
        <ThemeContext value={theme}>
            <View
                testID={`pad-page-${padId}`}
                aria-hidden={!isActive}
                collapsable={false}
                style={styles.fill}
            >
                <Sheet style={styles.sheet}>
                    {loadCount === 0 ? (
                        <LoadingIndicator label="Opening pad" />
                    ) : (
                        <LineList key={loadCount} pad={pad} />
                    )}
                </Sheet>
            </View>
        </ThemeContext>
    );
});

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sheet: { flex: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
