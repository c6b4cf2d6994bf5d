import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Card from '../../components/card';
import CardSegment from '../../components/card_segment';
import EmptyState from '../../components/empty_state';
import LinkRow from '../../components/link_row';
import LoadingIndicator from '../../components/loading_indicator';
import RetentionRow from '../../components/retention_row';
import RowCard from '../../components/row_card';
import Screen from '../../components/screen';
import { formatDay } from '../../model/display_text';
import { useNotebook, useSetting } from '../../state/notebook_context';
import { CARD_GAP, GUTTER } from '../../theme/metrics';
import BackupRow from './backup_row';
import BackupStatusCard from './backup_status_card';
import DeleteBackupDialog from './delete_backup_dialog';
import RenameBackupDialog from './rename_backup_dialog';

export default function BackupsPage() {
    const navigation = useNavigation();
    const notebook = useNotebook();
    const { backups, dailyBackupError } = useStore(notebook.backups);
    const lastExportAt = useSetting('lastExportAt');
    const [backupToRename, setBackupToRename] = useState(null);
    const [backupToDelete, setBackupToDelete] = useState(null);
    const currentTime = notebook.services.clock.getTime();

    const renderBackup = ({ item: backup, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === backups.length - 1}>
            <BackupRow
                backup={backup}
                currentTime={currentTime}
                onOpen={() => navigation.navigate('BackupPreview', { backup })}
                onRename={() => setBackupToRename(backup)}
                onDelete={() => setBackupToDelete(backup)}
            />
        </CardSegment>
    );
    const header = (
        <View style={styles.cards}>
            <BackupStatusCard currentTime={currentTime} />
            <RowCard>
                <RetentionRow />
            </RowCard>
            {backups === null && !dailyBackupError && <LoadingIndicator label="Loading backups" />}
            {backups?.length === 0 && (
                <Card>
                    <EmptyState
                        icon="calendar-check-outline"
                        title="Backups will be listed here"
                        message="Once a pad has a line, Tercet makes one each day that you open it."
                    />
                </Card>
            )}
        </View>
    );
    const footer = (
        <View style={styles.cards}>
            <RowCard>
                <LinkRow
                    label="Keep a copy off this phone"
                    description={
                        lastExportAt === null
                            ? 'No export saved yet'
                            : `Last export: ${formatDay(lastExportAt, currentTime)}`
                    }
                    onPress={() => navigation.navigate('ExportImport')}
                />
            </RowCard>
        </View>
    );

    return (
        <Screen title="Backups">
            <FlashList
                data={backups ?? []}
                renderItem={renderBackup}
                keyExtractor={(backup) => backup.id}
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                maintainVisibleContentPosition={{ disabled: true }}
            />
            {backupToRename && (
                <RenameBackupDialog
                    backup={backupToRename}
                    onClose={() => setBackupToRename(null)}
                />
            )}
            {backupToDelete && (
                <DeleteBackupDialog
                    backup={backupToDelete}
                    onClose={() => setBackupToDelete(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cards: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: CARD_GAP },
});
