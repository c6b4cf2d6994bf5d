import { useNotebook } from '../../state/notebook_context';
import { copyLine } from '../../state/workflows/share_text';
import { usePagerStore } from './pager_store';

/**
 * One list for the long-press menu, the editing bar's menu and the accessibility actions.
 * @returns {(MenuItem & {icon: string})[]} Empty if `line` is undefined.
 */
export function useLineActions(pad, line) {
    const notebook = useNotebook();
    const pagerStore = usePagerStore();
    if (!line) return [];
    return [
        {
            id: 'toggleCheckbox',
            title: line.hasCheckbox ? 'Remove checkbox' : 'Add checkbox',
            icon: line.hasCheckbox ? 'checkbox-blank-off-outline' : 'checkbox-marked-outline',
            symbol: line.hasCheckbox ? 'square.slash' : 'checkmark.square',
            onSelect: () => pad.actions.toggleCheckbox(line.id),
        },
        {
            id: 'toggleFlag',
            title: line.flagged ? 'Remove flag' : 'Flag',
            icon: line.flagged ? 'flag-variant-off-outline' : 'flag-variant-outline',
            symbol: line.flagged ? 'flag.slash' : 'flag',
            onSelect: () => pad.actions.toggleFlag(line.id),
        },
        {
            id: 'addSubnote',
            title: 'Add subnote',
            icon: 'subdirectory-arrow-right',
            symbol: 'arrow.turn.down.right',
            onSelect: () => pad.actions.addSubnote(line.id),
        },
        {
            id: 'moveLine',
            title: 'Move…',
            icon: 'swap-vertical',
            symbol: 'arrow.up.arrow.down',
            onSelect: () => pagerStore.setState({ movingLineId: line.id }),
        },
        {
            id: 'copyLine',
            title: 'Copy',
            icon: 'content-copy',
            symbol: 'doc.on.doc',
            onSelect: () => copyLine(notebook, pad, line.id),
        },
        {
            id: 'deleteLine',
            title: 'Delete',
            icon: 'trash-can-outline',
            symbol: 'trash',
            isDestructive: true,
            onSelect: () => pad.actions.deleteLine(line.id),
        },
    ];
}
