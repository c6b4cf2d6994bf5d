import { useState } from 'react';

import Button from './button';
import Dialog from './dialog';
import DividedList from './divided_list';
import LinkRow from './link_row';
import RadioRow from './radio_row';

/** A row that opens a single-choice dialog. `options` is a list of `{value, label}`. */
export default function OptionRow({ label, dialogMessage, options, value, onChange }) {
    const [isOpen, setIsOpen] = useState(false);
    const closeDialog = () => setIsOpen(false);

    function renderOption(option) {
        function selectOption() {
            closeDialog();
            onChange(option.value);
        }
        return (
            <RadioRow
                key={String(option.value)}
                label={option.label}
                isSelected={option.value === value}
                onPress={selectOption}
            />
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
