import { TABLES } from './tables';

/**
 * The new state of one record.
 * @typedef {{tableName: string, record: object, isDeletion: boolean}} Write
 */

export function createUpsert(tableName, record) {
    return { tableName, record, isDeletion: false };
}

export function createDeletion(tableName, record) {
    return { tableName, record, isDeletion: true };
}

function getPrimaryKey({ tableName, record }) {
    return TABLES[tableName].keyColumns.map((column) => record[column]);
}

/** Equal for two writes of the same record. */
export function getWriteKey(write) {
    return `${write.tableName}:${getPrimaryKey(write).join()}`;
}

export async function selectRecords(connection, tableName, clauses = '', parameters = []) {
    const [{ json }] = await connection.query(
        TABLES[tableName].createSelectSql(clauses),
        parameters,
    );
    return JSON.parse(json);
}

/** @param {Object<string, object[]>} recordsByTableName */
export async function upsertRecords(connection, recordsByTableName) {
    for (const { name, upsertSql } of Object.values(TABLES)) {
        const records = recordsByTableName[name];
        if (records) await connection.query(upsertSql, [JSON.stringify(records)]);
    }
}

/** @param {Write[]} writes At most one for each record. */
export async function applyWrites(connection, writes) {
    const recordsByTableName = {};
    const deletedKeysByTableName = {};
    for (const write of writes) {
        const { tableName, record, isDeletion } = write;
        if (isDeletion) (deletedKeysByTableName[tableName] ??= []).push(getPrimaryKey(write));
        else (recordsByTableName[tableName] ??= []).push(record);
    }
    for (const [tableName, keys] of Object.entries(deletedKeysByTableName)) {
        await connection.query(TABLES[tableName].deleteSql, [JSON.stringify(keys)]);
    }
    await upsertRecords(connection, recordsByTableName);
}

export async function countLines(connection) {
    const [{ lineCount }] = await connection.query('SELECT count(*) AS lineCount FROM main.lines');
    return lineCount;
}
