import fc from 'fast-check';

import { decodeSaveContent, encodeSaveFile, readSaveFile } from '../../formats/save_file';
import { AppError, ErrorCode } from '../../model/errors';
import { isKnownIcon } from '../../model/icons';
import { MAX_LINE_LENGTH } from '../../model/limits';
import { sanitizeLineText } from '../../model/line_text';
import { DEFAULT_PADS, PAD_IDS, THEME_COLORS } from '../../model/pads';
import {
    createBitFlipArbitrary,
    createTruncationArbitrary,
    FUZZ_TIMEOUT_MS,
    fuzzFiles,
} from '../support/fuzzing';
import { createNodeCrypto } from '../support/node_crypto';
import { createPickedFile, readSampleText } from '../support/picked_files';

jest.setTimeout(FUZZ_TIMEOUT_MS);

const PASSWORD = 'secret1';
const SECRET_PATTERN = /secret1|prescription|water bill|Café|Shopping|milk|Rice/;
const PLAIN_TEXT = readSampleText('plain.padsave').trim();
const SAMPLE_CONTENT = JSON.parse(PLAIN_TEXT).body;
const LINE_IDS = SAMPLE_CONTENT.lines.map((line) => line.id);

// One PBKDF2 iteration in place of 600,000 makes thousands of protected files affordable.
const nodeCrypto = createNodeCrypto();
const crypto = {
    ...nodeCrypto,
    loadPbkdf2: () => (options) => nodeCrypto.loadPbkdf2()({ ...options, iterations: 1 }),
};

const lineIndexArbitrary = fc.nat(LINE_IDS.length - 1);
const jsonArbitrary = fc.oneof(
    fc.json({ maxDepth: 2 }),
    fc.constantFrom('null', 'true', '0', '-1', '2', '1e999', '""', '"\\u0000"', '"\\ud83d"'),
    fc.constantFrom('"milk"', '"__proto__"', '{"__proto__":{"id":1}}', '{"length":3}', '[]'),
);

let protectedText;

beforeAll(async () => {
    protectedText = await encryptContent(SAMPLE_CONTENT);
});

function encryptContent(content) {
    return encodeSaveFile(
        { content, password: PASSWORD, createdAt: 0 },
        {
            ...crypto,
            // A constant salt and nonce make a failure reproducible.
            getRandomBytes: async (byteCount) => new Uint8Array(byteCount),
        },
    );
}

function listPaths(value) {
    if (typeof value !== 'object' || value === null) {
        return [];
    }
    return Object.keys(value).flatMap((key) => [
        [key],
        ...listPaths(value[key]).map((path) => [key, ...path]),
    ]);
}

/** Splices in source text, since JSON.stringify cannot write 1e999 or very deep nesting. */
function replaceJsonValue(text, path, replacementJson) {
    const root = JSON.parse(text);
    const parent = path.slice(0, -1).reduce((value, key) => value[key], root);
    parent[path.at(-1)] = '<replacement>';
    return JSON.stringify(root).replace('"<replacement>"', () => replacementJson);
}

function createReplacementArbitrary(
    text,
    replacementArbitrary,
    paths = listPaths(JSON.parse(text)),
) {
    return fc
        .tuple(fc.constantFrom(...paths), replacementArbitrary)
        .map(([path, json]) => replaceJsonValue(text, path, json));
}

function isValidLine(line, lines) {
    const parent = lines.find(({ id }) => id === line.parentId);
    return (
        Object.keys(line).length === Object.keys(SAMPLE_CONTENT.lines[0]).length &&
        typeof line.id === 'string' &&
        lines.filter(({ id }) => id === line.id).length === 1 &&
        PAD_IDS.includes(line.padId) &&
        (line.parentId === null || (parent?.parentId === null && parent.padId === line.padId)) &&
        line.text === sanitizeLineText(line.text) &&
        line.text.length <= MAX_LINE_LENGTH &&
        [line.hasCheckbox, line.checked, line.flagged, line.collapsed].every(
            (value) => typeof value === 'boolean',
        ) &&
        [line.sortKey, line.createdAt, line.updatedAt].every(Number.isFinite)
    );
}

function isValidPad(pad, lines) {
    const lineIds = lines.filter((line) => line.padId === pad.id).map((line) => line.id);
    return (
        Object.keys(pad).length === Object.keys(DEFAULT_PADS[0]).length &&
        /^.{1,24}$/su.test(pad.name) &&
        pad.name === sanitizeLineText(pad.name) &&
        isKnownIcon(pad.icon) &&
        Object.hasOwn(THEME_COLORS, pad.theme) &&
        [pad.accentColor, pad.bgColor].every((color) => /^#[0-9A-F]{6}$/.test(color)) &&
        typeof pad.readOnly === 'boolean' &&
        [pad.position, pad.cursorOffset].every(Number.isInteger) &&
        [pad.scrollOffset, pad.anchorOffset].every(Number.isFinite) &&
        [pad.focusedLineId, pad.anchorLineId].every((id) => id === null || lineIds.includes(id))
    );
}

async function importContent(data) {
    return decodeSaveContent(await readSaveFile(createPickedFile(data), crypto), PASSWORD, crypto);
}

async function expectRefusal(data) {
    await expect(importContent(data)).rejects.toMatchObject({ code: ErrorCode.SAVE_FILE_INVALID });
}

async function expectRefusalOrValidContent(data) {
    let content;
    try {
        content = await importContent(data);
    } catch (error) {
        expect(error).toBeInstanceOf(AppError);
        expect([ErrorCode.SAVE_FILE_INVALID, ErrorCode.PASSWORD_INCORRECT]).toContain(error.code);
        expect(error.message).not.toMatch(SECRET_PATTERN);
        return;
    }
    const { pads, lines } = content;
    expect(pads.map((pad) => pad.id)).toEqual(PAD_IDS);
    expect(pads.filter((pad) => !isValidPad(pad, lines))).toEqual([]);
    expect(lines.filter((line) => !isValidLine(line, lines))).toEqual([]);
}

test('a truncated file is refused', async () => {
    const files = fc.oneof(
        createTruncationArbitrary(PLAIN_TEXT),
        createTruncationArbitrary(protectedText),
    );

    await fuzzFiles(files, 5000, expectRefusal);
});

test('a file with flipped bits is refused or valid', async () => {
    const files = fc.oneof(
        createBitFlipArbitrary(PLAIN_TEXT),
        createBitFlipArbitrary(protectedText),
    );

    await fuzzFiles(files, 25_000, expectRefusalOrValidContent);
});

test('corrupted ciphertext is never reported as a wrong password', async () => {
    const { header, body } = JSON.parse(protectedText);
    const files = createBitFlipArbitrary(body)
        .map((bytes) => bytes.toString())
        .filter((corruptedBody) => corruptedBody !== body)
        .map((corruptedBody) => JSON.stringify({ header, body: corruptedBody }));

    await fuzzFiles(files, 5000, expectRefusal);
});

test('a file with an arbitrary value in any field is refused or valid', async () => {
    const files = fc.oneof(
        { arbitrary: createReplacementArbitrary(PLAIN_TEXT, jsonArbitrary), weight: 4 },
        { arbitrary: createReplacementArbitrary(protectedText, jsonArbitrary), weight: 1 },
    );

    await fuzzFiles(files, 25_000, expectRefusalOrValidContent);
});

test('encrypted content with an arbitrary value in any record is refused or valid', async () => {
    const recordPaths = listPaths(SAMPLE_CONTENT).filter((path) => path.length > 1);
    const contents = createReplacementArbitrary(
        JSON.stringify(SAMPLE_CONTENT),
        jsonArbitrary,
        recordPaths,
    );

    await fuzzFiles(contents, 5000, async (json) => {
        await expectRefusalOrValidContent(await encryptContent(JSON.parse(json)));
    });
});

test('a file with a duplicate line id is refused', async () => {
    const files = fc
        .tuple(fc.subarray(LINE_IDS, { minLength: 2 }), fc.uuid())
        .map(([lineIds, sharedId]) =>
            PLAIN_TEXT.replace(new RegExp(lineIds.join('|'), 'g'), sharedId),
        );

    await fuzzFiles(files, 1000, expectRefusal);
});

test('a file with arbitrary parent links is refused or valid', async () => {
    const linkArbitrary = fc.tuple(
        lineIndexArbitrary,
        fc.constantFrom(...LINE_IDS, 'missing', '', null),
    );
    const files = fc.array(linkArbitrary, { minLength: 1, maxLength: 4 }).map((links) => {
        const file = JSON.parse(PLAIN_TEXT);
        for (const [lineIndex, parentId] of links) {
            file.body.lines[lineIndex].parentId = parentId;
        }
        return JSON.stringify(file);
    });

    await fuzzFiles(files, 2000, expectRefusalOrValidContent);
});

test('a file with deep nesting in any field is refused or valid', async () => {
    const depthArbitrary = fc.integer({ min: 1, max: 100_000 });
    const nestedJsonArbitrary = fc.oneof(
        depthArbitrary.map((depth) => '['.repeat(depth) + ']'.repeat(depth)),
        depthArbitrary.map((depth) => `${'{"a":'.repeat(depth)}0${'}'.repeat(depth)}`),
    );
    const files = createReplacementArbitrary(PLAIN_TEXT, nestedJsonArbitrary);

    await fuzzFiles(files, 1000, expectRefusalOrValidContent);
});

test('a file with an iteration count out of range is refused', async () => {
    const countArbitrary = fc.oneof(
        fc.integer({ max: 99_999 }),
        fc.integer({ min: 5_000_001 }),
        fc.double({ min: 5_000_001, noNaN: true, noDefaultInfinity: true }),
        fc.constant('1e999'),
    );
    const files = countArbitrary.map((count) =>
        replaceJsonValue(protectedText, ['header', 'iterations'], String(count)),
    );

    await fuzzFiles(files, 1000, expectRefusal);
});
