/**
 * Awaits `onCall({sql, path})` before each SQL call of the connections that are opened later.
 * It can record the call, delay it, or fail it by throwing.
 */
export function interceptSqlCalls({ services }, onCall) {
    const { sqlDriver } = services;

    async function openConnection(path) {
        const connection = await sqlDriver.openConnection(path);
        const interceptMethod = (method) => async (sql, parameters) => {
            await onCall({ sql, path });
            return method(sql, parameters);
        };
        return {
            ...connection,
            execute: interceptMethod(connection.execute),
            query: interceptMethod(connection.query),
        };
    }

    services.sqlDriver = { ...sqlDriver, openConnection };
}

/** Returns an array that receives the SQL text of each call. */
export function recordSqlCalls(device) {
    const statements = [];
    interceptSqlCalls(device, ({ sql }) => statements.push(sql));
    return statements;
}
