import { readFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_DIRECTORY = path.join(__dirname, '../fixtures/samples');

/**
 * @param {string|Uint8Array|number[]} data A string is encoded as UTF-8.
 * @returns {PickedFile}
 */
export function createPickedFile(data) {
    const bytes = new Uint8Array(Buffer.from(data));
    return {
        name: 'picked_file',
        size: bytes.length,
        readBytes: async () => bytes,
        deleteCopy: async () => {},
    };
}

export function readSampleText(fileName) {
    return readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8');
}
