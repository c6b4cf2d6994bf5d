import * as z from 'zod/mini';

import { countCodePoints, MIN_PASSWORD_LENGTH } from './limits';
import { sanitizeLineText } from './line_text';

/** The form in which the name of a pad or of a backup is stored. */
export function sanitizeName(name) {
    return sanitizeLineText(name).trim();
}

function getFirstError(schema, value) {
    return schema.safeParse(value).error?.issues[0].message ?? null;
}

/** Each function returns the text for the user, or null if the value is valid. */
export function getNameError(name, maxLength) {
    const schema = z.string().check(
        z.minLength(1, 'Enter a name'),
        z.refine(
            (text) => countCodePoints(text) <= maxLength,
            `Use ${maxLength} characters or fewer`,
        ),
    );
    return getFirstError(schema, sanitizeName(name));
}

export function getPasswordError(password) {
    const isLongEnough = (text) => countCodePoints(text) >= MIN_PASSWORD_LENGTH;
    const message = `Use at least ${MIN_PASSWORD_LENGTH} characters`;
    return getFirstError(z.string().check(z.refine(isLongEnough, message)), password);
}

export function getConfirmationError(password, confirmation) {
    return getFirstError(z.literal(password, 'The passwords do not match'), confirmation);
}
