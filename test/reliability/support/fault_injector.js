import { AppError, ErrorCode } from '../../../model/errors';
import { interceptSqlCalls } from '../../support/sql_interceptor';

const SQL_FAULT = {
    createError: () => new Error('database or disk is full'),
    expectedMessage: 'Storage full, change not saved',
};
const FILE_FAULT = {
    ...SQL_FAULT,
    createError: () => new AppError(ErrorCode.STORAGE_FULL, 'Injected failure'),
};
const KEYSTORE_FAULT = {
    createError: () => new Error('User interaction is not allowed'),
    expectedMessage: 'The phone’s secure storage did not answer',
};

/**
 * Wraps the SQL driver, the file system and the keystore of `device`. Returns a function that runs
 * `task` and fails its call at `failingIndex`, and resolves with `{calls, error}`.
 */
export function createFaultInjector(device) {
    const { services } = device;
    let run = null;

    function recordCall(name, { createError, expectedMessage }) {
        if (!run) return;
        run.calls.push({ name, expectedMessage });
        if (run.calls.length - 1 === run.failingIndex) throw createError();
    }

    function wrapMethods(service, fault) {
        const entries = Object.entries(service).map(([name, method]) => [
            name,
            async (...args) => {
                recordCall(name, fault);
                return method(...args);
            },
        ]);
        return Object.fromEntries(entries);
    }

    const { sqlDriver } = services;
    async function openConnection(path) {
        recordCall('openConnection', SQL_FAULT);
        const connection = await sqlDriver.openConnection(path);
        return {
            ...connection,
            close: () => connection.close().then(() => recordCall('close', SQL_FAULT)),
        };
    }

    services.sqlDriver = { ...sqlDriver, openConnection };
    interceptSqlCalls(device, ({ sql }) => recordCall(sql.trim().slice(0, 30), SQL_FAULT));
    services.fileSystem = wrapMethods(services.fileSystem, FILE_FAULT);
    services.keystore = wrapMethods(services.keystore, KEYSTORE_FAULT);

    return async function runWithFailure(failingIndex, task) {
        const calls = [];
        run = { calls, failingIndex };
        const [{ reason: error = null }] = await Promise.allSettled([task()]);
        run = null;
        return { calls, error };
    };
}
