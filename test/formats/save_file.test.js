import { execFileSync } from 'node:child_process';

import {
    decodeSaveContent,
    encodeSaveFile,
    getSaveFileName,
    readSaveFile,
} from '../../formats/save_file';
import { ErrorCode } from '../../model/errors';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH, MAX_SAVE_FILE_BYTES } from '../../model/limits';
import { DEFAULT_VIEW_STATE } from '../../model/pads';
import { createNodeCrypto } from '../support/node_crypto';
import { createPickedFile, readSampleText } from '../support/picked_files';

const PASSWORD = 'secret1';
const CREATED_AT = 1798891200000;
const PLAIN_TEXT = readSampleText('plain.padsave');
const PROTECTED_TEXT = readSampleText('protected.padsave');
const SAMPLE_BODY = JSON.parse(PLAIN_TEXT).body;
const SAMPLE_CONTENT = {
    pads: SAMPLE_BODY.pads.map((pad) => ({ ...DEFAULT_VIEW_STATE, ...pad })),
    lines: SAMPLE_BODY.lines,
};
const INVALID_ERROR = { code: ErrorCode.SAVE_FILE_INVALID };

const crypto = createNodeCrypto();

function readSaveText(text) {
    return readSaveFile(createPickedFile(text), crypto);
}

async function importContent(text, password = null) {
    return decodeSaveContent(await readSaveText(text), password, crypto);
}

function exportContent(content, password = null) {
    return encodeSaveFile({ content, password, createdAt: CREATED_AT }, crypto);
}

function createContent(lineCount, text) {
    const lines = Array.from({ length: lineCount }, (value, index) => ({
        ...SAMPLE_CONTENT.lines[0],
        id: `line-${index}`,
        text,
    }));
    return { pads: SAMPLE_CONTENT.pads, lines };
}

function patchProtectedHeader(fields) {
    const { header, body } = JSON.parse(PROTECTED_TEXT);
    return JSON.stringify({ header: { ...header, ...fields }, body });
}

describe('samples', () => {
    test('plain.padsave gives its pads and lines', async () => {
        expect(await importContent(PLAIN_TEXT)).toEqual(SAMPLE_CONTENT);
    });

    test('protected.padsave gives the same content with its password', async () => {
        expect(await importContent(PROTECTED_TEXT, PASSWORD)).toEqual(SAMPLE_CONTENT);
    });

    test.each(['secret2', 'Secret1', 'secret1 ', ''])(
        'protected.padsave refuses the password %j',
        async (password) => {
            await expect(importContent(PROTECTED_TEXT, password)).rejects.toMatchObject({
                code: ErrorCode.PASSWORD_INCORRECT,
            });
        },
    );

    test.each(['corrupted.padsave', 'version_2.padsave', 'task_list.md', 'windows_list.txt'])(
        '%s is refused before a password is needed',
        async (fileName) => {
            await expect(readSaveText(readSampleText(fileName))).rejects.toMatchObject(
                INVALID_ERROR,
            );
        },
    );
});

describe('import', () => {
    test.each([
        ['a byte order mark', `\uFEFF${PROTECTED_TEXT}`],
        ['CRLF line endings', PROTECTED_TEXT.replaceAll('\n', '\r\n')],
        ['tab indentation', JSON.stringify(JSON.parse(PROTECTED_TEXT), null, '\t')],
        ['an unknown header field', patchProtectedHeader({ device: 'phone' })],
    ])('a file with %s gives the same content', async (description, text) => {
        expect(await importContent(text, PASSWORD)).toEqual(SAMPLE_CONTENT);
    });

    test('a file opens after a wrong password without being read again', async () => {
        const saveFile = await readSaveText(PROTECTED_TEXT);
        await expect(decodeSaveContent(saveFile, 'wrong', crypto)).rejects.toThrow();

        expect(await decodeSaveContent(saveFile, PASSWORD, crypto)).toEqual(SAMPLE_CONTENT);
    });

    test.each([
        { format: 'other' },
        { version: 0 },
        { version: '1' },
        { protected: false },
        { protected: 'true' },
        { createdAt: 9e15 },
        { kdf: 'scrypt' },
        { iterations: 99_999 },
        { iterations: 5_000_001 },
        { iterations: 600_000.5 },
        { salt: 'AAAA' },
        { nonce: '!'.repeat(32) },
        { checksum: '0'.repeat(64) },
        { checksum: null },
    ])('a header with %j is refused', async (fields) => {
        await expect(readSaveText(patchProtectedHeader(fields))).rejects.toMatchObject(
            INVALID_ERROR,
        );
    });

    test.each([100_000, 5_000_000])('%d iterations are accepted', async (iterations) => {
        const { header } = await readSaveText(patchProtectedHeader({ iterations }));

        expect(header.iterations).toBe(iterations);
    });

    test.each(['', 'AAAA', '!'.repeat(32)])(
        'the body %j is refused despite a matching checksum',
        async (body) => {
            const { header } = JSON.parse(
                patchProtectedHeader({ checksum: await crypto.computeSha256(body) }),
            );

            await expect(readSaveText(JSON.stringify({ header, body }))).rejects.toMatchObject(
                INVALID_ERROR,
            );
        },
    );

    test('invalid content under the correct password is not a password error', async () => {
        const text = await exportContent({ pads: [], lines: [] }, PASSWORD);

        await expect(importContent(text, PASSWORD)).rejects.toMatchObject(INVALID_ERROR);
    });

    test('the message for malformed JSON does not quote the file', async () => {
        await expect(readSaveText('Diagnosis')).rejects.toMatchObject({
            message: expect.not.stringContaining('Diagnosis'),
        });
    });

    test('a file over MAX_SAVE_FILE_BYTES is refused without being read', async () => {
        const pickedFile = { size: MAX_SAVE_FILE_BYTES + 1, readBytes: jest.fn() };

        const promise = readSaveFile(pickedFile, crypto);

        await expect(promise).rejects.toMatchObject({ code: ErrorCode.SAVE_FILE_TOO_LARGE });
        expect(pickedFile.readBytes).not.toHaveBeenCalled();
    });
});

describe('export', () => {
    test.each([null, PASSWORD])('content round-trips with the password %j', async (password) => {
        const text = await exportContent(SAMPLE_CONTENT, password);

        expect(await importContent(text, password)).toEqual(SAMPLE_CONTENT);
    });

    test('an unprotected header has no encryption fields', async () => {
        const { header } = JSON.parse(await exportContent(SAMPLE_CONTENT));

        expect(header).toEqual({
            format: 'padsave',
            version: 1,
            protected: false,
            createdAt: CREATED_AT,
        });
    });

    test('a protected header states the key derivation', async () => {
        const { header } = JSON.parse(await exportContent(SAMPLE_CONTENT, PASSWORD));

        expect(header).toMatchObject({
            protected: true,
            kdf: 'pbkdf2-sha256',
            iterations: 600_000,
        });
    });

    test.each(['salt', 'nonce'])('each export has a new %s', async (field) => {
        const firstFile = JSON.parse(await exportContent(SAMPLE_CONTENT, PASSWORD));
        const secondFile = JSON.parse(await exportContent(SAMPLE_CONTENT, PASSWORD));

        expect(secondFile.header[field]).not.toBe(firstFile.header[field]);
    });

    test('a protected file opens with crypto-es and tweetnacl alone', async () => {
        const text = await exportContent(SAMPLE_CONTENT, PASSWORD);
        const scriptPath = require.resolve('../support/reference_save_reader.js');

        const output = execFileSync(process.execPath, [scriptPath, PASSWORD], { input: text });

        expect(JSON.parse(output)).toEqual(SAMPLE_CONTENT);
    });

    test('MAX_LINE_COUNT lines round-trip', async () => {
        const text = await exportContent(createContent(MAX_LINE_COUNT, 'Milk'));

        expect((await importContent(text)).lines.length).toBe(MAX_LINE_COUNT);
    });

    test('one line more than MAX_LINE_COUNT is refused', async () => {
        await expect(exportContent(createContent(MAX_LINE_COUNT + 1, ''))).rejects.toMatchObject({
            code: ErrorCode.LINE_LIMIT_EXCEEDED,
        });
    });

    test('the size limit counts UTF-8 bytes', async () => {
        const content = createContent(2300, '好'.repeat(MAX_LINE_LENGTH));

        await expect(exportContent(content)).rejects.toMatchObject({
            code: ErrorCode.SAVE_FILE_TOO_LARGE,
        });
    });

    test('the size limit counts the base64 expansion of a protected body', async () => {
        const content = createContent(5200, 'a'.repeat(MAX_LINE_LENGTH));

        await expect(exportContent(content, PASSWORD)).rejects.toMatchObject({
            code: ErrorCode.SAVE_FILE_TOO_LARGE,
        });
    });

    test('the file name has the local date', () => {
        expect(getSaveFileName(new Date(2027, 0, 2, 0, 30).getTime())).toBe(
            'tercet-2027-01-02.padsave',
        );
    });
});
