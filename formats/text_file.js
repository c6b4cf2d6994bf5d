import { AppError, ErrorCode } from '../model/errors';
import { assertTextFileSize } from './limit_checks';
import { parseTextLines } from './text_format';
import { decodeUtf8 } from './utf8';

function hasUtf16ByteOrderMark(bytes) {
    return (bytes[0] === 0xff && bytes[1] === 0xfe) || (bytes[0] === 0xfe && bytes[1] === 0xff);
}

/**
 * @param {PickedFile} pickedFile
 * @returns {Promise<LineDraft[]>} At least one draft.
 * @throws {AppError} A TEXT_FILE_* code, or LINE_LIMIT_EXCEEDED.
 */
export async function readTextFile(pickedFile) {
    assertTextFileSize(pickedFile.size);
    const bytes = await pickedFile.readBytes();

    // UTF-16 text also contains NUL bytes. Its byte order mark fails UTF-8 decoding below.
    if (bytes.includes(0) && !hasUtf16ByteOrderMark(bytes)) {
        throw new AppError(
            ErrorCode.TEXT_FILE_BINARY,
            `Text file contains NUL: byteOffset=${bytes.indexOf(0)}`,
        );
    }

    const drafts = parseTextLines(decodeUtf8(bytes, ErrorCode.TEXT_FILE_NOT_UTF8));
    if (drafts.length === 0) {
        throw new AppError(
            ErrorCode.TEXT_FILE_EMPTY,
            `Text file has no lines: byteCount=${bytes.length}`,
        );
    }
    return drafts;
}
