import RadioIcon from './radio_icon';
import SettingRow from './setting_row';

export default function RadioRow({ isSelected, ...rowProps }) {
    return (
        <SettingRow role="radio" aria-checked={isSelected} {...rowProps}>
            <RadioIcon isSelected={isSelected} />
        </SettingRow>
    );
}
