import { getSelectionAfter } from '../../model/text_change';
import { applyStaleChange } from './apply_stale_change';
import { createBackspaceDetector } from './backspace_detector';
import { createInputEdits } from './input_edits';

/** Turns the events of the native text input into edits. */
export function createInputHandlers({ padStore, edits, editor }, { services, haptics }) {
    const { staleInputTracker } = editor;
    const inputEdits = createInputEdits({ padStore, edits, editor }, { haptics });
    const backspaceDetector = createBackspaceDetector(services.clock, inputEdits.joinWithLineAbove);

    function handleTextChange(text) {
        const { lineId, text: previousText } = editor.getState();
        if (lineId === null || text === previousText) return;
        // This can join two lines, so the editor's state is read again below.
        backspaceDetector.recordTextChange(text.length - previousText.length);

        const currentInput = editor.getState();
        const { input, change } = staleInputTracker.resolveTextChange(currentInput, text);
        if (input === currentInput) {
            inputEdits.applyNativeChange(text, change);
        } else {
            applyStaleChange({ padStore, editor, inputEdits }, input, change);
            staleInputTracker.setStaleInputs([
                { ...input, text, selection: getSelectionAfter(change) },
            ]);
            staleInputTracker.startTimeout();
        }
    }

    function handleSelectionChange(selection) {
        const input = editor.getState();
        if (!input.isOpen || staleInputTracker.resolveSelection(input, selection)) return;
        editor.setInput({ selection });
    }

    function handleKeyPress(key) {
        backspaceDetector.confirmPendingBackspace();
        backspaceDetector.recordKeyPress(key, editor.getState().selection);
        if (key === 'Backspace') staleInputTracker.recordBackspace();
    }

    function handleSubmit() {
        backspaceDetector.confirmPendingBackspace();
        const { isOpen, selection } = editor.getState();
        if (!isOpen) return;
        inputEdits.replaceRange(selection, '\n');
        haptics.playLight();
    }

    return {
        handleTextChange,
        handleSelectionChange,
        handleKeyPress,
        handleSubmit,
        handleInputRendered: staleInputTracker.startTimeout,
    };
}
