import { formatRetention } from '../model/display_text';
import { RETENTION_DAYS_OPTIONS } from '../model/settings';
import { useSettingState } from '../state/notebook_context';
import OptionRow from './option_row';

const OPTIONS = RETENTION_DAYS_OPTIONS.map((value) => ({ value, label: formatRetention(value) }));

export default function RetentionRow() {
    const [retentionDays, setRetentionDays] = useSettingState('retentionDays');
    return (
        <OptionRow
            label="Keep daily backups"
            dialogMessage="Older daily and “Before restore” backups are deleted. Manual backups always stay."
            options={OPTIONS}
            value={retentionDays}
            onChange={setRetentionDays}
        />
    );
}
