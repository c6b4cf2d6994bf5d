import { Mutex } from 'async-mutex';

import { AppError, ErrorCode } from '../model/errors';
import { createBackupCatalog } from './backup_catalog';
import { runTransaction } from './connection';
import { applyWrites, selectRecords, upsertRecords } from './records';

/**
 * All persistent data. Calls run in order on one connection, and each write is atomic.
 *
 * @typedef {object} NoteStore
 * @property {() => Promise<Settings>} readSettings
 * @property {() => Promise<Pad[]>} readPads In `id` order.
 * @property {(padId: number) => Promise<Line[]>} readLines In `sortKey` order.
 * @property {(padId: number) => Promise<HistoryEntry[]>} readHistory In `seq` order.
 * @property {(writes: Write[]) => Promise<void>} commitWrites
 * @property {(content: Content) => Promise<void>} replaceContent Also clears the history.
 * @property {BackupCatalog} backups
 * @property {() => Promise<void>} close
 */

/** @returns {NoteStore} */
export function createNoteStore({ connection, hexKey, services }) {
    const mutex = new Mutex();
    const database = {
        runExclusive: (task) => mutex.runExclusive(() => task(connection)),
        selectRecords: (tableName, clauses, parameters) =>
            mutex.runExclusive(() => selectRecords(connection, tableName, clauses, parameters)),
        commitWrites: (writes) => commitTransaction(() => applyWrites(connection, writes)),
    };

    function commitTransaction(task) {
        return mutex.runExclusive(() => runTransaction(connection, task));
    }

    async function readLines(padId) {
        const clauses = 'WHERE padId = ? ORDER BY sortKey';
        const lines = await database.selectRecords('lines', clauses, [padId]);
        // If the last page that a SELECT reads is corrupted, SQLCipher returns zeros and no error.
        // That page holds the end of a long text, and no stored text contains NUL.
        if (lines.some((line) => line.text.endsWith('\0'))) {
            throw new AppError(ErrorCode.DATABASE_CORRUPTED, `Zeroed text: padId=${padId}`);
        }
        return lines;
    }

    function replaceContent({ pads, lines }) {
        return commitTransaction(async () => {
            await connection.execute('DELETE FROM history; DELETE FROM lines');
            await upsertRecords(connection, { pads, lines });
        });
    }

    return {
        readSettings: async () => (await database.selectRecords('settings'))[0],
        readPads: () => database.selectRecords('pads', 'ORDER BY id'),
        readLines,
        readHistory: (padId) =>
            database.selectRecords('history', 'WHERE padId = ? ORDER BY seq', [padId]),
        commitWrites: database.commitWrites,
        replaceContent,
        backups: createBackupCatalog({ database, hexKey, services }),
        close: () => mutex.runExclusive(connection.close),
    };
}
