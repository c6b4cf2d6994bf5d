import { useState } from 'react';

import { getNameError, sanitizeName } from '../../model/form_rules';
import { MAX_PAD_NAME_LENGTH } from '../../model/limits';
import { THEME_COLORS } from '../../model/pads';
import { useNotebook } from '../../state/notebook_context';
import { parseHexColor } from '../../model/hex_color';

/** `values` holds what the user typed. `appearance` is its parsed form, for the preview and Save. */
export function usePadForm({ name, icon, theme, accentColor, bgColor }) {
    const { haptics } = useNotebook();
    const storedValues = { name, icon, theme, accentColor, bgColor };
    const [values, setValues] = useState(storedValues);
    const parsedAccentColor = parseHexColor(values.accentColor);
    const parsedBgColor = parseHexColor(values.bgColor);

    function typeValues(fields) {
        setValues((previous) => ({ ...previous, ...fields }));
    }

    function selectValues(fields) {
        typeValues(fields);
        haptics.playLight();
    }

    return {
        values,
        appearance: {
            ...values,
            name: sanitizeName(values.name),
            accentColor: parsedAccentColor ?? THEME_COLORS[values.theme].accentColor,
            bgColor: parsedBgColor ?? THEME_COLORS[values.theme].bgColor,
        },
        isValid:
            Boolean(parsedAccentColor && parsedBgColor) &&
            !getNameError(values.name, MAX_PAD_NAME_LENGTH),
        hasChanges: Object.keys(values).some(
            (fieldName) => values[fieldName] !== storedValues[fieldName],
        ),
        typeValues,
        selectValues,
        selectTheme: (themeName) => selectValues({ theme: themeName, ...THEME_COLORS[themeName] }),
    };
}
