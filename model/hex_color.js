import { colord } from 'colord';

/** Reads `#abc` or `AABBCC`, in any case and with any spaces. Returns `#RRGGBB`, or null. */
export function parseHexColor(text) {
    const digits = text.replace(/\s/g, '').match(/^#?([0-9a-f]{3}|[0-9a-f]{6})$/i)?.[1];
    return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
