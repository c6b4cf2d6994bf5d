import { StyleSheet, View } from 'react-native';

import AppText from '../../components/app_text';
import Caption from '../../components/caption';
import IconTile from '../../components/icon_tile';
import MenuButton from '../../components/menu_button';
import Touchable from '../../components/touchable';
import { formatBackupDetails } from '../../model/display_text';

export default function BackupRow({ backup, currentTime, onOpen, onRename, onDelete }) {
    const details = formatBackupDetails(backup, currentTime);
    const menuItems = [
        { id: 'renameBackup', title: 'Rename', symbol: 'pencil', onSelect: onRename },
        {
            id: 'deleteBackup',
            title: 'Delete',
            symbol: 'trash',
            isDestructive: true,
            onSelect: onDelete,
        },
    ];
    return (
        <View style={styles.row}>
            <Touchable
                aria-label={`${backup.name}, ${details}`}
                onPress={onOpen}
                style={styles.summary}
            >
                <IconTile icon={backup.icon} size={44} isFilled={backup.kind === 'manual'} />
                <View style={styles.texts}>
                    <AppText variant="bodyBold">{backup.name}</AppText>
                    <Caption>{details}</Caption>
                </View>
            </Touchable>
            <MenuButton
                label={`Actions for ${backup.name}`}
                iconColor="mutedText"
                items={menuItems}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    texts: { flex: 1 },
});
