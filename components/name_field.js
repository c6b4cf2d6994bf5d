import { StyleSheet } from 'react-native';

import { getNameError } from '../model/form_rules';
import { countCodePoints } from '../model/limits';
import Caption from './caption';
import TextField from './text_field';

/** Shows an error past `maxLength` instead of cutting what the user types or pastes. */
export default function NameField({ value, maxLength, isEmptyAllowed = false, ...fieldProps }) {
    const counter = (
        <Caption aria-hidden maxFontSizeMultiplier={1.2} style={styles.counter}>
            {countCodePoints(value.trim())}/{maxLength}
        </Caption>
    );
    const errorMessage = isEmptyAllowed && value === '' ? null : getNameError(value, maxLength);
    return (
        <TextField
            value={value}
            errorMessage={errorMessage}
            accessory={counter}
            returnKeyType="done"
            {...fieldProps}
        />
    );
}

const styles = StyleSheet.create({
    counter: { paddingRight: 12 },
});
