import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { Database } from '@signalapp/sqlcipher';

import { runWithConnection } from '../../storage/connection';
import { DATABASE_PATH } from '../../storage/database_files';
import { createTemporaryDevice } from './temporary_device';

const PAGE_SIZE = 4096;

// SQLCipher prints each page that fails authentication. The log level applies to the whole process.
beforeAll(() => {
    const database = new Database(':memory:');
    database.exec('PRAGMA cipher_log_level = NONE');
    database.close();
});

export function resolveDevicePath(device, filePath) {
    return path.join(device.documentDirectory, filePath);
}

/** The paths of all files, relative to the document directory. */
export function listFilePaths(device) {
    return fs
        .readdirSync(device.documentDirectory, { recursive: true })
        .filter((filePath) => fs.statSync(resolveDevicePath(device, filePath)).isFile());
}

export function readFileBytes(device, filePath) {
    return fs.readFileSync(resolveDevicePath(device, filePath));
}

/** @returns {Object<string, string>} The SHA-256 of each file, by path. */
export function hashFiles(device) {
    const hashFile = (filePath) =>
        createHash('sha256').update(readFileBytes(device, filePath)).digest('hex');
    return Object.fromEntries(
        listFilePaths(device).map((filePath) => [filePath, hashFile(filePath)]),
    );
}

export function deletePath(device, filePath) {
    fs.rmSync(resolveDevicePath(device, filePath), { recursive: true });
}

export function countPages(device, filePath) {
    return fs.statSync(resolveDevicePath(device, filePath)).size / PAGE_SIZE;
}

export function truncateFile(device, filePath, pageCount) {
    fs.truncateSync(resolveDevicePath(device, filePath), pageCount * PAGE_SIZE);
}

/** Inverts one byte of a page. The first `pageNumber` is 1. */
export function corruptPage(device, filePath, pageNumber) {
    const bytes = readFileBytes(device, filePath);
    bytes[(pageNumber - 1) * PAGE_SIZE + 200] ^= 0xff;
    fs.writeFileSync(resolveDevicePath(device, filePath), bytes);
}

/** Corrupts the root page of the table or index `name` of the database. */
export async function corruptRootPage(device, name) {
    const rows = await queryFile(device, 'SELECT name, rootpage FROM sqlite_master');
    corruptPage(device, DATABASE_PATH, rows.find((row) => row.name === name).rootpage);
}

/** Runs one statement on a connection of its own. */
export function queryFile(device, sql, filePath = DATABASE_PATH) {
    return runWithConnection(device.services.sqlDriver, filePath, device.key, (connection) =>
        connection.query(sql),
    );
}

/** The same files, key and time in another directory. Of a running app, it is what a crash leaves. */
export function copyDevice(device) {
    const copy = createTemporaryDevice();
    fs.cpSync(device.documentDirectory, copy.documentDirectory, { recursive: true });
    return Object.assign(copy, { key: device.key, time: device.time });
}
