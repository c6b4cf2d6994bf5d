import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { sqlDriver } from '../../device/sql_driver';
import { nativeSqlite } from './fake_native_sqlite';

jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    requireNativeModule: () => require('./fake_native_sqlite').nativeSqlite,
}));

const KEY_SQL = `PRAGMA key = "x'${'ab'.repeat(32)}'"`;
const INSERT_SQL = 'INSERT INTO lines VALUES (?)';
const SELECT_SQL = 'SELECT text FROM lines';
const MULTI_PAGE_TEXT = 'x'.repeat(50_000);

async function openKeyedConnection() {
    const connection = await sqlDriver.openConnection('tercet/notes.db');
    await connection.execute(KEY_SQL);
    await connection.execute('CREATE TABLE IF NOT EXISTS lines (text TEXT)');
    return connection;
}

async function insertOnFullDisk(connection) {
    await connection.execute('PRAGMA max_page_count = 1');
    const error = await connection.query(INSERT_SQL, [MULTI_PAGE_TEXT]).catch((cause) => cause);
    await connection.execute('PRAGMA max_page_count = 1000');
    return error;
}

beforeEach(() => {
    nativeSqlite.reset(fs.mkdtempSync(path.join(os.tmpdir(), 'tercet-driver-')));
});

afterEach(() => {
    fs.rmSync(nativeSqlite.directory, { recursive: true });
});

test('openConnection opens a new connection under the document directory', async () => {
    await sqlDriver.openConnection('tercet/notes.db');

    expect(nativeSqlite.databases).toMatchObject([
        { uri: 'file:///mock/document/tercet/notes.db', options: { useNewConnection: true } },
    ]);
});

test('openConnection refuses a build without SQLCipher', async () => {
    nativeSqlite.hasSqlCipher = false;

    const opening = sqlDriver.openConnection('tercet/notes.db');

    await expect(opening).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
    expect(nativeSqlite.databases[0].isClosed).toBe(true);
});

test('an encrypted file can be keyed after the SQLCipher check', async () => {
    const firstConnection = await openKeyedConnection();
    await firstConnection.query(INSERT_SQL, ['Milk']);
    await firstConnection.close();

    const connection = await openKeyedConnection();

    expect(await connection.query(SELECT_SQL)).toEqual([{ text: 'Milk' }]);
});

test('query resolves with every row', async () => {
    const connection = await openKeyedConnection();
    await connection.execute("INSERT INTO lines VALUES ('Milk'), ('Rice')");

    const rows = await connection.query(SELECT_SQL);

    expect(rows).toEqual([{ text: 'Milk' }, { text: 'Rice' }]);
});

test('a repeated write takes one native call', async () => {
    const connection = await openKeyedConnection();
    await connection.query(INSERT_SQL, ['Milk']);
    nativeSqlite.callNames = [];

    await connection.query(INSERT_SQL, ['Rice']);

    expect(nativeSqlite.callNames).toEqual(['runAsync']);
});

test("a failed query keeps SQLite's message", async () => {
    const connection = await openKeyedConnection();

    const error = await insertOnFullDisk(connection);

    expect(error.message).toContain('database or disk is full');
});

test('a cached statement runs again after it has failed', async () => {
    const connection = await openKeyedConnection();
    await insertOnFullDisk(connection);

    await connection.query(INSERT_SQL, [MULTI_PAGE_TEXT]);

    expect(await connection.query(SELECT_SQL)).toHaveLength(1);
});

test('close succeeds after a cached statement has failed', async () => {
    const connection = await openKeyedConnection();
    await insertOnFullDisk(connection);

    await connection.close();

    expect(nativeSqlite.databases[0].isClosed).toBe(true);
});

test('resolvePath returns a decoded absolute path without a scheme', () => {
    const resolvedPath = sqlDriver.resolvePath('tercet/backups/first copy.db');

    expect(resolvedPath).toBe('/mock/document/tercet/backups/first copy.db');
});
