import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../components/button';
import ButtonRow from '../../components/button_row';
import Caption from '../../components/caption';
import Dialog from '../../components/dialog';
import DividedList from '../../components/divided_list';
import RadioIcon from '../../components/radio_icon';
import SettingRow from '../../components/setting_row';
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
                        <SettingRow
                            key={backup.id}
                            role="radio"
                            aria-checked={backup === selectedBackup}
                            label={backup.name}
                            description={formatBackupDetails(backup, clock.getTime())}
                            onPress={() => setSelectedBackup(backup)}
                        >
                            <RadioIcon isSelected={backup === selectedBackup} />
                        </SettingRow>
                    ))}
                </DividedList>
            </ScrollView>
            <Caption>{notice}</Caption>
            <ButtonRow>
                <Button label="Cancel" variant="tonal" isDisabled={isPending} onPress={onCancel} />
                <Button
                    label="Restore"
                    isPending={isPending}
                    onPress={() => onRestore(selectedBackup)}
                />
            </ButtonRow>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    // Four and a half rows: the cut row shows that the list scrolls.
    list: { maxHeight: 290 },
});
