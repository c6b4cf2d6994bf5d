import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import Button from '../../components/button';
import Dialog from '../../components/dialog';
import IconButton from '../../components/icon_button';
import DraftLines from '../../components/line/draft_lines';
import LinkRow from '../../components/link_row';
import { useSettingState } from '../../state/notebook_context';
import { TOUCH_TARGET } from '../../theme/metrics';
import { TEXT_SIZES } from '../../theme/typography';
import { useTheme } from '../../theme/use_theme';

const MAX_SIZE_INDEX = TEXT_SIZES.length - 1;

export default function TextSizeRow() {
    const { colors } = useTheme();
    const [isOpen, setIsOpen] = useState(false);
    const [textScale, setTextScale] = useSettingState('textScale');
    const sizeIndex = TEXT_SIZES.findIndex((size) => size.textScale === textScale);
    const { label } = TEXT_SIZES[sizeIndex];
    const closeDialog = () => setIsOpen(false);

    // The slider's `accessibilityIncrements` cannot name the sizes: Android parses each as an integer.
    function selectSize(index) {
        setTextScale(TEXT_SIZES[index].textScale);
        AccessibilityInfo.announceForAccessibility(TEXT_SIZES[index].label);
    }

    return (
        <>
            <LinkRow label="Text size" value={label} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Dialog
                    title="Text size"
                    subtitle="On top of your phone’s own text size."
                    onDismiss={closeDialog}
                >
                    <View style={styles.preview}>
                        <DraftLines drafts={[{ text: label, hasCheckbox: true }]} />
                    </View>
                    <View style={styles.controls}>
                        <IconButton
                            icon="format-font-size-decrease"
                            label="Smaller"
                            isDisabled={sizeIndex === 0}
                            onPress={() => selectSize(sizeIndex - 1)}
                        />
                        <Slider
                            accessibilityLabel="Text size"
                            value={sizeIndex}
                            maximumValue={MAX_SIZE_INDEX}
                            step={1}
                            tapToSeek
                            onValueChange={selectSize}
                            minimumTrackTintColor={colors.accent}
                            maximumTrackTintColor={colors.border}
                            thumbTintColor={colors.accent}
                            style={styles.slider}
                        />
                        <IconButton
                            icon="format-font-size-increase"
                            label="Larger"
                            isDisabled={sizeIndex === MAX_SIZE_INDEX}
                            onPress={() => selectSize(sizeIndex + 1)}
                        />
                    </View>
                    <Button label="Done" onPress={closeDialog} />
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // As tall as the largest row, so that the slider stays under the finger.
    preview: { minHeight: 80, justifyContent: 'center' },
    controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    slider: { flex: 1, height: TOUCH_TARGET },
});
