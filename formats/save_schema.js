import { byteLength } from 'base64-js';
import * as z from 'zod/mini';

import { countCodePoints, MAX_LINE_LENGTH, MAX_PAD_NAME_LENGTH } from '../model/limits';
import { DEFAULT_VIEW_STATE, PAD_IDS, THEME_COLORS } from '../model/pads';
import {
    AUTHENTICATION_TAG_LENGTH,
    KDF_NAME,
    MAX_ITERATIONS,
    MIN_ITERATIONS,
    NONCE_LENGTH,
    SALT_LENGTH,
} from './save_encryption';

export const FORMAT_NAME = 'padsave';
export const FORMAT_VERSION = 1;

/** The largest time value that a `Date` represents. */
const MAX_TIMESTAMP = 8.64e15;

// z.base64() decodes its whole input, which can be 64 MB here.
function getBase64ByteCount(text) {
    const isBase64 = text.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(text);
    return isBase64 ? byteLength(text) : 0;
}

// A code point is at most two code units, so the first test spares counting a very long name.
function isWithinPadNameLimit(name) {
    return name.length <= 2 * MAX_PAD_NAME_LENGTH && countCodePoints(name) <= MAX_PAD_NAME_LENGTH;
}

function createStringSchema(isValid) {
    return z.string().check(z.refine(isValid));
}

const timestampSchema = z.int().check(z.gte(-MAX_TIMESTAMP), z.lte(MAX_TIMESTAMP));
const padIdSchema = z.literal(PAD_IDS);
// Printable ASCII survives storage unchanged, so ids that differ in the file stay distinct.
const lineIdSchema = z.string().check(z.regex(/^[ -~]{1,128}$/));
const colorSchema = z.string().check(z.regex(/^#?(?:[0-9a-f]{3}|[0-9a-f]{6})$/i));

const commonHeaderShape = {
    format: z.literal(FORMAT_NAME),
    version: z.literal(FORMAT_VERSION),
    createdAt: timestampSchema,
};

export const saveFileSchema = z.object({
    header: z.discriminatedUnion('protected', [
        z.object({ ...commonHeaderShape, protected: z.literal(false) }),
        z.object({
            ...commonHeaderShape,
            protected: z.literal(true),
            kdf: z.literal(KDF_NAME),
            iterations: z.int().check(z.gte(MIN_ITERATIONS), z.lte(MAX_ITERATIONS)),
            salt: createStringSchema((salt) => getBase64ByteCount(salt) === SALT_LENGTH),
            nonce: createStringSchema((nonce) => getBase64ByteCount(nonce) === NONCE_LENGTH),
            checksum: z.string().check(z.regex(/^[0-9a-f]{64}$/i), z.toLowerCase()),
        }),
    ]),
    body: z.unknown(),
});

export const encryptedBodySchema = createStringSchema(
    (body) => getBase64ByteCount(body) >= AUTHENTICATION_TAG_LENGTH,
);

// The elements are parsed one by one, because z.array() collects the issues of all of them.
export const contentSchema = z.object({
    pads: z.custom((pads) => Array.isArray(pads) && pads.length === PAD_IDS.length),
    lines: z.custom((lines) => Array.isArray(lines)),
});

export const padSchema = z.object({
    id: padIdSchema,
    name: createStringSchema((name) => name !== '' && isWithinPadNameLimit(name)),
    icon: z.string(),
    theme: z.enum(Object.keys(THEME_COLORS)),
    accentColor: colorSchema,
    bgColor: colorSchema,
    position: z.int(),
    readOnly: z.boolean(),
    scrollOffset: z.number(),
    focusedLineId: z.prefault(z.nullable(z.string()), null),
    // Version 1 does not define these fields, so no value in them invalidates a file.
    anchorLineId: z.catch(z.nullable(z.string()), DEFAULT_VIEW_STATE.anchorLineId),
    anchorOffset: z.catch(z.number(), DEFAULT_VIEW_STATE.anchorOffset),
    cursorOffset: z.catch(z.int().check(z.gte(0)), DEFAULT_VIEW_STATE.cursorOffset),
});

// z.compile() parses about 10 times faster, also without a JIT. Where `new Function` is
// unavailable, it returns the uncompiled schema.
export const lineSchema = z.compile(
    z.object({
        id: lineIdSchema,
        padId: padIdSchema,
        parentId: z.prefault(z.nullable(z.string()), null),
        text: createStringSchema((text) => text.length <= MAX_LINE_LENGTH),
        hasCheckbox: z.boolean(),
        checked: z.boolean(),
        flagged: z.boolean(),
        collapsed: z.boolean(),
        sortKey: z.number(),
        createdAt: z.int(),
        updatedAt: z.int(),
    }),
);
