/**
 * Records cross the driver as one JSON array in each direction, so the number of native calls does
 * not depend on the number of records.
 *
 * @typedef {object} Table
 * @property {string} name
 * @property {string[]} keyColumns
 * @property {string} upsertSql Takes a JSON array of records.
 * @property {string} deleteSql Takes a JSON array of key arrays.
 * @property {(clauses: string) => string} createSelectSql Yields one row with a `json` column.
 */

const SELECT_EXPRESSIONS = {
    scalar: (column) => column,
    boolean: (column) => `json(iif(${column}, 'true', 'false'))`,
    json: (column) => `json(${column})`,
};

function defineTable(name, keyColumns, columnsByType) {
    const valueColumns = Object.values(columnsByType).flat();
    const columns = [...keyColumns, ...valueColumns];
    const jsonFields = [['scalar', keyColumns], ...Object.entries(columnsByType)].flatMap(
        ([type, typeColumns]) =>
            typeColumns.map((column) => `'${column}', ${SELECT_EXPRESSIONS[type](column)}`),
    );
    return {
        name,
        keyColumns,
        // jsonb() parses each record once for all of its columns.
        // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
        upsertSql: `INSERT INTO ${name} (${columns.join()})
            WITH records AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
            SELECT ${columns.map((column) => `value ->> '${column}'`).join()}
            FROM records WHERE true
            ON CONFLICT (${keyColumns.join()})
            DO UPDATE SET ${valueColumns.map((column) => `${column} = excluded.${column}`).join()}`,
        deleteSql: `DELETE FROM ${name} WHERE (${keyColumns.join()}) IN
            (SELECT ${keyColumns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?))`,
        createSelectSql: (clauses) =>
            `SELECT json_group_array(json_object(${jsonFields.join()})) AS json
            FROM (SELECT * FROM ${name} ${clauses})`,
    };
}

export const TABLES = {
    pads: defineTable('pads', ['id'], {
        scalar: [
            'name',
            'icon',
            'theme',
            'accentColor',
            'bgColor',
            'position',
            'scrollOffset',
            'anchorLineId',
            'anchorOffset',
            'focusedLineId',
            'cursorOffset',
        ],
        boolean: ['readOnly'],
    }),
    lines: defineTable('lines', ['padId', 'id'], {
        scalar: ['parentId', 'text', 'sortKey', 'createdAt', 'updatedAt'],
        boolean: ['hasCheckbox', 'checked', 'flagged', 'collapsed'],
    }),
    history: defineTable('history', ['padId', 'seq'], {
        scalar: ['stack'],
        json: ['forwardOp', 'inverseOp'],
    }),
    settings: defineTable('settings', ['id'], {
        scalar: [
            'retentionDays',
            'startPadId',
            'lastActivePadId',
            'lastAutoBackupDay',
            'lastExportAt',
            'textScale',
            'font',
        ],
        boolean: ['hapticsOn', 'shouldShowProgress', 'isAppLockEnabled', 'isScreenPrivacyEnabled'],
    }),
    backups: defineTable('backups', ['id'], {
        scalar: ['kind', 'name', 'icon', 'createdAt', 'dayKey', 'lineCount', 'filePath'],
    }),
};
