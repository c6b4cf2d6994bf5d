import { formatTextLines } from '../../formats/text_format';
import { listLines, listLineWithSubnotes } from '../../model/line_tree';
import { convertLinesToDrafts } from '../../model/lines';

// Android limits an intent to about 1 MB, so a longer text is shared as a file.
const MAX_SHARED_TEXT_LENGTH = 100_000;

/** A line alone is copied as its plain text, and a line with subnotes as a Markdown list. */
export async function copyLine({ services, haptics, toast }, pad, lineId) {
    const lines = listLineWithSubnotes(pad.getState().tree, lineId);
    const text = lines.length === 1 ? lines[0].text : formatTextLines(convertLinesToDrafts(lines));
    try {
        await services.clipboard.writeText(text);
        haptics.playLight();
        toast.showMessage('Copied');
    } catch (error) {
        toast.showError(error, 'Could not copy the line');
    }
}

export function sharePadAsText({ services, haptics }, pad) {
    haptics.playLight();
    const drafts = convertLinesToDrafts(listLines(pad.getState().tree));
    const text = formatTextLines(drafts);
    return text.length <= MAX_SHARED_TEXT_LENGTH
        ? services.sharing.shareText(text)
        : services.sharing.shareFile('tercet-pad.md', text);
}
