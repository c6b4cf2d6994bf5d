import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Button from '../../components/button';
import EmptyState from '../../components/empty_state';
import BlankPattern from '../../components/line/blank_pattern';
import { usePadProperties } from '../../state/notebook_context';
import { useStyles } from '../../theme/use_theme';

/** The page below the last row. A tap on it starts a line; screen readers have "Add line". */
export default function BlankPage({ pad }) {
    const styles = useStyles(createStyles);
    const { icon, readOnly } = usePadProperties(pad);
    const isEmpty = useStore(pad, (state) => state.tree.rowIds.length === 0);
    return (
        <View style={styles.page}>
            <BlankPattern />
            <Pressable
                testID="blank-page"
                accessible={false}
                tabIndex={-1}
                onPress={pad.actions.continueWriting}
                style={styles.page}
            >
                {isEmpty && readOnly && (
                    <EmptyState
                        icon="lock-outline"
                        title="This pad is empty"
                        message="Tap the lock above to write in it."
                    />
                )}
                {isEmpty && !readOnly && (
                    <EmptyState
                        icon={`${icon}-outline`}
                        title="Tap + to start"
                        message="Swipe sideways for your other pads."
                    >
                        <Button
                            label="Add"
                            icon="plus"
                            variant="tonal"
                            onPress={pad.actions.addLine}
                            style={styles.button}
                        />
                    </EmptyState>
                )}
            </Pressable>
        </View>
    );
}

const createStyles = ({ lineHeight }) =>
    StyleSheet.create({
        page: { flexGrow: 1, minHeight: 4 * lineHeight },
        button: { marginTop: 8, paddingHorizontal: 6 },
    });
