const CONNECTION_SETUP_SQL = [
    "PRAGMA cipher = 'sqlcipher'",
    // This engine runs its key derivation on a raw key too. A random 256-bit key needs no stretching.
    'PRAGMA kdf_iter = 1',
    // The pool has no shared memory, so WAL works only in the exclusive locking mode.
    'PRAGMA locking_mode = EXCLUSIVE',
].join(';');

export function createConnectionMethods(sqlite3, pool) {
    sqlite3.capi.sqlite3mc_vfs_create(pool.vfsName, 0);
    const vfsName = `multipleciphers-${pool.vfsName}`;
    const connections = new Map();
    let nextConnectionId = 1;

    function getConnection(connectionId) {
        if (!connections.has(connectionId)) {
            throw new Error(`Connection is closed: connectionId=${connectionId}`);
        }
        return connections.get(connectionId);
    }

    function openConnection(path) {
        const database = new sqlite3.oo1.DB({ filename: path, flags: 'c', vfs: vfsName });
        database.exec(CONNECTION_SETUP_SQL);
        const connectionId = nextConnectionId++;
        connections.set(connectionId, { database, path, statements: new Map() });
        return connectionId;
    }

    function executeSql(connectionId, sql) {
        getConnection(connectionId).database.exec(sql);
    }

    function queryRows(connectionId, sql, parameters) {
        const { database, statements } = getConnection(connectionId);
        if (!statements.has(sql)) {
            statements.set(sql, database.prepare(sql));
        }
        const statement = statements.get(sql);
        try {
            if (parameters.length > 0) {
                statement.bind(parameters);
            }
            const rows = [];
            while (statement.step()) {
                rows.push(statement.get({}));
            }
            statement.reset(true);
            return rows;
        } catch (error) {
            // reset() would throw the error of the failed step again.
            statements.delete(sql);
            statement.finalize();
            throw error;
        }
    }

    function closeConnection(connectionId) {
        const { database, path } = getConnection(connectionId);
        database.close();
        // The exclusive locking mode keeps the rollback journal after its last transaction.
        pool.unlink(`${path}-journal`);
        connections.delete(connectionId);
    }

    function closeAllConnections() {
        [...connections.keys()].forEach(closeConnection);
    }

    return { openConnection, executeSql, queryRows, closeConnection, closeAllConnections };
}
