import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import DialogButtons from '../../components/dialog_buttons';
import Caption from '../../components/caption';
import Dialog from '../../components/dialog';
import DividedList from '../../components/divided_list';
import RadioRow from '../../components/radio_row';
import { formatBackupDetails } from '../../model/display_text';
import { useServices } from '../../state/services_context';

export default function RecoveryBackupDialog({ backups, notice, isPending, onRestore, onCancel }) {
    const { clock } = useServices();
    const [selectedBackup, setSelectedBackup] = useState(backups[0]);
    return (
        <Dialog title="Choose a backup" isPending={isPending} onDismiss={onCancel}>
            <ScrollView nestedScrollEnabled style={styles.list}>
                <DividedList role="radiogroup">
                    {backups.map((backup) => (
                        <RadioRow
                            key={backup.id}
                            label={backup.name}
                            description={formatBackupDetails(backup, clock.getTime())}
                            isSelected={backup === selectedBackup}
                            onPress={() => setSelectedBackup(backup)}
                        />
                    ))}
                </DividedList>
            </ScrollView>
            <Caption>{notice}</Caption>
            <DialogButtons
                label="Restore"
                isPending={isPending}
                onPress={() => onRestore(selectedBackup)}
                onCancel={onCancel}
            />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    // Four and a half rows: the cut row shows that the list scrolls.
    list: { maxHeight: 290 },
});
