// Passes a file to a reader, and prints the error code, read count and resident memory as JSON.
// Usage, once bundled: node read_file_child.js save|text FILE
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { readSaveFile } from '../../formats/save_file';
import { readTextFile } from '../../formats/text_file';
import { createNodeCrypto } from './node_crypto';

const READERS = {
    save: (pickedFile) => readSaveFile(pickedFile, createNodeCrypto()),
    text: readTextFile,
};

async function printReadResult(fileKind, filePath) {
    let readCount = 0;
    let code = null;
    try {
        await READERS[fileKind]({
            size: statSync(filePath).size,
            readBytes: () => {
                readCount += 1;
                return readFile(filePath);
            },
        });
    } catch (error) {
        code = error.code;
    }
    process.stdout.write(
        JSON.stringify({ code, readCount, residentBytes: process.memoryUsage.rss() }),
    );
}

printReadResult(process.argv[2], process.argv[3]);
