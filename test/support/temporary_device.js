import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createTestDevice } from './test_device';

const directories = [];

afterAll(() => {
    directories.forEach((directory) => fs.rmSync(directory, { recursive: true, force: true }));
});

/** A directory that is deleted after the test file has run. */
export function createTemporaryDirectory() {
    directories.push(fs.mkdtempSync(path.join(os.tmpdir(), 'tercet-test-')));
    return directories.at(-1);
}

/** A phone with a fresh install. */
export function createTemporaryDevice() {
    return createTestDevice(createTemporaryDirectory());
}
