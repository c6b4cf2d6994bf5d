import { AppError, ErrorCode } from '../model/errors';
import { MAX_LINE_COUNT, MAX_SAVE_FILE_BYTES, MAX_TEXT_FILE_BYTES } from '../model/limits';

export function assertLineCount(lineCount) {
    if (lineCount > MAX_LINE_COUNT) {
        throw new AppError(
            ErrorCode.LINE_LIMIT_EXCEEDED,
            `Line limit exceeded: lineCount=${lineCount}, maxLineCount=${MAX_LINE_COUNT}`,
        );
    }
}

export function assertSaveFileSize(byteCount) {
    if (byteCount > MAX_SAVE_FILE_BYTES) {
        throw new AppError(
            ErrorCode.SAVE_FILE_TOO_LARGE,
            `Save file too large: byteCount=${byteCount}, maxByteCount=${MAX_SAVE_FILE_BYTES}`,
        );
    }
}

export function assertTextFileSize(byteCount) {
    if (byteCount > MAX_TEXT_FILE_BYTES) {
        throw new AppError(
            ErrorCode.TEXT_FILE_TOO_LARGE,
            `Text file too large: byteCount=${byteCount}, maxByteCount=${MAX_TEXT_FILE_BYTES}`,
        );
    }
}
