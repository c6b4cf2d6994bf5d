import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useBackButton } from '../../components/hooks/use_back_button';
import { getLineTextStyle, getTextInsets } from '../../components/line/line_layout';
import { getChildIds, getLine } from '../../model/line_tree';
import { selectIsContentHidden } from '../../state/app_lock_store';
import { useNotebook } from '../../state/notebook_context';
import { getTextInputProps } from '../../theme/text_input_props';
import { useTheme } from '../../theme/use_theme';
import { usePagerStore } from './pager_store';

// With "submit", Android's keyboard would show a Done key in place of Enter.
const SUBMIT_BEHAVIOR = Platform.select({ ios: 'submit', default: 'newline' });

/**
 * A pad's one text input, placed over the edited row. It stays mounted while it is closed, so the
 * keyboard never flickers and text that arrives late still has a receiver.
 */
export default memo(function LineEditor({ pad, frameStore }) {
    const theme = useTheme();
    const pagerStore = usePagerStore();
    const inputRef = useRef(null);
    const { y, height } = useStore(frameStore);
    const lineId = useStore(pad.editor, (state) => state.lineId);
    const text = useStore(pad.editor, (state) => state.text);
    const bindCount = useStore(pad.editor, (state) => state.bindCount);
    const line = useStore(pad, (state) => getLine(state.tree, lineId));
    const subnoteCount = useStore(pad, (state) => getChildIds(state.tree, lineId).length);
    const isReadOnly = useStore(pad, (state) => state.record.readOnly);
    const isActive = useIsEditorActive(pad);
    useBackButton(isActive, pad.editor.closeEditor);

    useLayoutEffect(() => {
        if (isActive) focusInput(inputRef.current, pad.editor.getState().selection);
        pad.input.handleInputRendered();
    }, [pad, isActive, bindCount]);

    // Runs after another pad's editor has taken the focus, so the keyboard does not close between.
    useEffect(() => {
        if (!isActive) inputRef.current.blur();
    }, [isActive]);

    const setEditorTouched = (isEditorTouched) => pagerStore.setState({ isEditorTouched });

    return (
        <View
            aria-hidden={!isActive}
            collapsable={false}
            onTouchStart={() => setEditorTouched(true)}
            onTouchEnd={() => setEditorTouched(false)}
            onTouchCancel={() => setEditorTouched(false)}
            style={[
                styles.frame,
                { top: y, height },
                line && getTextInsets(line, subnoteCount),
                !isActive && styles.hidden,
            ]}
        >
            <TextInput
                ref={inputRef}
                aria-label={isActive ? 'Line text' : undefined}
                value={text}
                readOnly={isReadOnly}
                multiline
                submitBehavior={SUBMIT_BEHAVIOR}
                scrollEnabled={false}
                allowFontScaling={false}
                {...getTextInputProps(theme)}
                onFocus={() => !isActive && inputRef.current.blur()}
                onChangeText={pad.input.handleTextChange}
                onSelectionChange={({ nativeEvent }) =>
                    pad.input.handleSelectionChange(nativeEvent.selection)
                }
                onKeyPress={({ nativeEvent }) => pad.input.handleKeyPress(nativeEvent.key)}
                onSubmitEditing={pad.input.handleSubmit}
                style={[styles.input, getLineTextStyle(theme, line?.flagged)]}
            />
        </View>
    );
});

/** An open editor on another pad, behind another screen or behind the lock keeps only its state. */
function useIsEditorActive(pad) {
    const notebook = useNotebook();
    const isOpen = useStore(pad.editor, (state) => state.isOpen);
    const isActivePad = useStore(notebook, (state) => state.activePadId === pad.id);
    const isContentHidden = useStore(notebook.appLock, selectIsContentHidden);
    return useIsFocused() && isOpen && isActivePad && !isContentHidden;
}

function focusInput(input, selection) {
    // Android's Back hides the keyboard but keeps the focus, and focus() then does nothing.
    if (!input.isFocused()) input.focus();
    else if (!KeyboardController.isVisible()) KeyboardController.setFocusTo('current');
    input.setSelection(selection.start, selection.end);
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', left: 0, right: 0 },
    hidden: { opacity: 0, pointerEvents: 'none' },
    input: { flex: 1, textAlignVertical: 'top', overflow: 'hidden' },
});
