import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import MenuButton from '../../components/menu_button';
import { getChildIds } from '../../model/line_tree';

const SCREEN_ITEMS = [
    { id: 'PadSettings', title: 'Pad settings', symbol: 'paintpalette' },
    { id: 'Backups', title: 'Backups', symbol: 'clock.arrow.circlepath' },
    { id: 'ExportImport', title: 'Export/Import', symbol: 'square.and.arrow.up' },
    { id: 'AppSettings', title: 'App settings', symbol: 'gearshape' },
];

export default function HeaderMenu({ pad }) {
    const navigation = useNavigation();
    const canEditChecked = useStore(
        pad,
        ({ tree, record }) => tree.checkedCount > 0 && !record.readOnly,
    );
    const hasAnySubnote = useStore(
        pad,
        ({ tree }) => getChildIds(tree, null).length < tree.linesById.size,
    );
    const hasVisibleSubnote = useStore(
        pad,
        ({ tree }) => getChildIds(tree, null).length < tree.rowIds.length,
    );
    const shouldCollapse = hasVisibleSubnote || !hasAnySubnote;

    const padItems = [
        {
            id: 'uncheckAll',
            title: 'Uncheck all',
            symbol: 'square.on.square',
            isDisabled: !canEditChecked,
            onSelect: pad.actions.uncheckAll,
        },
        {
            id: 'deleteCheckedLines',
            title: 'Remove checked lines',
            symbol: 'text.badge.minus',
            isDisabled: !canEditChecked,
            onSelect: pad.actions.deleteCheckedLines,
        },
        {
            id: 'setAllCollapsed',
            title: shouldCollapse ? 'Fold all' : 'Unfold all',
            symbol: shouldCollapse ? 'rectangle.compress.vertical' : 'rectangle.expand.vertical',
            isDisabled: !hasAnySubnote,
            onSelect: () => pad.actions.setAllCollapsed(shouldCollapse),
        },
    ];
    const items = [
        ...SCREEN_ITEMS.map((item) => ({ ...item, onSelect: () => navigation.navigate(item.id) })),
        { id: 'padSection', title: 'This pad', items: padItems },
    ];
    return <MenuButton label="Menu" items={items} />;
}
