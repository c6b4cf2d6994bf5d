import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../../components/app_text';
import Button from '../../components/button';
import Caption from '../../components/caption';
import Card from '../../components/card';
import { useAnnouncement } from '../../components/hooks/use_announcement';
import { useTask } from '../../components/hooks/use_task';
import Icon from '../../components/icon';
import { DEFAULT_MANUAL_BACKUP_ICON } from '../../model/backups';
import { formatDay, formatTimeOfDay } from '../../model/display_text';
import { ErrorCode } from '../../model/errors';
import { useNotebook } from '../../state/notebook_context';
import BackupFormDialog from './backup_form_dialog';

function describeStatus({ backups, dailyBackupError }, currentTime) {
    if (dailyBackupError) {
        const isFull = dailyBackupError.code === ErrorCode.STORAGE_FULL;
        return {
            icon: 'shield-alert',
            title: 'Today’s backup failed',
            detail: isFull
                ? 'Storage full. Free some space, then try again.'
                : 'Your notes were not changed.',
        };
    }
    const detail = 'Encrypted, and kept on this phone';
    if (!backups?.length) {
        return {
            icon: 'shield-outline',
            title: backups ? 'No backups yet' : 'Looking for backups',
            detail,
        };
    }
    const { createdAt } = backups[0];
    return {
        icon: 'shield-check',
        title: `Backed up ${formatDay(createdAt, currentTime)} at ${formatTimeOfDay(createdAt)}`,
        detail,
    };
}

export default function BackupStatusCard({ currentTime }) {
    const { backups, toast } = useNotebook();
    const state = useStore(backups);
    const [isFormOpen, setIsFormOpen] = useState(false);
    const retry = useTask(backups.runDailyBackup);
    const { icon, title, detail } = describeStatus(state, currentTime);
    useAnnouncement(state.dailyBackupError && !retry.isPending ? title : null);

    async function createBackup(fields) {
        await backups.createBackup({ kind: 'manual', ...fields });
        toast.showMessage('Backup saved');
    }

    return (
        <Card>
            <View style={styles.status}>
                <Icon name={icon} color={state.dailyBackupError ? 'error' : 'accent'} />
                <View style={styles.texts}>
                    <AppText variant="bodyBold">{title}</AppText>
                    <Caption>{detail}</Caption>
                </View>
            </View>
            {state.dailyBackupError && (
                <Button
                    label="Try again"
                    variant="tonal"
                    isPending={retry.isPending}
                    onPress={retry.run}
                />
            )}
            <Button label="Back up now" icon="plus" onPress={() => setIsFormOpen(true)} />
            {isFormOpen && (
                <BackupFormDialog
                    title="New backup"
                    subtitle="It stays until you delete it."
                    initialName=""
                    initialIcon={DEFAULT_MANUAL_BACKUP_ICON}
                    submitLabel="Back up"
                    onSubmit={createBackup}
                    onClose={() => setIsFormOpen(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 },
});
