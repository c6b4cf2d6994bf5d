import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ErrorCode } from '../../model/errors';
import { BYTES_PER_MEGABYTE } from '../../model/limits';

const FILE_BYTES = 1024 * BYTES_PER_MEGABYTE;
const MAX_HEAP_MEGABYTES = 32;
// The heap limit does not cover buffers, so the resident set size is bounded as well.
const MAX_RESIDENT_BYTES = 200 * BYTES_PER_MEGABYTE;

let directory;
let childPath;
let oversizedFilePath;

beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'tercet-oversized-'));
    childPath = path.join(directory, 'read_file_child.js');
    buildSync({
        entryPoints: [require.resolve('../support/read_file_child.js')],
        outfile: childPath,
        bundle: true,
        platform: 'node',
    });
    // The file is sparse, so it takes no disk space.
    oversizedFilePath = path.join(directory, 'oversized_file');
    writeFileSync(oversizedFilePath, '');
    truncateSync(oversizedFilePath, FILE_BYTES);
});

afterAll(() => {
    rmSync(directory, { recursive: true, force: true });
});

test.each([
    ['save', ErrorCode.SAVE_FILE_TOO_LARGE],
    ['text', ErrorCode.TEXT_FILE_TOO_LARGE],
])('a 1 GB %s file is refused without being read, under a memory cap', (fileKind, code) => {
    const heapOption = `--max-old-space-size=${MAX_HEAP_MEGABYTES}`;

    const result = JSON.parse(
        execFileSync(process.execPath, [heapOption, childPath, fileKind, oversizedFilePath]),
    );

    expect(result).toMatchObject({ code, readCount: 0 });
    expect(result.residentBytes).toBeLessThan(MAX_RESIDENT_BYTES);
});
