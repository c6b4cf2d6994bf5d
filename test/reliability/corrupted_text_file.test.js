import fc from 'fast-check';

import { readTextFile } from '../../formats/text_file';
import { formatTextLines, parseTextLines } from '../../formats/text_format';
import { AppError, ErrorCode } from '../../model/errors';
import { MAX_LINE_LENGTH } from '../../model/limits';
import { sanitizeLineText } from '../../model/line_text';
import {
    createBitFlipArbitrary,
    createTruncationArbitrary,
    FUZZ_TIMEOUT_MS,
    fuzzFiles,
} from '../support/fuzzing';
import { createPickedFile, readSampleText } from '../support/picked_files';

jest.setTimeout(FUZZ_TIMEOUT_MS);

const SAMPLE_TEXTS = [readSampleText('task_list.md'), readSampleText('windows_list.txt')];
const REFUSAL_CODES = [
    ErrorCode.TEXT_FILE_BINARY,
    ErrorCode.TEXT_FILE_NOT_UTF8,
    ErrorCode.TEXT_FILE_EMPTY,
];

const tokenArbitrary = fc.constantFrom(
    ...'-*•☐☑⚑\\ \t\n\ra😀\u{1F1F3}\u0301\u200D\u2028\uFEFF\uFFFC',
    ...['- ', '[ ]', '[x]', '&#', '&#10;'],
);

function isValidDraft(draft) {
    return (
        draft.text.length <= MAX_LINE_LENGTH &&
        draft.text === sanitizeLineText(draft.text) &&
        (draft.hasCheckbox || !draft.checked)
    );
}

async function expectRefusalOrValidDrafts(data) {
    let drafts;
    try {
        drafts = await readTextFile(createPickedFile(data));
    } catch (error) {
        expect(error).toBeInstanceOf(AppError);
        expect(REFUSAL_CODES).toContain(error.code);
        return;
    }
    expect(drafts[0].isSubnote).toBe(false);
    expect(drafts.filter((draft) => !isValidDraft(draft))).toEqual([]);
    expect(parseTextLines(formatTextLines(drafts))).toEqual(drafts);
}

test('a truncated file is refused or valid', async () => {
    const files = fc.oneof(...SAMPLE_TEXTS.map(createTruncationArbitrary));

    await fuzzFiles(files, 500, expectRefusalOrValidDrafts);
});

test('a file with flipped bits is refused or valid', async () => {
    const files = fc.oneof(...SAMPLE_TEXTS.map(createBitFlipArbitrary));

    await fuzzFiles(files, 13_500, expectRefusalOrValidDrafts);
});

test('a file of random bytes is refused or valid', async () => {
    await fuzzFiles(fc.uint8Array({ size: 'medium' }), 5000, expectRefusalOrValidDrafts);
});

test('a file of random markers is refused or valid', async () => {
    const files = fc.string({ unit: tokenArbitrary, size: 'medium' });

    await fuzzFiles(files, 10_000, expectRefusalOrValidDrafts);
});

test('a file with a very long run of one token is refused or valid', async () => {
    const files = fc
        .tuple(tokenArbitrary, tokenArbitrary, fc.nat(100_000))
        .map(([firstToken, token, count]) => `${firstToken}${token.repeat(count)}a`);

    await fuzzFiles(files, 1000, expectRefusalOrValidDrafts);
});
