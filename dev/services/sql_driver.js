import { previewStore } from '../preview_store';
import { resolvePoolPath } from './pool_path';

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|REPLACE|DELETE\s+FROM|CREATE|ALTER|VACUUM)\s/i;

function assertDiskSpace(sql) {
    if (previewStore.getState().isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
        throw new Error('database or disk is full');
    }
}

export function createBrowserSqlDriver(callWorker) {
    async function openConnection(path) {
        const connectionId = await callWorker('openConnection', resolvePoolPath(path));
        return {
            async execute(sql) {
                assertDiskSpace(sql);
                await callWorker('executeSql', connectionId, sql);
            },
            async query(sql, parameters = []) {
                assertDiskSpace(sql);
                return callWorker('queryRows', connectionId, sql, parameters);
            },
            close: () => callWorker('closeConnection', connectionId),
        };
    }

    return { openConnection, resolvePath: resolvePoolPath };
}
