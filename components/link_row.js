import Icon from './icon';
import SettingRow from './setting_row';

export default function LinkRow(rowProps) {
    return (
        <SettingRow {...rowProps}>
            <Icon name="chevron-right" color="mutedText" />
        </SettingRow>
    );
}
