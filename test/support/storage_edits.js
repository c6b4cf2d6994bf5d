import { EMPTY_DRAFT } from '../../model/lines';

export function appendTexts(pad, texts) {
    return pad.actions.appendLines(texts.map((text) => ({ ...EMPTY_DRAFT, text })));
}

/** Opens the first line, and reports `text` as the new content of the native input. */
export function typeInFirstLine(pad, text) {
    pad.editor.openLine(pad.getState().tree.rowIds[0]);
    pad.input.handleTextChange(text);
}
