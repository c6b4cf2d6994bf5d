import { useState } from 'react';

import Button from './button';
import Dialog from './dialog';
import DividedList from './divided_list';
import LinkRow from './link_row';
import RadioIcon from './radio_icon';
import SettingRow from './setting_row';

/** A row that opens a single-choice dialog. `options` is a list of `{value, label}`. */
export default function OptionRow({ label, dialogMessage, options, value, onChange }) {
    const [isOpen, setIsOpen] = useState(false);
    const closeDialog = () => setIsOpen(false);

    function renderOption(option) {
        const isSelected = option.value === value;
        function selectOption() {
            closeDialog();
            onChange(option.value);
        }
        return (
            <SettingRow
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                label={option.label}
                onPress={selectOption}
            >
                <RadioIcon isSelected={isSelected} />
            </SettingRow>
        );
    }

    return (
        <>
            <LinkRow
                label={label}
                value={options.find((option) => option.value === value).label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Dialog title={label} subtitle={dialogMessage} onDismiss={closeDialog}>
                    <DividedList role="radiogroup">{options.map(renderOption)}</DividedList>
                    <Button label="Cancel" variant="plain" onPress={closeDialog} />
                </Dialog>
            )}
        </>
    );
}
